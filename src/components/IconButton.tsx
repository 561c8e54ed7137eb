import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { tv } from 'tailwind-variants';
import type { ColorName } from '@/theme/palette';
import { AppSpinner } from './AppSpinner';
import { Icon } from './Icon';

const getButtonClasses = tv({
  base: 'size-11 items-center justify-center rounded-full active:opacity-60',
  variants: {
    variant: { filled: 'bg-default', plain: '' },
    isDisabled: { true: 'opacity-30' },
  },
});

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color,
  isDisabled,
  isBusy,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={getButtonClasses({ variant, isDisabled, className })}
    >
      {isBusy ? <AppSpinner color={color} /> : <Icon icon={icon} color={color} size={22} />}
    </Pressable>
  );
}
