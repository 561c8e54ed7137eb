// Jest compiles no CSS. This module replaces src/global.css and registers its color tokens.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Uniwind } from 'uniwind';

/** Replaces the colors that heroui-native computes with `color-mix()` and `oklch()`. */
const FALLBACK_COLOR = '#808080';

function readCssWithImports(filePath: string): string {
  return readFileSync(filePath, 'utf8').replace(/@import '(\.[^']+)';/g, (_, importPath) =>
    readCssWithImports(path.join(path.dirname(filePath), importPath)),
  );
}

const appCss = readCssWithImports(path.join(__dirname, '../../../src/global.css'));
const libraryCss = readCssWithImports(require.resolve('heroui-native/styles'));
const libraryColorNames = libraryCss.match(/--color-[\w-]+(?=:)/g) ?? [];

for (const theme of ['light', 'dark'] as const) {
  const declarations = appCss.split(`@variant ${theme} {`)[1].split('}')[0];
  const tokens = [...declarations.matchAll(/--([\w-]+): (#\w+);/g)];
  Uniwind.updateCSSVariables(theme, {
    '--theme': 'default',
    ...Object.fromEntries(libraryColorNames.map((name) => [name, FALLBACK_COLOR])),
    ...Object.fromEntries(tokens.map(([, name, value]) => [`--color-${name}`, value])),
  });
}
