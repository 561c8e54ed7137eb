import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { AccessibilityInfo, View } from 'react-native';
import { MINUTES_PER_DAY } from '@/domain/dates';
import { formatMinuteOfDay, type ClockFormat } from '@/lib/format-time';
import { Figure } from '../Figure';
import { IconButton } from '../IconButton';
import { SegmentedControl } from '../SegmentedControl';

const MINUTE_STEP = 5;
const NOON = MINUTES_PER_DAY / 2;
const PERIOD_OPTIONS = [
  { value: 0, label: 'AM' },
  { value: NOON, label: 'PM' },
];

interface TimePickerProps {
  /** The accessible name of the picker. */
  label: string;
  /** Minutes after midnight, 0 to 1439. */
  value: number;
  clock: ClockFormat;
  onChange: (minuteOfDay: number) => void;
}

export function TimePicker({ label, value, clock, onChange }: TimePickerProps) {
  const hour = Math.floor(value / 60);
  const periodStart = value < NOON ? 0 : NOON;

  function moveByMinutes(minuteCount: number) {
    const minuteOfDay = (value + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    onChange(minuteOfDay);
    AccessibilityInfo.announceForAccessibility(formatMinuteOfDay(minuteOfDay, clock));
  }

  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-2"
    >
      <View className="flex-row items-center">
        <DigitStepper
          digits={clock === '12' ? String(hour % 12 || 12) : String(hour).padStart(2, '0')}
          stepLabel="1 hour"
          onStep={(direction) => moveByMinutes(direction * 60)}
        />
        <View aria-hidden>
          <Figure size="md" tone="muted" value=":" />
        </View>
        <DigitStepper
          digits={String(value % 60).padStart(2, '0')}
          stepLabel={`${MINUTE_STEP} minutes`}
          onStep={(direction) => moveByMinutes(direction * MINUTE_STEP)}
        />
      </View>
      {clock === '12' && (
        <SegmentedControl
          isCompact
          label="AM or PM"
          options={PERIOD_OPTIONS}
          value={periodStart}
          onChange={(start) => moveByMinutes(start - periodStart)}
        />
      )}
    </View>
  );
}

interface DigitStepperProps {
  digits: string;
  stepLabel: string;
  onStep: (direction: 1 | -1) => void;
}

function DigitStepper({ digits, stepLabel, onStep }: DigitStepperProps) {
  return (
    <View className="w-17 items-center gap-1">
      <IconButton icon={ChevronUp} label={`${stepLabel} later`} onPress={() => onStep(1)} />
      <Figure size="md" value={digits} />
      <IconButton icon={ChevronDown} label={`${stepLabel} earlier`} onPress={() => onStep(-1)} />
    </View>
  );
}
