import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '../components/navigation/TabBar';
import { TAB_ROUTES } from './tabs';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
    >
      {TAB_ROUTES.map(({ name, getComponent, options }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} options={options} />
      ))}
    </Tab.Navigator>
  );
}
