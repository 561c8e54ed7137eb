import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { AppText } from './AppText';
import { Icon } from './Icon';

const getPillClasses = tv({
  base: 'min-h-9 max-w-full flex-row items-center justify-center gap-1.5 rounded-4xl px-3.5 py-1',
  variants: { isAccented: { true: 'bg-accent', false: 'bg-default' } },
});

interface PillProps {
  label: string;
  icon?: LucideIcon;
  isAccented?: boolean;
  className?: string;
}

/** A static tag. `ChoiceChip` is its pressable counterpart. */
export function Pill({ label, icon, isAccented = false, className }: PillProps) {
  return (
    <View className={getPillClasses({ isAccented, className })}>
      {icon && <Icon icon={icon} color={isAccented ? 'onAccent' : 'foreground'} size={16} />}
      <AppText
        variant="control"
        tone={isAccented ? 'inverse' : 'default'}
        className="min-w-0 shrink"
      >
        {label}
      </AppText>
    </View>
  );
}
