import { useDataset } from '@/contexts/runtime-context';
import { AppText } from '../AppText';

/** Leads an editor in sample mode. */
export function SampleEditNote() {
  if (!useDataset().isSample) return null;
  return (
    <AppText variant="caption" tone="muted" className="-mt-2">
      Edits to sample data are temporary.
    </AppText>
  );
}
