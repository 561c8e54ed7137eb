import { useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  Pagination,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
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
    text: 'Your band’s history, scored on this phone and ready when you wake.',
  },
  {
    Illustration: ScoreIllustration,
    title: 'See how every score adds up',
    text: 'Sleep, readiness and strain, worked out step by step from your own days.',
  },
  {
    Illustration: PrivacyIllustration,
    title: 'Your history stays on your phone',
    text: 'No account, no ads, no tracking. You decide what gets shared.',
  },
];

const HORIZONTAL_MARGINS = 32;
/** The height of a page's text at the default text size. Larger text scrolls. */
const TEXT_HEIGHT = 160;
const DOT_SIZE = { width: 8, height: 8 };

/** Leaves vertical drags to the scroll view of the page. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
}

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
        {size.height > TEXT_HEIGHT && (
          <Carousel
            ref={carouselRef}
            loop
            data={PAGES}
            style={size}
            progress={progress}
            onSnapToItem={setPageIndex}
            onConfigurePanGesture={configurePanGesture}
            renderItem={({ item }) => <WelcomePage {...item} artSize={size.height - TEXT_HEIGHT} />}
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

type WelcomePageProps = (typeof PAGES)[number] & { artSize: number };

function WelcomePage({ Illustration, title, text, artSize }: WelcomePageProps) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="items-center px-4">
      <View style={{ width: artSize }}>
        <Illustration />
      </View>
      <AppText
        role="heading"
        hasScaleLimit
        className="mt-6 max-w-85 text-center font-bold text-[28px] leading-[34px] tracking-tight xs:text-[32px] xs:leading-[38px]"
      >
        {title}
      </AppText>
      <AppText tone="muted" className="mt-2.5 max-w-80 text-center">
        {text}
      </AppText>
    </ScrollView>
  );
}
