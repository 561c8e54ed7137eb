import { Button } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/theme/PaletteProvider';
import { AppSpinner } from './AppSpinner';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANT_COLORS = {
  primary: { fill: 'accent', color: 'onAccent' },
  secondary: { fill: 'raised', color: 'foreground' },
  danger: { fill: 'dangerFill', color: 'onAccent' },
  quiet: { fill: null, color: 'link' },
  quietDanger: { fill: null, color: 'danger' },
} as const;

/** Replaces the fixed height of `Button`, so that a label can wrap at large text sizes. */
const styles = StyleSheet.create({
  base: { height: 'auto', paddingVertical: 8, paddingHorizontal: 20, borderRadius: 32 },
  regular: { minHeight: 52 },
  compact: { minHeight: 44 },
});

export interface ButtonAction {
  label: string;
  /** If it returns a promise, further presses are ignored until that promise settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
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
  isCompact,
  className,
}: AppButtonProps) {
  const palette = usePalette();
  const isPressPending = useRef(false);
  const { fill, color } = VARIANT_COLORS[variant];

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
      className={className}
      style={[
        styles.base,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: fill ? palette[fill] : 'transparent' },
      ]}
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
