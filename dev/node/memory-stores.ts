import type { KeyValueStore, SecretStore } from '@/services/device/device.types';

export function createMemorySecretStore(entries = new Map<string, string>()): SecretStore {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    async deleteItem(key) {
      entries.delete(key);
    },
  };
}

export function createMemoryKeyValueStore(entries = new Map<string, string>()): KeyValueStore {
  return {
    getString: (key) => entries.get(key),
    set: (key, value) => entries.set(key, value),
    clearAll: () => entries.clear(),
  };
}
