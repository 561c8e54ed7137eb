import { useMemo, type PropsWithChildren } from 'react';
import { useCSSVariable } from 'uniwind';
import { createRequiredContext } from '@/lib/required-context';
import { PALETTE_VARIABLES, type Palette } from './palette';

const COLOR_NAMES = Object.keys(PALETTE_VARIABLES);
const VARIABLE_NAMES: string[] = Object.values(PALETTE_VARIABLES);

const [PaletteContext, usePalette] = createRequiredContext<Palette>('PaletteProvider');
export { usePalette };

/** Resolves the active theme's tokens once for the whole tree. */
export function PaletteProvider({ children }: PropsWithChildren) {
  const colors = useCSSVariable(VARIABLE_NAMES);
  const palette = useMemo(
    () => Object.fromEntries(COLOR_NAMES.map((name, index) => [name, colors[index]])) as Palette,
    [colors],
  );
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
