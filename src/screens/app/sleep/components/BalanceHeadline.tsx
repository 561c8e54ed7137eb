import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import type { SleepBalance } from '@/domain/sleep/sleep-balance';
import { describeBalanceBasis, formatSpokenBalance, getBalanceFigure } from '../lib/balance-text';

export function BalanceHeadline({ balance }: { balance: SleepBalance }) {
  return (
    <View accessible role="group" aria-label={formatSpokenBalance(balance)}>
      <Figure {...getBalanceFigure(balance)} />
      <AppText variant="caption" tone="muted">
        {describeBalanceBasis(balance)}
      </AppText>
    </View>
  );
}
