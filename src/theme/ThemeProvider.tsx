import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { useEffect, useLayoutEffect, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Uniwind, useUniwind } from 'uniwind';
import type { Preferences } from '@/domain/settings';
import { PaletteProvider, usePalette } from './PaletteProvider';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };
const HEROUI_CONFIG = { devInfo: { stylingPrinciples: false } };

interface ThemeProviderProps extends PropsWithChildren {
  appearance: Preferences['appearance'];
}

/** The root of the UI. Renders `children` once the fonts have loaded or failed to load. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useLayoutEffect(() => {
    Uniwind.setTheme(appearance);
  }, [appearance]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <HeroUINativeProviderRaw config={HEROUI_CONFIG}>
          <PaletteProvider>
            <SystemAppearance />
            {isReady && children}
          </PaletteProvider>
        </HeroUINativeProviderRaw>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SystemAppearance() {
  const { theme } = useUniwind();
  const { background } = usePalette();

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />;
}
