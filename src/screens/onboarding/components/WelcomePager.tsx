import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Carousel, Pagination, type CarouselRef } from 'react-native-reanimated-carousel';
import { AppText } from '@/components/AppText';
import { PrivacyIllustration } from '@/components/art/PrivacyIllustration';
import { ScoreIllustration } from '@/components/art/ScoreIllustration';
import { SunriseIllustration } from '@/components/art/SunriseIllustration';
import { useMeasuredSize } from '@/components/charts/frame/useMeasuredSize';
import { usePalette } from '@/theme/PaletteProvider';

const PAGES = [
  {
    Illustration: SunriseIllustration,
    title: 'Know how you slept, and why it matters',
    text: 'Your band’s history, scored on this phone every morning.',
  },
  {
    Illustration: ScoreIllustration,
    title: 'See how every score adds up',
    text: 'Sleep, readiness and strain, explained step by step.',
  },
  {
    Illustration: PrivacyIllustration,
    title: 'Your history stays on your phone',
    text: 'No account, no ads, no tracking. You decide what gets shared.',
  },
];

const HORIZONTAL_MARGINS = 32;
/** The height of a page's text at the default text size. Larger text shrinks the art. */
const TEXT_HEIGHT = 160;
const DOT_SIZE = { width: 8, height: 8 };

export function WelcomePager() {
  const palette = usePalette();
  const carouselRef = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [size, viewProps] = useMeasuredSize();
  const maxHeight = size.width - HORIZONTAL_MARGINS + TEXT_HEIGHT;

  return (
    <View className="flex-1 justify-center">
      <View {...viewProps} className="flex-1" style={{ maxHeight }}>
        {size.width > 0 && (
          <Carousel
            ref={carouselRef}
            loop
            data={PAGES}
            style={size}
            progress={progress}
            onSnapToItem={setPageIndex}
            renderItem={({ item }) => <WelcomePage {...item} />}
          />
        )}
      </View>
      <Pressable
        role="button"
        aria-label={`Page ${pageIndex + 1} of ${PAGES.length}. Turn the page`}
        onPress={() => carouselRef.current?.next()}
        className="h-11 justify-center self-center px-6 active:opacity-60"
      >
        <Pagination
          count={PAGES.length}
          progress={progress}
          containerStyle={{ gap: 8 }}
          dotStyle={{ ...DOT_SIZE, backgroundColor: palette.muted, opacity: 0.4 }}
          activeDotStyle={{ backgroundColor: palette.link, opacity: 1 }}
        />
      </Pressable>
    </View>
  );
}

function WelcomePage({ Illustration, title, text }: (typeof PAGES)[number]) {
  const [artSize, artViewProps] = useMeasuredSize();
  return (
    <View className="flex-1 px-4">
      <View {...artViewProps} className="flex-1 items-center">
        <View style={{ width: artSize.height }}>
          <Illustration />
        </View>
      </View>
      <View className="items-center gap-2.5 pt-6" style={{ minHeight: TEXT_HEIGHT }}>
        <AppText
          role="heading"
          hasScaleLimit
          className="max-w-85 text-center font-bold text-[28px] leading-[34px] tracking-tight xs:text-[32px] xs:leading-[38px]"
        >
          {title}
        </AppText>
        <AppText
          variant="label"
          hasScaleLimit
          tone="muted"
          className="max-w-80 text-center font-normal"
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}
