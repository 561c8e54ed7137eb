import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type PressableProps } from 'react-native';
import { Pill } from './Pill';

interface ChoiceChipProps extends Pick<PressableProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  /** Use `button` for an action among chips, such as "Add tag". */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  spokenLabel?: string;
  icon?: LucideIcon;
}

export function ChoiceChip({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  spokenLabel,
  icon,
  onLayout,
}: ChoiceChipProps) {
  return (
    <Pressable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      onLayout={onLayout}
      className="max-w-full min-w-11 rounded-4xl py-1 active:opacity-70"
    >
      <Pill label={label} icon={icon} isAccented={isSelected} />
    </Pressable>
  );
}
