import type { LocalDate } from '@/domain/dates';

/** `minDate` and `maxDate` are inclusive. */
export interface DatePickerProps {
  value: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

export interface CalendarProps extends DatePickerProps {
  /** 0 for Sunday. */
  firstWeekday: number;
}
