import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { AppText } from '@/components/AppText';
import { useAcceptsInput } from '@/components/overlays/useAcceptsInput';
import { Page } from '@/layouts/Page.layout';

export interface StepProps {
  header: ReactNode;
}

interface StepPageProps extends StepProps, PropsWithChildren {
  title: string;
  subtitle: string;
  footer: ReactNode;
}

export function StepPage({ header, title, subtitle, footer, children }: StepPageProps) {
  // Every step has a button at the same position, which a double press must not reach.
  const acceptsInput = useAcceptsInput();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Page
      header={header}
      footer={<View className={cn('gap-2', !acceptsInput && 'pointer-events-none')}>{footer}</View>}
    >
      <View className="gap-2 px-1.5 pb-2">
        <AppText role="heading" variant="pageTitle" hasScaleLimit>
          {title}
        </AppText>
        <AppText tone="muted">{subtitle}</AppText>
      </View>
      {children}
    </Page>
  );
}
