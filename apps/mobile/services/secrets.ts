import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './secretKeys';

// The background task needs the token while the phone is locked; nothing needs
// the portal's password then.
const ACCESS = {
  sessionToken: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  portalCredentials: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const secrets: SecretStore = {
  isSecure: true,
  read: key => SecureStore.getItemAsync(key),
  write: (key, value) =>
    SecureStore.setItemAsync(key, value, { keychainAccessible: ACCESS[key] }),
  remove: key => SecureStore.deleteItemAsync(key),
};
