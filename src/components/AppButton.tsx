import { Button } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { tv } from 'tailwind-variants';
import { usePalette } from '@/theme/PaletteProvider';
import { AppSpinner } from './AppSpinner';
import { AppText } from './AppText';
import { Icon } from './Icon';

const getButtonClasses = tv({
  base: 'h-auto gap-2 rounded-4xl py-2 active:opacity-80',
  variants: {
    variant: {
      primary: 'bg-accent',
      secondary: 'bg-default',
      danger: 'bg-danger-fill',
      quiet: 'bg-transparent',
      quietDanger: 'bg-transparent',
    },
    isCompact: { true: 'min-h-11 px-5', false: 'min-h-13 px-6' },
  },
});

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'foreground',
  danger: 'onAccent',
  quiet: 'link',
  quietDanger: 'danger',
} as const;

export interface ButtonAction {
  label: string;
  /** If it returns a promise, further presses are ignored until that promise settles. */
  onPress: () => unknown;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  isBusy?: boolean;
}

interface AppButtonProps extends ButtonAction {
  isDisabled?: boolean;
  isCompact?: boolean;
  className?: string;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  isCompact = false,
  className,
}: AppButtonProps) {
  const palette = usePalette();
  const isPressPending = useRef(false);
  const color = CONTENT_COLORS[variant];

  async function handlePress() {
    if (isPressPending.current) return;
    isPressPending.current = true;
    try {
      await onPress();
    } finally {
      isPressPending.current = false;
    }
  }

  return (
    <Button
      feedbackVariant="scale"
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={handlePress}
      className={getButtonClasses({ variant, isCompact, className })}
    >
      {isBusy ? <AppSpinner color={color} size="sm" /> : icon && <Icon icon={icon} color={color} />}
      <AppText
        variant={isCompact ? 'control' : 'label'}
        className="shrink text-center"
        style={{ color: palette[color] }}
      >
        {label}
      </AppText>
    </Button>
  );
}
