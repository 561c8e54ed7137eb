import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from 'heroui-native/portal';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { OverlayStackProvider, useTopOverlayId } from './OverlayStack';
import { ToastHost } from './ToastHost';

/**
 * Draws sheets above `children`, dialogs above sheets, and toasts above both. Their content renders
 * here, so mount this provider inside every context that the content reads.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  return (
    <OverlayStackProvider>
      <View className="flex-1 overflow-hidden select-none">
        <BottomSheetModalProvider>
          <ScreenLayer>{children}</ScreenLayer>
        </BottomSheetModalProvider>
        <PortalHost />
        <ToastHost />
      </View>
    </OverlayStackProvider>
  );
}

function ScreenLayer({ children }: PropsWithChildren) {
  const isCovered = useTopOverlayId() !== undefined;
  return (
    <View aria-hidden={isCovered} collapsable={false} className="flex-1 bg-background">
      {children}
    </View>
  );
}
