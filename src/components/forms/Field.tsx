import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** Shown while there is no `error`. */
  help?: string;
  error?: string;
  /** Shown opposite the label, such as "20 / 1,000". */
  counter?: string;
}

/** Puts a label above any control, and its help or error below. */
export function Field({ label, help, error, counter, children }: PropsWithChildren<FieldProps>) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <AppText variant="control" tone="muted" className="max-w-full">
          {label}
        </AppText>
        {counter ? (
          <AppText variant="footnote" tone="muted">
            {counter}
          </AppText>
        ) : null}
      </View>
      {children}
      {help && !error ? (
        <AppText variant="caption" tone="muted">
          {help}
        </AppText>
      ) : null}
      <FieldError message={error} />
    </View>
  );
}
