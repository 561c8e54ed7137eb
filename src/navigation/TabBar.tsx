import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { TabRoutes } from './routes.types';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Overview: Sunrise,
  Trends: ChartLine,
  Journal: NotebookPen,
  Plans: Target,
  Settings,
};

export function TabBar({ state, navigation }: BottomTabBarProps) {
  function openTab({ key, name }: { key: string; name: string }) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View role="navigation" className="rounded-t-3xl bg-surface px-1 pb-safe-or-2">
      <View role="tablist" className="flex-row">
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof TabRoutes}
            isSelected={index === state.index}
            onPress={() => openTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onPress: () => void;
}

/** As in the system tab bar, the label keeps its size, and a long press on iOS enlarges it. */
function Tab({ name, isSelected, onPress }: TabProps) {
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      className="min-w-[18%] grow items-center gap-1 pt-3 pb-1.5 active:opacity-60"
    >
      <Icon
        icon={TAB_ICONS[name]}
        color={isSelected ? 'foreground' : 'muted'}
        size={26}
        strokeWidth={isSelected ? 2.25 : 1.9}
      />
      <AppText
        allowFontScaling={false}
        tone={isSelected ? 'default' : 'muted'}
        className={cn('text-[13px] leading-[18px]', isSelected && 'font-semibold')}
      >
        {name}
      </AppText>
    </Pressable>
  );
}
