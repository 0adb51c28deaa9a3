import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../App';

// Each module is required only on its platform, because native modules throw in a browser.
const services =
  Platform.OS === 'web'
    ? require('./browser/createBrowserServices').createBrowserServices()
    : require('./createPhoneServices').createPhoneServices();

registerRootComponent(function DevRoot() {
  return <App services={services} />;
});
