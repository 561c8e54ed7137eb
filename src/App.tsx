import './global.css';
import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { ConnectProvider } from '@/contexts/ConnectProvider';
import { QueryProvider } from '@/contexts/QueryProvider';
import { SelectedDateProvider } from '@/contexts/SelectedDateProvider';
import { TimeProvider } from '@/contexts/TimeProvider';
import { useObservable } from '@/hooks/useObservable';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RenderFailureScreen } from '@/screens/startup/Failure.screen';
import { StartupGate } from '@/screens/startup/StartupGate';
import type { AppServices } from '@/services/app-services.types';
import { createLauncher } from '@/services/runtime/launcher';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Returns the root component. Call it at module scope: it also defines the background task. */
export function createApp(services: AppServices): ComponentType {
  const launcher = createLauncher(services);
  services.device.background.defineTask(launcher.runBackgroundSync);

  return function Dawnline() {
    const { appearance } = useObservable(launcher.settings);
    return (
      <ThemeProvider appearance={appearance}>
        <ErrorBoundary FallbackComponent={RenderFailureScreen}>
          <StartupGate openRuntime={launcher.openForDisplay}>
            <QueryProvider>
              <TimeProvider>
                <SelectedDateProvider>
                  <OverlayProvider>
                    <ConnectProvider>
                      <RootNavigator />
                    </ConnectProvider>
                  </OverlayProvider>
                </SelectedDateProvider>
              </TimeProvider>
            </QueryProvider>
          </StartupGate>
        </ErrorBoundary>
      </ThemeProvider>
    );
  };
}
