import { useMemo, useState, type PropsWithChildren } from 'react';
import { getEarlierDate, type LocalDate } from '@/domain/dates';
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

/** Holds the day that every screen shows. Selecting today follows it across midnight. */
export function SelectedDateProvider({ children }: PropsWithChildren) {
  const today = useToday();
  const datasetId = useDataset().id;
  const [pastSelection, setPastSelection] = useState<{ datasetId: string; date: LocalDate }>();

  const value = useMemo<SelectedDate>(
    () => ({
      today,
      date:
        pastSelection?.datasetId === datasetId ? getEarlierDate(pastSelection.date, today) : today,
      selectDate: (date) => setPastSelection(date < today ? { datasetId, date } : undefined),
    }),
    [today, datasetId, pastSelection],
  );
  return <SelectedDateContext value={value}>{children}</SelectedDateContext>;
}
