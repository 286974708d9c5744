import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecretStore } from './secretKeys';

export const secrets: SecretStore = {
  isSecure: false,
  read: key => AsyncStorage.getItem(`trayecto.${key}`),
  write: (key, value) => AsyncStorage.setItem(`trayecto.${key}`, value),
  remove: key => AsyncStorage.removeItem(`trayecto.${key}`),
};
