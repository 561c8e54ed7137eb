import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ScoreKind } from '@/domain/scores/score-kinds';

export type TabRoutes = {
  Overview: undefined;
  Trends: undefined;
  Journal: undefined;
  Plans: undefined;
  Settings: undefined;
};

/** The screens that detail a metric on the selected day. */
export type DetailRoute =
  'Sleep' | 'Readiness' | 'Stress' | 'Activity' | 'Heart' | 'Weight' | 'FitnessAge';

export type RootRoutes = Record<DetailRoute, undefined> & {
  Intro: undefined;
  Setup: undefined;
  FirstSync: undefined;
  Main: NavigatorScreenParams<TabRoutes> | undefined;
  SleepBalanceInfo: undefined;
  Workout: { workoutId: string };
  ScoreInfo: { kind: ScoreKind };
  ShareCard: undefined;
  Patterns: undefined;
  Privacy: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootRoutes {}
  }
}
