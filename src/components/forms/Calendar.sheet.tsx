import type { LocalDate } from '@/domain/dates';
import { AppButton } from '../AppButton';
import { Sheet } from '../overlays/Sheet';
import { SheetBody } from '../overlays/SheetBody';
import { Calendar } from './Calendar';
import type { CalendarProps } from './date-picker.types';

interface CalendarSheetProps extends CalendarProps {
  isOpen: boolean;
  /** Also called after `onChange`. */
  onClose: () => void;
  /** Adds a "Today" button that chooses this date. */
  today?: LocalDate;
}

export function CalendarSheet({
  isOpen,
  onClose,
  today,
  onChange,
  ...calendarProps
}: CalendarSheetProps) {
  function chooseDate(date: LocalDate) {
    onChange(date);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Choose a day">
      <SheetBody
        footer={
          today !== undefined && (
            <AppButton variant="secondary" label="Today" onPress={() => chooseDate(today)} />
          )
        }
      >
        <Calendar onChange={chooseDate} {...calendarProps} />
      </SheetBody>
    </Sheet>
  );
}
