// Jest compiles no CSS. This module replaces src/global.css and registers its color tokens.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Uniwind } from 'uniwind';

const css = readFileSync(path.join(__dirname, '../../../src/global.css'), 'utf8');

for (const theme of ['light', 'dark'] as const) {
  const declarations = css.split(`@variant ${theme} {`)[1].split('}')[0];
  const tokens = [...declarations.matchAll(/--([\w-]+): ([^;]+);/g)];
  Uniwind.updateCSSVariables(theme, {
    '--theme': 'default',
    ...Object.fromEntries(tokens.map(([, name, value]) => [`--color-${name}`, value])),
  });
}
