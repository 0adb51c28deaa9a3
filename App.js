import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './hooks/useServices';
import AppNavigator from './navigation/AppNavigator';

export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StatusBar style="light" />
          <AppNavigator />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
