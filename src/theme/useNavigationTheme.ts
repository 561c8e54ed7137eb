import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useUniwind } from 'uniwind';
import { usePalette } from './PaletteProvider';

export function useNavigationTheme(): Theme {
  const { theme } = useUniwind();
  const palette = usePalette();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme === 'dark',
      colors: {
        primary: palette.link,
        background: palette.background,
        card: palette.surface,
        text: palette.foreground,
        border: palette.separator,
        notification: palette.danger,
      },
    }),
    [theme, palette],
  );
}
