import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Meter } from '@/components/charts/Meter';
import { BALANCE_FORMULA } from '@/domain/sleep/sleep-balance';

interface BalanceProgressProps {
  nightCount: number;
  message: string;
}

/** Replaces the balance while it has too few nights. */
export function BalanceProgress({ nightCount, message }: BalanceProgressProps) {
  const { minNightCount } = BALANCE_FORMULA;
  return (
    <View accessible className="gap-3">
      <Meter
        label="Not enough nights yet"
        valueText={`${nightCount} of ${minNightCount}`}
        value={nightCount}
        max={minNightCount}
        color="sleep"
      />
      <AppText variant="caption" tone="muted">
        {message}
      </AppText>
    </View>
  );
}
