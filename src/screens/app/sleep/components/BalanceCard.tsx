import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { IconButton } from '@/components/IconButton';
import type { SleepBalanceReport } from '@/hooks/useSleepBalance';
import { BalanceChart } from './BalanceChart';
import { BalanceHeadline } from './BalanceHeadline';
import { BalanceProgress } from './BalanceProgress';
import { BedtimePanel } from './BedtimePanel';

interface BalanceCardProps extends SleepBalanceReport {
  /** Shown while the balance has too few nights. */
  missingNightsMessage: string;
  onOpenInfo: () => void;
}

export function BalanceCard({
  date,
  balance,
  bedtime,
  missingNightsMessage,
  onOpenInfo,
}: BalanceCardProps) {
  return (
    <Card>
      <View className="flex-row items-center">
        <View className="flex-1">
          <CardHeader title="Sleep balance" />
        </View>
        <IconButton
          icon={Info}
          label="How your sleep balance adds up"
          variant="plain"
          color="muted"
          onPress={onOpenInfo}
          className="-my-2 -mr-2.5"
        />
      </View>
      {balance.status === 'insufficientNights' ? (
        <BalanceProgress nightCount={balance.nights.length} message={missingNightsMessage} />
      ) : (
        <>
          <BalanceHeadline balance={balance} />
          <BalanceChart balance={balance} endDate={date} />
        </>
      )}
      {bedtime && <BedtimePanel bedtime={bedtime} />}
    </Card>
  );
}
