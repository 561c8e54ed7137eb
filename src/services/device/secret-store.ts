import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './device.types';

const OPTIONS: SecureStore.SecureStoreOptions = {
  // Readable by the background task while the phone is locked, and never restored to another phone.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secretStore: SecretStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
