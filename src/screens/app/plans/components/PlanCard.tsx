import Pause from 'lucide-react-native/icons/pause';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { IconBadge } from '@/components/IconBadge';
import { useLocale, useSettings } from '@/contexts/runtime-context';
import type { PlanWeek } from '@/domain/plans/plan-week';
import type { Plan } from '@/domain/records';
import { describeDays, describeTarget, formatSpokenWeek, PLAN_METRIC_STYLES } from '../plan-text';
import { WeekMarks } from './DayMark';

interface PlanCardProps {
  plan: Plan;
  week: PlanWeek;
  onPress: () => void;
}

export function PlanCard({ plan, week, onPress }: PlanCardProps) {
  const { clock } = useSettings();
  const { firstWeekday } = useLocale();
  const { color } = PLAN_METRIC_STYLES[plan.metric];
  const target = describeTarget(plan, clock);
  const days = describeDays(plan.days, firstWeekday);
  const progress = plan.active ? formatSpokenWeek(week) : 'Paused.';

  return (
    <Card spokenLabel={`${plan.title}: ${target}, ${days}. ${progress}`} onPress={onPress}>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        {plan.active ? (
          <ProgressRing value={week.metCount} max={week.chosenCount} color={color}>
            <AppText allowFontScaling={false} className="font-bold text-[22px] leading-[28px]">
              {`${week.metCount}/${week.chosenCount}`}
            </AppText>
          </ProgressRing>
        ) : (
          <IconBadge icon={Pause} color="muted" size={44} />
        )}
        <View className="shrink grow basis-[8rem]">
          <AppText variant="title">{plan.title}</AppText>
          <AppText tone="muted">{target}</AppText>
          <AppText variant="caption" tone="muted">
            {days}
          </AppText>
        </View>
      </View>
      {plan.active && <WeekMarks days={week.days} color={color} />}
    </Card>
  );
}
