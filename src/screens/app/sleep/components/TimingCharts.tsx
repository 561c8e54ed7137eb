import { AppText } from '@/components/AppText';
import { LineChart } from '@/components/charts/LineChart';
import { RangeBarChart } from '@/components/charts/RangeBarChart';
import { useSettings } from '@/contexts/runtime-context';
import { addDays, type DateRange } from '@/domain/dates';
import type { Night } from '@/domain/sleep/night';
import { getClockSpan, type SleepTiming } from '@/domain/sleep/sleep-timing';
import { getDateTicks } from '@/lib/date-ticks';
import { formatShortDate } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';
import {
  formatDuration,
  formatHours,
  formatMinuteOfDay,
  formatSpokenDuration,
} from '@/lib/format-time';

const MAX_HIGHLIGHTED_DAY_COUNT = 7;

interface TimingChartsProps {
  range: DateRange;
  /** One element per date of `range`. */
  nights: readonly (Night | null)[];
  timing: SleepTiming;
}

export function TimingCharts({ range, nights, timing }: TimingChartsProps) {
  const { clock } = useSettings();
  const formatMinute = (minuteOfDay: number) => formatMinuteOfDay(minuteOfDay, clock);
  const formatIndex = (index: number) => formatShortDate(addDays(range.from, index));
  const xTicks = getDateTicks(range);
  const nightCountText = formatCount(timing.nightCount, 'night');
  // Highlighting dims the other bars, which leaves narrow ones too faint.
  const hasHighlight = nights.length <= MAX_HIGHLIGHTED_DAY_COUNT && nights.at(-1) !== null;

  return (
    <>
      <AppText variant="control">Bedtime to wake</AppText>
      <RangeBarChart
        values={nights.map((night) => night && getClockSpan(night, timing.meanBedtime))}
        color="sleep"
        height={130}
        highlightedIndex={hasHighlight ? nights.length - 1 : undefined}
        formatAxisValue={(minute) => formatMinute(minute).replace(':00 ', ' ')}
        xTicks={xTicks}
        formatPoint={(index, { start, end }) =>
          `${formatIndex(index)} · ${formatMinute(start)}–${formatMinute(end)}`
        }
        summary={`Bedtime to wake over ${nightCountText}: on average ${formatMinute(timing.meanBedtime)} to ${formatMinute(timing.meanWake)}.`}
      />
      <AppText variant="control">Time asleep</AppText>
      <LineChart
        values={nights.map((night) => night && night.asleepMin)}
        color="sleep"
        height={90}
        axisSteps="hours"
        formatAxisValue={formatHours}
        xTicks={xTicks}
        formatPoint={(index, minutes) => `${formatIndex(index)} · ${formatDuration(minutes)}`}
        summary={`Time asleep over ${nightCountText}: on average ${formatSpokenDuration(timing.meanAsleepMin)}.`}
      />
    </>
  );
}
