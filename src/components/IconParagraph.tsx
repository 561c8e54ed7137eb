import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '@/theme/palette';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

interface IconParagraphProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  text: string;
}

export function IconParagraph({ icon, color, title, text }: IconParagraphProps) {
  return (
    <View accessible className="flex-row flex-wrap items-start gap-x-3.5 gap-y-2">
      <IconBadge icon={icon} color={color} size={40} />
      <View className="shrink grow basis-[10rem] gap-0.5">
        <AppText variant="label">{title}</AppText>
        <AppText tone="muted">{text}</AppText>
      </View>
    </View>
  );
}
