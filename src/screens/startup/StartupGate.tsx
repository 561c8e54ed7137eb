import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { RuntimeContext } from '@/contexts/runtime-context';
import type { AppRuntime } from '@/services/runtime/app-runtime';
import { StartupFailureScreen } from './Failure.screen';

void SplashScreen.preventAutoHideAsync();

type Startup =
  | { status: 'opening' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; error: unknown };

interface StartupGateProps extends PropsWithChildren {
  openRuntime: () => Promise<AppRuntime>;
}

/** Holds the splash screen until the database is open and migrated, then renders `children`. */
export function StartupGate({ openRuntime, children }: StartupGateProps) {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });

  useEffect(() => {
    if (startup.status !== 'opening') return;
    openRuntime()
      .then(
        (runtime) => setStartup({ status: 'ready', runtime }),
        (error: unknown) => setStartup({ status: 'failed', error }),
      )
      .finally(SplashScreen.hide);
  }, [startup.status, openRuntime]);

  switch (startup.status) {
    case 'opening':
      return null;
    case 'failed':
      return (
        <StartupFailureScreen
          error={startup.error}
          onRetry={() => setStartup({ status: 'opening' })}
        />
      );
    case 'ready':
      return <RuntimeContext value={startup.runtime}>{children}</RuntimeContext>;
  }
}
