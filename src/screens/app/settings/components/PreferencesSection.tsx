import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ChoiceValue, SingleChoiceProps } from '@/components/choice.types';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useRuntime, useSettings } from '@/contexts/runtime-context';
import { DemographicsRow } from './DemographicsRow';
import { SleepGoalRow } from './SleepGoalRow';

const WEIGHT_OPTIONS = [
  { value: 'kg', label: 'kg', spokenLabel: 'Kilograms' },
  { value: 'lb', label: 'lb', spokenLabel: 'Pounds' },
] as const;

const CLOCK_OPTIONS = [
  { value: '12', label: '12 h', spokenLabel: '12 hours' },
  { value: '24', label: '24 h', spokenLabel: '24 hours' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesSection() {
  const { settings } = useRuntime();
  const preferences = useSettings();
  return (
    <>
      <SectionLabel>Preferences</SectionLabel>
      <ListGroup>
        <ChoiceRow
          icon={Scale}
          label="Weight"
          options={WEIGHT_OPTIONS}
          value={preferences.unitsWeight}
          onChange={(unitsWeight) => settings.update({ unitsWeight })}
        />
        <ChoiceRow
          icon={Clock}
          label="Clock"
          options={CLOCK_OPTIONS}
          value={preferences.clock}
          onChange={(clock) => settings.update({ clock })}
        />
        <ChoiceRow
          icon={SunMoon}
          label="Theme"
          options={APPEARANCE_OPTIONS}
          value={preferences.appearance}
          onChange={(appearance) => settings.update({ appearance })}
        />
        <SleepGoalRow
          goalMin={preferences.sleepGoalMin}
          onChange={(sleepGoalMin) => settings.update({ sleepGoalMin })}
        />
        <DemographicsRow />
      </ListGroup>
    </>
  );
}

function ChoiceRow<Value extends ChoiceValue>({
  icon,
  ...choiceProps
}: SingleChoiceProps<Value> & { icon: LucideIcon }) {
  return (
    <ListRow
      icon={icon}
      title={choiceProps.label}
      control={<SegmentedControl isCompact {...choiceProps} />}
    />
  );
}
