import { Text, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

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
  },
  defaultVariants: { variant: 'body', tone: 'default' },
});

type AppTextProps = TextProps & VariantProps<typeof getTextClasses>;

export function AppText({ variant, tone, className, ...textProps }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={getTextClasses({ variant, tone, className })}
      {...textProps}
    />
  );
}
