import { AppText } from '@/components/AppText';
import { useRuntime } from '@/contexts/runtime-context';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { formatCount } from '@/lib/format-number';

/** The user cannot act on records that failed validation, so they get a footnote, not a notice. */
export function RejectedRecordsNote() {
  const serviceName = useRuntime().healthProvider.displayName;
  const recordCount = useSyncStatus().data?.rejectedRecordCount ?? 0;
  if (recordCount === 0) return null;

  return (
    <AppText variant="caption" tone="muted" className="px-4 text-center">
      {`${formatCount(recordCount, 'record')} from ${serviceName} couldn’t be read. Everything else is saved.`}
    </AppText>
  );
}
