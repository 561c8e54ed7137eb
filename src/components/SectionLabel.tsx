import type { PropsWithChildren } from 'react';
import { AppText } from './AppText';

export function SectionLabel({ children }: PropsWithChildren) {
  return (
    <AppText role="heading" aria-level={2} variant="control" tone="muted" className="px-1.5 pt-2">
      {children}
    </AppText>
  );
}
