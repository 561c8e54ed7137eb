import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/PaletteProvider';
import { Icon } from './Icon';

const ICON_SIZE_RATIO = 0.53;

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorName;
  /** Diameter of the disc. */
  size?: number;
}

export function IconBadge({ icon, color = 'link', size = 34 }: IconBadgeProps) {
  const palette = usePalette();
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        className="absolute inset-0 rounded-full opacity-15"
        style={{ backgroundColor: palette[color] }}
      />
      <Icon icon={icon} color={color} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}
