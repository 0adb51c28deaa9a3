import { StatusBar } from 'expo-status-bar';
import AppProviders from './components/app/AppProviders';
import AppNavigator from './navigation/AppNavigator';

export default function App({ services }) {
  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      <AppNavigator />
    </AppProviders>
  );
}
