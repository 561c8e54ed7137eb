import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from './device.types';

export function createKeyValueStore(): KeyValueStore {
  return createMMKV({ id: 'dawnline' });
}
