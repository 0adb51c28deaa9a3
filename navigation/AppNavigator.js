import { NavigationContainer } from '@react-navigation/native';
import { CardStyleInterpolators, createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastHost } from '../components/ui';
import AppEffects from './AppEffects';
import { linking } from './linking';
import { STACK_ROUTES } from './routes';
import TabNavigator from './TabNavigator';
import { navigationTheme } from './theme';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
// The `animation` presets would also turn off or redirect the swipe back on iOS.
const REDUCED_MOTION_OPTIONS = {
  ...SCREEN_OPTIONS,
  cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
};

/** Passes `containerProps` to the `NavigationContainer`. */
export default function AppNavigator({ routes = STACK_ROUTES, onReady, ...containerProps }) {
  const [isReady, setIsReady] = useState(false);
  const screenOptions = useReducedMotion() ? REDUCED_MOTION_OPTIONS : SCREEN_OPTIONS;

  function handleReady() {
    setIsReady(true);
    onReady?.();
  }

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      onReady={handleReady}
      {...containerProps}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {routes.map(({ name, getComponent, options }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
        ))}
      </Stack.Navigator>
      {isReady && <AppEffects />}
      <ToastHost />
    </NavigationContainer>
  );
}
