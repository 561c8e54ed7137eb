@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@source '../node_modules/heroui-native/lib';
/* The examples in the package's documentation would add unused classes to the bundle. */
@source not '../node_modules/heroui-native/**/*.md';

@theme {
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  /* Only text follows the user's text size, so every other length is in px. */
  --spacing: 4px;
  --radius: 8px;
  --breakpoint-xs: 360px;
}

@theme inline static {
  --color-danger-fill: var(--danger-fill);
  --color-sample: var(--sample);
  --color-sleep: var(--sleep);
  --color-readiness: var(--readiness);
  --color-strain: var(--strain);
  --color-heart: var(--heart);
  --color-stress: var(--stress);
  --color-stage-wake: var(--stage-wake);
  --color-stage-rem: var(--stage-rem);
  --color-stage-light: var(--stage-light);
  --color-stage-deep: var(--stage-deep);
}

/*
 * `accent` and `danger-fill` are backgrounds for white text. `link` and `danger` are their
 * counterparts for text, icons and charts, with a contrast of 4.5:1 on every surface.
 */
@layer theme {
  :root {
    @variant light {
      --background: #f4f4f5;
      --foreground: #18181b;
      --muted: #62626b;
      --surface: #ffffff;
      --overlay: #ffffff;
      /* Translucent, so that a control stands out on the page as much as on a card. */
      --default: #0d0d3314;
      --default-foreground: #18181b;
      --field-background: #ececef;
      --segment: #ffffff;
      --separator: #dedee3;
      --accent: #0a6fdb;
      --accent-foreground: #ffffff;
      --link: #0864c8;
      --danger: #c81e1e;
      --danger-fill: #c81e1e;
      --sample: #fdefc8;
      --backdrop: #00000066;
      --sleep: #565fe8;
      --readiness: #0d9488;
      --strain: #dd5f0b;
      --heart: #e11d48;
      --stress: #9333ea;
      --stage-wake: #ca8a04;
      --stage-rem: #0891d1;
      --stage-light: #6572f5;
      --stage-deep: #4326c7;
    }

    @variant dark {
      --background: #060607;
      --foreground: #fcfcfc;
      --muted: #a1a1aa;
      --surface: #18181b;
      --overlay: #18181b;
      --default: #27272a;
      --default-foreground: #fcfcfc;
      --field-background: #27272a;
      --segment: #46464c;
      --separator: #303036;
      --accent: #0a6fdb;
      --accent-foreground: #ffffff;
      --link: #3d9bff;
      --danger: #ff7b72;
      --danger-fill: #c81e1e;
      --sample: #33290b;
      --backdrop: #000000a6;
      --sleep: #8b93ff;
      --readiness: #2dd4bf;
      --strain: #fb923c;
      --heart: #fb7185;
      --stress: #c792ff;
      --stage-wake: #fcd34d;
      --stage-rem: #67d4ff;
      --stage-light: #7f8cff;
      --stage-deep: #6a4df0;
    }
  }
}
