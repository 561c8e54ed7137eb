import type { SecretStore } from '@/services/device/device.types';

const KEY_PREFIX = 'secret:';

/** Unencrypted: the preview only ever holds tokens of the stand-in service. */
export const browserSecretStore: SecretStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
