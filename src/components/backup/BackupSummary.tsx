import { View } from 'react-native';
import { useRuntime } from '@/contexts/runtime-context';
import { getDateInZone } from '@/domain/time-zones';
import { formatFullDate } from '@/lib/format-date';
import { formatCount, formatNumber } from '@/lib/format-number';
import type { Backup } from '@/services/backup/read-backup';
import { AppText } from '../AppText';

export function BackupSummary({ backup: { exportedAt, records } }: { backup: Backup }) {
  const timeZone = useRuntime().userDataset.clock.getTimeZone();
  const rows = [
    ['Exported', formatFullDate(getDateInZone(exportedAt, timeZone))],
    ['History', formatCount(records.dailyMetrics.length, 'day')],
    ['Nights and naps', formatNumber(records.sleepSessions.length)],
    ['Workouts', formatNumber(records.workouts.length)],
    ['Check-ins', formatNumber(records.journalEntries.length)],
    ['Plans', formatNumber(records.plans.length)],
  ];
  return (
    <View className="gap-1.5 border-y border-separator py-3">
      {rows.map(([label, value]) => (
        <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <AppText tone="muted">{label}</AppText>
          <AppText className="shrink font-semibold">{value}</AppText>
        </View>
      ))}
    </View>
  );
}
