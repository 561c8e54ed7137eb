import type { ComponentProps } from 'react';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import type { Absence } from '@/lib/metrics/absence';
import { AbsenceNote } from './AbsenceNote';

interface TitledAbsenceCardProps extends ComponentProps<typeof CardHeader> {
  absence: Absence;
}

/** Replaces a card that has no value, and keeps its header. */
export function TitledAbsenceCard({ absence, ...headerProps }: TitledAbsenceCardProps) {
  return (
    <Card>
      <CardHeader {...headerProps} />
      <AbsenceNote absence={absence} />
    </Card>
  );
}
