import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Timer from 'lucide-react-native/icons/timer';
import { getWeekday } from '@/domain/dates';
import { toMinuteOfDay } from '@/domain/plans/plan-target';
import type { PlanDayStatus, PlanWeek } from '@/domain/plans/plan-week';
import type { Plan, PlanMetric } from '@/domain/records';
import { WEEKDAY_NAMES } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';
import { formatDuration, formatMinuteOfDay, type ClockFormat } from '@/lib/format-time';
import type { ColorName } from '@/theme/palette';

export const PLAN_METRIC_STYLES: Record<
  PlanMetric,
  { label: string; icon: LucideIcon; color: ColorName }
> = {
  steps: { label: 'Steps', icon: Footprints, color: 'link' },
  sleepMin: { label: 'Sleep', icon: Bed, color: 'sleep' },
  zoneMin: { label: 'Zone minutes', icon: Timer, color: 'strain' },
  workouts: { label: 'Workouts', icon: Dumbbell, color: 'strain' },
  bedtime: { label: 'Bedtime', icon: MoonStar, color: 'sleep' },
};

export const STATUS_LABELS: Record<PlanDayStatus, string> = {
  met: 'Met',
  missed: 'Missed',
  noData: 'No data',
  upcoming: 'To come',
  notChosen: 'Not planned',
};

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

export function listWeekdays(firstWeekday: number): number[] {
  return WEEKDAY_NAMES.map((_, index) => (firstWeekday + index) % 7);
}

export function describeTarget({ metric, target }: Plan, clock: ClockFormat): string {
  switch (metric) {
    case 'steps':
      return formatCount(target, 'step');
    case 'sleepMin':
      return `${formatDuration(target)} asleep`;
    case 'zoneMin':
      return formatCount(target, 'zone minute');
    case 'workouts':
      return formatCount(target, 'workout');
    case 'bedtime':
      return `In bed by ${formatMinuteOfDay(toMinuteOfDay(target), clock)}`;
  }
}

/** "Every day", "Mon–Fri" or "Mon, Wed, Sat" */
export function describeDays(days: readonly number[], firstWeekday: number): string {
  const week = listWeekdays(firstWeekday);
  const isChosen = week.map((weekday) => days.includes(weekday));
  const names = week
    .filter((weekday) => days.includes(weekday))
    .map((weekday) => getWeekdayName(weekday).slice(0, 3));
  if (names.length === week.length) return 'Every day';

  const isConsecutive = isChosen.lastIndexOf(true) - isChosen.indexOf(true) + 1 === names.length;
  return isConsecutive && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export function formatSpokenWeek({ days, metCount, chosenCount }: PlanWeek): string {
  const statuses = days
    .filter(({ status }) => status !== 'notChosen')
    .map(
      ({ date, status }) =>
        `${getWeekdayName(getWeekday(date))} ${STATUS_LABELS[status].toLowerCase()}`,
    );
  return `${metCount} of ${formatCount(chosenCount, 'day')} met this week: ${statuses.join(', ')}.`;
}
