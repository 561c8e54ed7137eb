import { StepCard } from '@/components/explanation/StepCard';
import { TotalCard } from '@/components/explanation/TotalCard';
import { SectionLabel } from '@/components/SectionLabel';
import { useSettings } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import type { DayReport } from '@/domain/day-report.types';
import type { ScoreKind } from '@/domain/scores/score-kinds';
import { useMetricReader } from '@/hooks/useDayReport';
import { describeScore } from '../breakdowns/score-breakdown';
import { METRIC_KEY_BY_SCORE } from '../score-metrics';
import { ScoreSummaryCard } from './ScoreSummaryCard';

interface ScoreExplanationProps {
  kind: ScoreKind;
  report: DayReport;
}

export function ScoreExplanation({ kind, report }: ScoreExplanationProps) {
  const { clock } = useSettings();
  const today = useToday();
  const readMetric = useMetricReader();

  const reading = readMetric(report, METRIC_KEY_BY_SCORE[kind]);
  const breakdown = describeScore(kind, report.scores, { clock, today });
  const { steps, total, followUpStep } = breakdown;
  return (
    <>
      <ScoreSummaryCard reading={reading} breakdown={breakdown} />
      {!total && <SectionLabel>How it is made</SectionLabel>}
      {steps.map((step, index) => (
        <StepCard key={step.title} stepNumber={index + 1} step={step} />
      ))}
      {total && reading.value !== null && (
        <TotalCard {...total} value={reading.metric.formatValue(reading.value)} />
      )}
      {followUpStep && <StepCard stepNumber={steps.length + 1} step={followUpStep} />}
    </>
  );
}
