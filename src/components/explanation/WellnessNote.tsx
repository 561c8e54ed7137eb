import { AppText } from '@/components/AppText';

/** Ends every explanation. */
export function WellnessNote() {
  return (
    <AppText variant="caption" tone="muted" className="px-4 text-center">
      A wellness estimate from your own history. Not&nbsp;a&nbsp;diagnosis.
    </AppText>
  );
}
