import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { ChipRow } from '@/components/ChipRow';
import { WellnessNote } from '@/components/explanation/WellnessNote';
import { SCORE_KINDS } from '@/domain/scores/score-kinds';
import { useMetrics } from '@/hooks/useMetrics';
import { DayDetailPage } from '@/layouts/DayDetail.layout';
import type { RootRoutes } from '@/navigation/routes.types';
import { ScoreExplanation } from './components/ScoreExplanation';
import { METRIC_KEY_BY_SCORE } from './score-metrics';

export function ScoreInfoScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootRoutes, 'ScoreInfo'>) {
  const metrics = useMetrics();
  const options = SCORE_KINDS.map((kind) => ({
    value: kind,
    label: metrics[METRIC_KEY_BY_SCORE[kind]].label,
  }));

  return (
    <DayDetailPage title="How it adds up">
      {(report) => (
        <>
          <ChipRow
            label="Score"
            options={options}
            value={route.params.kind}
            onChange={(kind) => navigation.setParams({ kind })}
          />
          <ScoreExplanation kind={route.params.kind} report={report} />
          <WellnessNote />
        </>
      )}
    </DayDetailPage>
  );
}
