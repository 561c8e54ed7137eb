import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Delta } from '@/components/Delta';
import { Figure } from '@/components/Figure';
import { LOADING } from '@/lib/metrics/absence';
import type { MetricReading } from '@/lib/metrics/metric-reading';

interface ReadingSummaryProps {
  reading: MetricReading;
  size?: 'sm' | 'md';
  /** Replaces the metric's unit. */
  unit?: string;
}

/** The figure over its delta, or a dash over the reason that there is none. */
export function ReadingSummary({ reading, size, unit = reading.metric.unit }: ReadingSummaryProps) {
  if (reading.value === null) {
    return (
      <View>
        <Figure value="–" size={size} tone="muted" className="opacity-70" />
        <Caption text={reading.absence.message} />
      </View>
    );
  }

  const { metric, value, delta, isPartial } = reading;
  return (
    <View>
      <Figure value={metric.formatValue(value)} unit={unit} size={size} />
      {delta && <Delta {...delta} />}
      {isPartial && <Caption text="so far today" />}
      {!delta && !isPartial && (
        <Caption text={reading.isBaselineLoading ? LOADING.message : 'No baseline yet'} />
      )}
    </View>
  );
}

export function Caption({ text }: { text: string }) {
  return (
    <AppText variant="caption" tone="muted">
      {text}
    </AppText>
  );
}
