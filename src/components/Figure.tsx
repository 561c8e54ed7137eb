import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { AppText } from './AppText';

const MAX_FONT_SCALE = 1.5;

const getFigureClasses = tv({
  slots: {
    root: 'max-w-full flex-row flex-wrap items-baseline gap-x-0.5',
    value: 'pr-0.5 font-bold',
  },
  variants: {
    size: {
      sm: {
        value:
          'text-[1.75rem] tracking-[-1px] xs:text-[2.125rem] web:text-[min(1.75rem,42px)] web:xs:text-[min(2.125rem,51px)] leading-[1.43] xs:leading-[1.18]',
      },
      md: { value: 'text-[38px] leading-[52px] tracking-[-1.5px] xs:text-[44px]' },
      lg: { value: 'text-[48px] leading-[64px] tracking-[-2px] xs:text-[56px]' },
      xl: { value: 'text-[64px] leading-[80px] tracking-[-2.5px] xs:text-[72px]' },
    },
  },
});

interface FigureProps {
  value: string;
  /** Moves below the value when both do not fit on one line. */
  unit?: string;
  /** 34, 44, 56 or 72 points, and slightly smaller on the narrowest phones. */
  size?: 'sm' | 'md' | 'lg' | 'xl';
  tone?: 'default' | 'muted' | 'inverse';
  className?: string;
}

/** Only the smallest value follows the text size. The others are large already, and sit in gauges. */
export function Figure({ value, unit, size = 'sm', tone, className }: FigureProps) {
  const classes = getFigureClasses({ size });
  return (
    <View className={classes.root({ className })}>
      <AppText
        allowFontScaling={size === 'sm'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // No `adjustsFontSizeToFit`: with a fixed line height, iOS can shrink the text to 4 points.
        numberOfLines={1}
        tone={tone}
        className={classes.value()}
      >
        {value}
      </AppText>
      {unit ? (
        <AppText
          variant="label"
          hasScaleLimit
          tone={tone === 'inverse' ? 'inverse' : 'muted'}
          className="max-w-full font-medium"
        >
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}
