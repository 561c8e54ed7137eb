import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { isPresent } from '@/domain/statistics';
import type { ExplanationRow, ExplanationStep } from './explanation.types';

interface StepCardProps {
  /** Starts at 1. */
  stepNumber: number;
  step: ExplanationStep;
}

function formatSpokenStep({ stepNumber, step }: StepCardProps): string {
  const { title, weight, note, rows = [], result } = step;
  return [
    `Step ${stepNumber}: ${title}${weight ? `, weight ${weight}` : ''}.`,
    note,
    ...[...rows, result].filter(isPresent).map(({ label, value }) => `${label}: ${value}.`),
  ]
    .filter(isPresent)
    .join(' ');
}

function StepRow({ label, value, isResult }: ExplanationRow & { isResult?: boolean }) {
  return (
    <View
      className={cn(
        'flex-row flex-wrap items-baseline gap-x-3',
        isResult && 'border-t border-separator pt-2.5',
      )}
    >
      <AppText tone={isResult ? 'default' : 'muted'} className="max-w-full">
        {label}
      </AppText>
      <AppText className={cn('max-w-full grow text-right', isResult && 'font-bold')}>
        {value}
      </AppText>
    </View>
  );
}

/** One numbered step of a calculation. */
export function StepCard({ stepNumber, step }: StepCardProps) {
  const { title, weight, note, rows, result } = step;
  return (
    <Card spokenLabel={formatSpokenStep({ stepNumber, step })} className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full grow basis-[10rem] flex-row items-center gap-2.5">
          <View className="size-8.5 items-center justify-center rounded-full bg-default">
            <AppText variant="label" hasScaleLimit>
              {stepNumber}
            </AppText>
          </View>
          <AppText role="heading" aria-level={2} variant="label" className="shrink">
            {title}
          </AppText>
        </View>
        {weight ? <Pill label={weight} /> : null}
      </View>
      {note ? (
        <AppText variant="caption" tone="muted">
          {note}
        </AppText>
      ) : null}
      {rows?.map((row) => (
        <StepRow key={row.label} {...row} />
      ))}
      {result && <StepRow {...result} isResult />}
    </Card>
  );
}
