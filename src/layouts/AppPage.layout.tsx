import type { ComponentProps } from 'react';
import { AppBanner } from './AppBanner';
import { Page } from './Page.layout';

/** The frame of every screen after onboarding. */
export function AppPage({ banner, ...pageProps }: ComponentProps<typeof Page>) {
  return (
    <Page
      {...pageProps}
      banner={
        <>
          <AppBanner />
          {banner}
        </>
      }
    />
  );
}
