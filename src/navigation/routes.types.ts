import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ScoreKind } from '@/domain/scores/score-kinds';

export type TabRoutes = {
  Overview: undefined;
  Trends: undefined;
  Journal: undefined;
  Plans: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Setup: undefined;
  FirstSync: undefined;
  Main: NavigatorScreenParams<TabRoutes> | undefined;
  Sleep: undefined;
  SleepBalanceInfo: undefined;
  Readiness: undefined;
  Stress: undefined;
  Activity: undefined;
  Workout: { workoutId: string };
  Heart: undefined;
  Weight: undefined;
  FitnessAge: undefined;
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
