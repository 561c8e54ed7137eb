import { useSelectedDate } from '@/contexts/SelectedDateProvider';
import { getEarlierDate } from '@/domain/dates';
import { useFirstDataDate } from '@/hooks/useHistory';
import { PastDatePicker } from './forms/PastDatePicker';

/** Changes the selected day, between the first day with data and today. */
export function SelectedDateStepper({ className }: { className?: string }) {
  const { date, today, selectDate } = useSelectedDate();
  const firstDate = useFirstDataDate().data ?? today;
  return (
    <PastDatePicker
      value={date}
      minDate={getEarlierDate(firstDate, today)}
      onChange={selectDate}
      className={className}
    />
  );
}
