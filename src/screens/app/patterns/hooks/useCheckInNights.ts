import { readCheckInNights } from '@/db/journal.repository';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export function useCheckInNights() {
  return useLiveQuery({
    key: ['checkInNights'],
    topics: ['journal', 'history'],
    read: readCheckInNights,
  });
}
