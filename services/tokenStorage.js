import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'fantail.session';

/** Keeps the session in the iOS Keychain or the Android Keystore. */
export const secureTokenStorage = {
  read: () => SecureStore.getItemAsync(SESSION_KEY),
  write: (value) => SecureStore.setItemAsync(SESSION_KEY, value),
  remove: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
