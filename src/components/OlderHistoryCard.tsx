import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { View } from 'react-native';
import type { LocalDate } from '@/domain/dates';
import { useOlderHistory } from '@/hooks/useOlderHistory';
import type { HistoryProgress } from '@/lib/older-history';
import { AppButton } from './AppButton';
import { AppSpinner } from './AppSpinner';
import { AppText } from './AppText';
import { Card } from './Card';
import { CardHeader } from './CardHeader';
import { Meter } from './charts/Meter';

const EXTENT_BUTTONS = {
  year: { label: 'Load a year', variant: 'primary' },
  all: { label: 'Load everything', variant: 'secondary' },
} as const;

function ProgressLine({ message, percent, isPaused }: HistoryProgress & { isPaused: boolean }) {
  const label = isPaused ? 'Waiting to sync' : 'Loading';
  if (percent !== null) {
    return <Meter label={label} valueText={message} value={percent} max={100} color="link" />;
  }
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2">
      {!isPaused && <AppSpinner size="sm" />}
      <AppText className="grow">{label}</AppText>
      <AppText className="max-w-full font-bold">{message}</AppText>
    </View>
  );
}

interface OlderHistoryCardProps {
  /** Hides the card once the history reaches back to this date. */
  neededFromDate?: LocalDate;
}

/** Offers to load history beyond the first sync, and shows the progress of any backfill. */
export function OlderHistoryCard({ neededFromDate }: OlderHistoryCardProps) {
  const { state, isPaused, isPending, pendingCommand, isError, loadHistory, stopLoading } =
    useOlderHistory(neededFromDate);
  if (!state) return null;

  // In the header, where a double press on a load button cannot reach it.
  const stopButton = state.kind === 'loading' && state.canStop && (
    <AppButton
      isCompact
      variant="secondary"
      label="Stop"
      isDisabled={isPending}
      isBusy={pendingCommand === 'stop'}
      onPress={stopLoading}
    />
  );
  return (
    <Card>
      <CardHeader title="Older history" icon={CalendarClock} trailing={stopButton} />
      {state.kind === 'loading' ? (
        <ProgressLine {...state} isPaused={isPaused} />
      ) : (
        <AppText variant="caption" tone="muted">
          {state.message}
        </AppText>
      )}
      {state.kind === 'idle' && state.extents.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {state.extents.map((extent) => (
            <AppButton
              key={extent}
              {...EXTENT_BUTTONS[extent]}
              isCompact
              isDisabled={isPending}
              isBusy={pendingCommand === extent}
              onPress={() => loadHistory(extent)}
              className="max-w-full grow"
            />
          ))}
        </View>
      )}
      {isError && (
        <AppText role="alert" variant="caption" tone="danger">
          That didn’t work, and nothing was changed. Please try again.
        </AppText>
      )}
    </Card>
  );
}
