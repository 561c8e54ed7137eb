import type { Settings } from '@/domain/settings';
import { useObservable } from '@/hooks/useObservable';
import { createRequiredContext } from '@/lib/required-context';
import type { LocaleSettings } from '@/services/device/device.types';
import type { AppRuntime } from '@/services/runtime/app-runtime';
import type { Dataset } from '@/services/runtime/dataset.types';

export const [RuntimeContext, useRuntime] = createRequiredContext<AppRuntime>('RuntimeContext');

/** Returns the dataset on screen: the sample in sample mode, otherwise the user's. */
export function useDataset(): Dataset {
  return useObservable(useRuntime().activeDataset);
}

export function useSettings(): Settings {
  return useObservable(useRuntime().settings);
}

export function useLocale(): LocaleSettings {
  return useRuntime().device.locale;
}
