import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Meter } from '@/components/charts/Meter';
import type { StressCurve } from '@/domain/sleep/stress-curve';
import { formatExcess, formatSpokenExcess } from '../lib/stress-text';

/** Keeps the meters of a calm night short. */
const MIN_SCALE_BPM = 20;

export function StressPhasesCard({ curve }: { curve: StressCurve }) {
  const phases = [
    { label: '2 hours before sleep', meanExcess: curve.meanBeforeOnset },
    { label: 'After falling asleep', meanExcess: curve.meanAfterOnset },
  ];
  const scaleBpm = Math.max(MIN_SCALE_BPM, ...phases.map((phase) => phase.meanExcess ?? 0));
  const sentences = phases.map(
    ({ label, meanExcess }) => `${label}: ${formatSpokenExcess(meanExcess)}.`,
  );

  return (
    <Card spokenLabel={sentences.join(' ')}>
      <CardHeader title="Winding down" subtitle="Average heart rate above resting" />
      {phases.map(({ label, meanExcess }) => (
        <Meter
          key={label}
          label={label}
          valueText={formatExcess(meanExcess)}
          value={meanExcess}
          max={scaleBpm}
          color="stress"
        />
      ))}
    </Card>
  );
}
