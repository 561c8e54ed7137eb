/** The tokens of `global.css` that icons and charts need as values instead of class names. */
export const PALETTE_VARIABLES = {
  background: '--color-background',
  foreground: '--color-foreground',
  muted: '--color-muted',
  surface: '--color-surface',
  raised: '--color-default',
  separator: '--color-separator',
  accent: '--color-accent',
  onAccent: '--color-accent-foreground',
  link: '--color-link',
  danger: '--color-danger',
  dangerFill: '--color-danger-fill',
  sleep: '--color-sleep',
  readiness: '--color-readiness',
  strain: '--color-strain',
  heart: '--color-heart',
  stress: '--color-stress',
  stageWake: '--color-stage-wake',
  stageRem: '--color-stage-rem',
  stageLight: '--color-stage-light',
  stageDeep: '--color-stage-deep',
} as const;

export type ColorName = keyof typeof PALETTE_VARIABLES;

export type Palette = Record<ColorName, string>;
