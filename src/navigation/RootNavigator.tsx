import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSettings } from '@/contexts/runtime-context';
import { useAutoSync } from '@/hooks/useAutoSync';
import { ActivityScreen } from '@/screens/app/activity/Activity.screen';
import { WorkoutScreen } from '@/screens/app/activity/Workout.screen';
import { FitnessAgeScreen } from '@/screens/app/fitness-age/FitnessAge.screen';
import { HeartScreen } from '@/screens/app/heart/Heart.screen';
import { PatternsScreen } from '@/screens/app/patterns/Patterns.screen';
import { ReadinessScreen } from '@/screens/app/readiness/Readiness.screen';
import { ScoreInfoScreen } from '@/screens/app/score-info/ScoreInfo.screen';
import { PrivacyScreen } from '@/screens/app/settings/Privacy.screen';
import { ShareCardScreen } from '@/screens/app/share-card/ShareCard.screen';
import { SleepScreen } from '@/screens/app/sleep/Sleep.screen';
import { SleepBalanceInfoScreen } from '@/screens/app/sleep/SleepBalanceInfo.screen';
import { StressScreen } from '@/screens/app/sleep/Stress.screen';
import { WeightScreen } from '@/screens/app/weight/Weight.screen';
import { FirstSyncScreen } from '@/screens/onboarding/FirstSync.screen';
import { IntroScreen } from '@/screens/onboarding/Intro.screen';
import { SetupScreen } from '@/screens/onboarding/Setup.screen';
import { useNavigationTheme } from '@/theme/useNavigationTheme';
import type { RootRoutes } from './routes.types';
import { TabNavigator } from './TabNavigator';
import { useAppPhase } from './useAppPhase';

const Stack = createNativeStackNavigator<RootRoutes>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, the default back swipe starts anywhere and competes with scrubbing a chart.
  fullScreenGestureEnabled: false,
};

export function RootNavigator() {
  const theme = useNavigationTheme();
  const phase = useAppPhase();
  const hasAcceptedDisclaimer = useSettings().disclaimerAcceptedAt !== null;
  useAutoSync();

  // A phase opens on its first screen, and an accepted disclaimer skips Welcome.
  const introScreen = <Stack.Screen name="Intro" component={IntroScreen} />;

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {phase === 'onboarding' && (
          <>
            {!hasAcceptedDisclaimer && introScreen}
            <Stack.Screen name="Setup" component={SetupScreen} />
            {hasAcceptedDisclaimer && introScreen}
          </>
        )}
        {phase === 'firstSync' && <Stack.Screen name="FirstSync" component={FirstSyncScreen} />}
        {phase === 'main' && (
          <>
            <Stack.Screen name="Main" component={TabNavigator} />
            <Stack.Screen name="Sleep" component={SleepScreen} />
            <Stack.Screen name="SleepBalanceInfo" component={SleepBalanceInfoScreen} />
            <Stack.Screen name="Stress" component={StressScreen} />
            <Stack.Screen name="Readiness" component={ReadinessScreen} />
            <Stack.Screen name="Activity" component={ActivityScreen} />
            <Stack.Screen name="Workout" component={WorkoutScreen} />
            <Stack.Screen name="Heart" component={HeartScreen} />
            <Stack.Screen name="Weight" component={WeightScreen} />
            <Stack.Screen name="FitnessAge" component={FitnessAgeScreen} />
            <Stack.Screen name="ScoreInfo" component={ScoreInfoScreen} />
            <Stack.Screen name="ShareCard" component={ShareCardScreen} />
            <Stack.Screen name="Patterns" component={PatternsScreen} />
          </>
        )}
        <Stack.Screen name="Privacy" navigationKey={phase} component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
