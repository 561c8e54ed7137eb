import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { getWeekday } from '@/domain/dates';
import type { PlanDay, PlanDayStatus } from '@/domain/plans/plan-week';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';
import { getWeekdayName, STATUS_LABELS } from '../plan-text';

const LEGEND_STATUSES = ['met', 'missed', 'noData', 'upcoming'] as const;

const getMarkClasses = tv({
  base: 'items-center justify-center rounded-full',
  variants: {
    status: {
      met: '',
      missed: 'bg-default',
      noData: 'border-[1.5px] border-dashed border-muted',
      upcoming: 'border-[1.5px]',
      notChosen: '',
    },
    isSmall: { true: 'size-4.5', false: 'size-8 xs:size-9.5' },
  },
});

interface DayMarkProps {
  status: PlanDayStatus;
  color: ColorName;
  isSmall?: boolean;
}

/** Each status has its own shape, so that none depends on color. */
function DayMark({ status, color, isSmall = false }: DayMarkProps) {
  const tint = usePalette()[color];
  const iconSize = isSmall ? 12 : 18;
  return (
    <View
      className={getMarkClasses({ status, isSmall })}
      style={[
        status === 'met' && { backgroundColor: tint },
        status === 'upcoming' && { borderColor: tint },
      ]}
    >
      {status === 'met' && <Icon icon={Check} color="surface" size={iconSize} />}
      {status === 'missed' && <Icon icon={X} color="muted" size={iconSize} />}
      {status === 'notChosen' && <View className="size-1.5 rounded-full bg-separator" />}
    </View>
  );
}

export function WeekMarks({ days, color }: { days: readonly PlanDay[]; color: ColorName }) {
  return (
    <View className="flex-row justify-between">
      {days.map(({ date, status }) => (
        <View key={date} className="items-center gap-1">
          <DayMark status={status} color={color} />
          <AppText
            variant="footnote"
            hasScaleLimit
            tone={status === 'notChosen' ? 'muted' : 'default'}
          >
            {getWeekdayName(getWeekday(date)).charAt(0)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function DayLegend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 py-1">
      {LEGEND_STATUSES.map((status) => (
        <View key={status} className="flex-row items-center gap-1.5">
          <DayMark isSmall status={status} color="link" />
          <AppText variant="footnote" tone="muted">
            {STATUS_LABELS[status]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
