import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const MAX_FONT_SCALE = 2;
const LIMITED_FONT_SCALE = 1.3;

const getTextClasses = tv({
  variants: {
    variant: {
      pageTitle: 'font-bold text-[2.125rem] leading-[2.5rem] tracking-tight',
      headline: 'font-bold text-2xl tracking-tight',
      title: 'font-bold text-xl',
      label: 'font-semibold text-[1.0625rem] leading-[1.5rem]',
      body: 'font-normal text-base',
      control: 'font-semibold text-[0.9375rem] leading-[1.25rem]',
      caption: 'font-normal text-sm',
      footnote: 'font-normal text-[0.8125rem] leading-[1.125rem]',
    },
    tone: {
      default: 'text-foreground',
      muted: 'text-muted',
      link: 'text-link',
      danger: 'text-danger',
      inverse: 'text-accent-foreground',
    },
    /** For text in a confined space, such as a header, which must leave room for the content. */
    hasScaleLimit: { true: '' },
  },
  // Browsers ignore maxFontSizeMultiplier. Keep the web: prefix: native styles cannot use min() here.
  compoundVariants: [
    {
      hasScaleLimit: true,
      variant: 'pageTitle',
      class: 'web:text-[min(2.125rem,44px)] leading-[1.18]',
    },
    {
      hasScaleLimit: true,
      variant: 'headline',
      class: 'web:text-[min(1.5rem,31px)] leading-[1.33]',
    },
    { hasScaleLimit: true, variant: 'title', class: 'web:text-[min(1.25rem,26px)] leading-[1.3]' },
    {
      hasScaleLimit: true,
      variant: 'label',
      class: 'web:text-[min(1.0625rem,22px)] leading-[1.4]',
    },
    {
      hasScaleLimit: true,
      variant: 'control',
      class: 'web:text-[min(0.9375rem,20px)] leading-[1.33]',
    },
    {
      hasScaleLimit: true,
      variant: 'caption',
      class: 'web:text-[min(0.875rem,18px)] leading-[1.43]',
    },
    {
      hasScaleLimit: true,
      variant: 'footnote',
      class: 'web:text-[min(0.8125rem,17px)] leading-[1.38]',
    },
  ],
  defaultVariants: { variant: 'body', tone: 'default' },
});

type AppTextProps = TextProps & VariantProps<typeof getTextClasses>;

export const AppText = memo(function AppText({
  variant,
  tone,
  hasScaleLimit,
  className,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={hasScaleLimit ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
      className={getTextClasses({ variant, tone, hasScaleLimit, className })}
      {...textProps}
    />
  );
});
