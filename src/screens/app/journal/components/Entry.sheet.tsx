import { Sheet } from '@/components/overlays/Sheet';
import type { JournalEntry } from '@/domain/records';
import { useKnownTags } from '../hooks/useKnownTags';
import { EntryForm } from './EntryForm';

/** Null while the editor is closed. */
export type EditorTarget = JournalEntry | 'new' | null;

interface EntrySheetProps {
  target: EditorTarget;
  onClose: () => void;
}

export function EntrySheet({ target, onClose }: EntrySheetProps) {
  // Read before the sheet opens, so that it opens at its final height.
  const knownTags = useKnownTags();
  const entry = target === 'new' ? null : target;
  return (
    <Sheet
      isOpen={target !== null}
      onClose={onClose}
      title={entry ? 'Edit check-in' : 'How was your day?'}
    >
      <EntryForm entry={entry} knownTags={knownTags} onDone={onClose} />
    </Sheet>
  );
}
