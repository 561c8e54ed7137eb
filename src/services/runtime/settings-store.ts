import { SLEEP_GOAL_MIN, type Settings } from '@/domain/settings';
import type { KeyValueStore, LocaleSettings } from '@/services/device/device.types';
import { createObservable, type Observable } from '@/services/observable';

const SETTINGS_KEY = 'settings';

export interface SettingsStore extends Observable<Settings> {
  update(changes: Partial<Settings>): void;
  /** Sets those of `values` that no `update` has set. */
  fillUnset(values: Partial<Settings>): void;
  /** Empties the underlying store and returns to the defaults. */
  clear(): void;
}

export function createSettingsStore(
  keyValues: KeyValueStore,
  locale: LocaleSettings,
): SettingsStore {
  const defaults: Settings = {
    unitsWeight: locale.usesPounds ? 'lb' : 'kg',
    clock: locale.uses24HourClock ? '24' : '12',
    appearance: 'system',
    sleepGoalMin: SLEEP_GOAL_MIN.default,
    sampleMode: false,
    disclaimerAcceptedAt: null,
    hasOwnData: false,
  };
  let stored = JSON.parse(keyValues.getString(SETTINGS_KEY) ?? '{}') as Partial<Settings>;
  const { get, set, subscribe } = createObservable({ ...defaults, ...stored });

  function saveSettings(values: Partial<Settings>): void {
    keyValues.set(SETTINGS_KEY, JSON.stringify(values));
    stored = values;
    set({ ...defaults, ...values });
  }

  return {
    get,
    subscribe,
    update: (changes) => saveSettings({ ...stored, ...changes }),
    fillUnset: (values) => saveSettings({ ...values, ...stored }),
    clear() {
      keyValues.clearAll();
      stored = {};
      set(defaults);
    },
  };
}
