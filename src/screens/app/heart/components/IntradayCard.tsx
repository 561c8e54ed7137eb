import { CardSkeleton } from '@/components/CardSkeleton';
import { HeartRateCard } from '@/components/metrics/HeartRateCard';
import { QueryView } from '@/components/QueryView';
import { useSettings } from '@/contexts/runtime-context';
import { getMinuteOfDay, MINUTE_MS } from '@/domain/dates';
import type { DayReport } from '@/domain/day-report.types';
import { getOffsetInDay, type DayWindow } from '@/domain/day-window';
import { formatHourTick, formatMinuteOfDay } from '@/lib/format-time';
import { describeMissingRecords } from '@/lib/metrics/absence';
import { useDayHeartRate } from '../hooks/useDayHeartRate';

const TICK_INTERVAL_MIN = 6 * 60;

function getClockMinute(dayWindow: DayWindow, index: number): number {
  const instant = dayWindow.start + index * MINUTE_MS;
  return getMinuteOfDay(instant, getOffsetInDay(dayWindow, instant));
}

export function IntradayCard({ report }: { report: DayReport }) {
  const { clock } = useSettings();
  const heartRateQuery = useDayHeartRate(report.day.localDate);
  return (
    <QueryView query={heartRateQuery} skeleton={<CardSkeleton chartHeight={150} />}>
      {({ dayWindow, readings }) => {
        // The trailing gap extends the axis to the next midnight.
        const values = [...readings, null];
        return (
          <HeartRateCard
            readings={values}
            period="through the day"
            tickIndexes={[...values.keys()].filter(
              (index) => getClockMinute(dayWindow, index) % TICK_INTERVAL_MIN === 0,
            )}
            formatIndex={(index) => formatMinuteOfDay(getClockMinute(dayWindow, index), clock)}
            formatTick={(index) => formatHourTick(getClockMinute(dayWindow, index), clock)}
            absence={describeMissingRecords('heartRate', report)}
          />
        );
      }}
    </QueryView>
  );
}
