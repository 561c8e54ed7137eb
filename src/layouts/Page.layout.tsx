import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { usePalette } from '@/theme/PaletteProvider';

/** The `contentContainerClassName` of a list that replaces the page's scrolling column. */
export const PAGE_COLUMN_CLASSES = 'grow gap-3 px-4 pt-3 pb-6';

interface PageProps extends PropsWithChildren {
  /** Without a header, the page starts below the status bar. */
  header?: ReactNode;
  /** `Banner` elements. They stay below the header while the column scrolls. */
  banner?: ReactNode;
  /** Stays below the column and above the keyboard. */
  footer?: ReactNode;
  /** Pass `false` when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

export function Page({
  header,
  banner,
  footer,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  children,
}: PageProps) {
  const palette = usePalette();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const reachesBottomEdge = !hasTabBar && !footer;

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={palette.muted}
      colors={[palette.link]}
      progressBackgroundColor={palette.surface}
    />
  );

  return (
    <KeyboardAvoidingView role="main" behavior="padding" className="flex-1 bg-background">
      {header ?? <View className="pt-safe-or-3" />}
      {banner}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerClassName={PAGE_COLUMN_CLASSES}
        >
          {children}
          {reachesBottomEdge && <View className="-mt-3 pb-safe" />}
        </ScrollView>
      ) : (
        <View className={cn('flex-1', reachesBottomEdge && 'pb-safe')}>{children}</View>
      )}
      {footer ? (
        <View className={cn('gap-2 px-4 pt-3', hasTabBar ? 'pb-3' : 'pb-safe-or-4')}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
