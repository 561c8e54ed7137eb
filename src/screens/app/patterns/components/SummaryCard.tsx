import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { hasEnoughNights, type TagPattern } from '@/domain/journal/patterns';
import { getTagOption } from '@/lib/tag-options';
import { describeBasis, describeFinding, describeNightCounts } from '../pattern-text';
import { NightProgress } from './NightProgress';

export function SummaryCard({ pattern }: { pattern: TagPattern }) {
  const { tag, nightCounts } = pattern;
  const finding = describeFinding(pattern);
  const basis = describeBasis(pattern);
  const showsProgress = !hasEnoughNights(nightCounts);
  const spokenProgress = showsProgress ? `: ${describeNightCounts(nightCounts)}` : '';

  return (
    <Card spokenLabel={`${finding}${spokenProgress}. ${basis}`}>
      <IconBadge icon={getTagOption(tag).icon} size={44} />
      <AppText variant="title">{finding}</AppText>
      <AppText variant="caption" tone="muted" className="-mt-1">
        {basis}
      </AppText>
      {showsProgress && <NightProgress nightCounts={nightCounts} color="link" />}
    </Card>
  );
}
