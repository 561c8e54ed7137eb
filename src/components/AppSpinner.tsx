import { Spinner } from 'heroui-native/spinner';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';

interface AppSpinnerProps {
  color?: ColorName;
  size?: 'sm' | 'md' | 'lg';
}

/** Decorative: the text or control that holds the spinner says what is in progress. */
export function AppSpinner({ color = 'link', size = 'md' }: AppSpinnerProps) {
  const palette = usePalette();
  // `animation` controls only the fade on mount and unmount, not the rotation.
  return <Spinner aria-hidden animation={false} color={palette[color]} size={size} />;
}
