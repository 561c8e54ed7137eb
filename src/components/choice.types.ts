import type { LucideIcon } from 'lucide-react-native';

export type ChoiceValue = string | number;

export interface ChoiceOption<Value extends ChoiceValue> {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for screen readers: "7 days" for "7 d". */
  spokenLabel?: string;
  icon?: LucideIcon;
}

export interface SingleChoiceProps<Value extends ChoiceValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}
