import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { AppText } from './AppText';
import { Icon } from './Icon';

const getBannerClasses = tv({
  base: 'mx-4 mt-3 flex-row flex-wrap items-center justify-between gap-x-3 rounded-[22px] px-4',
  variants: { tone: { sample: 'bg-sample', neutral: 'bg-surface' } },
});

interface BannerProps {
  icon: LucideIcon;
  text: string;
  tone?: 'sample' | 'neutral';
  action?: { label: string; onPress: () => void };
}

/** A lasting notice for the `banner` slot of a page. It brings its own margins. */
export function Banner({ icon, text, tone = 'neutral', action }: BannerProps) {
  return (
    <View role="status" aria-live="polite" className={getBannerClasses({ tone })}>
      <View className="min-h-11 max-w-full flex-row items-center gap-2 py-1.5">
        <Icon icon={icon} size={18} />
        <AppText variant="control" hasScaleLimit className="shrink">
          {text}
        </AppText>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="ml-auto min-h-11 min-w-11 justify-center active:opacity-60"
        >
          <AppText variant="control" hasScaleLimit tone="link">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
