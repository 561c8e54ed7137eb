import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the text or control that holds the icon carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  strokeWidth = 2,
}: IconProps) {
  const palette = usePalette();
  return (
    <Glyph
      aria-hidden
      color={palette[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
});
