import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { JournalScreen } from '@/screens/app/journal/Journal.screen';
import { OverviewScreen } from '@/screens/app/overview/Overview.screen';
import { PlansScreen } from '@/screens/app/plans/Plans.screen';
import { SettingsScreen } from '@/screens/app/settings/Settings.screen';
import { TrendsScreen } from '@/screens/app/trends/Trends.screen';
import type { TabRoutes } from './routes.types';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Overview" component={OverviewScreen} />
      <Tab.Screen name="Trends" component={TrendsScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Plans" component={PlansScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
