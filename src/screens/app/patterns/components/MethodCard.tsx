import Info from 'lucide-react-native/icons/info';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { CONFIDENCE_PERCENT } from '@/domain/journal/welch-interval';

const TITLE = 'How to read this';

const PARAGRAPHS = [
  'Nights after days with the tag are compared with nights after your other check-ins. Days without a check-in are left out.',
  `Each difference comes with a ${CONFIDENCE_PERCENT}% range, which shows how far chance could have moved it. It counts as clear only when the whole range is on one side of zero.`,
  'A pattern shows what goes together, not why. Those days may differ in other ways too.',
];

export function MethodCard() {
  return (
    <Card spokenLabel={`${TITLE}: ${PARAGRAPHS.join(' ')}`}>
      <CardHeader icon={Info} color="muted" title={TITLE} />
      {PARAGRAPHS.map((paragraph) => (
        <AppText key={paragraph} variant="caption" tone="muted">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}
