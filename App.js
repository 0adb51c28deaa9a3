import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import AppProviders from './components/app/AppProviders';
import ErrorBoundary from './components/app/ErrorBoundary';
import AppNavigator from './navigation/AppNavigator';
import { fontAssets } from './styles/fonts';

SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      {(areFontsLoaded || fontError !== null) && (
        <ErrorBoundary onError={SplashScreen.hide}>
          <AppNavigator onReady={SplashScreen.hide} />
        </ErrorBoundary>
      )}
    </AppProviders>
  );
}
