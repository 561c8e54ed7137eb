import { StepCard } from '@/components/explanation/StepCard';
import { TotalCard } from '@/components/explanation/TotalCard';
import type { Calculation } from '../lib/balance-explanation';

export function CalculationCards({ steps, total }: Calculation) {
  return (
    <>
      {steps.map((step, index) => (
        <StepCard key={step.title} stepNumber={index + 1} step={step} />
      ))}
      {total && <TotalCard {...total} />}
    </>
  );
}
