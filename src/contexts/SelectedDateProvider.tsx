import { useMemo, useState, type PropsWithChildren } from 'react';
import type { LocalDate } from '@/domain/dates';
import { createRequiredContext } from '@/lib/required-context';
import { useDataset } from './runtime-context';
import { useToday } from './TimeProvider';

interface SelectedDate {
  date: LocalDate;
  today: LocalDate;
  selectDate: (date: LocalDate) => void;
}

const [SelectedDateContext, useSelectedDate] =
  createRequiredContext<SelectedDate>('SelectedDateProvider');
export { useSelectedDate };

/** Holds the day that every screen shows. A new day or another dataset starts on today. */
export function SelectedDateProvider({ children }: PropsWithChildren) {
  const today = useToday();
  const scopeKey = `${useDataset().id}/${today}`;
  const [pastSelection, setPastSelection] = useState<{ scopeKey: string; date: LocalDate }>();

  const value = useMemo<SelectedDate>(
    () => ({
      today,
      date: pastSelection?.scopeKey === scopeKey ? pastSelection.date : today,
      selectDate: (date) => setPastSelection(date < today ? { scopeKey, date } : undefined),
    }),
    [today, scopeKey, pastSelection],
  );
  return <SelectedDateContext value={value}>{children}</SelectedDateContext>;
}
