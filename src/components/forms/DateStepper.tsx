import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { addDays } from '@/domain/dates';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import type { DatePickerProps } from './date-picker.types';

interface DateStepperProps extends DatePickerProps {
  /** `value` in words, such as "Today, 7 Jan". */
  label: string;
  onOpenCalendar: () => void;
  className?: string;
}

export function DateStepper({
  value,
  minDate,
  maxDate,
  onChange,
  label,
  onOpenCalendar,
  className,
}: DateStepperProps) {
  return (
    <View className={cn('flex-row items-center rounded-[22px] bg-default', className)}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label="Previous day"
        isDisabled={value <= minDate}
        onPress={() => onChange(addDays(value, -1))}
      />
      <Pressable
        role="button"
        aria-label={`${label}. Choose a day`}
        onPress={() => onOpenCalendar()}
        className="min-h-11 shrink grow justify-center active:opacity-60"
      >
        <AppText variant="control" hasScaleLimit className="-mx-2 text-center font-bold">
          {label}
        </AppText>
      </Pressable>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label="Next day"
        isDisabled={value >= maxDate}
        onPress={() => onChange(addDays(value, 1))}
      />
    </View>
  );
}
