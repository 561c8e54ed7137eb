import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';

interface TotalCardProps {
  /** The last line of arithmetic, such as "26 + 19.5 + 27.9 = 73.4". */
  formula: string;
  /** What turns the result of `formula` into `value`, such as its rounding. */
  note?: string;
  value: string;
  unit?: string;
}

/** The end of a calculation. */
export function TotalCard({ formula, note, value, unit }: TotalCardProps) {
  const result = `Result: ${value} ${unit ?? ''}`.trim();
  return (
    <Card
      spokenLabel={`${[formula, note, result].filter(Boolean).join('. ')}.`}
      className="flex-row flex-wrap items-center gap-y-1"
    >
      <View className="max-w-full gap-0.5">
        <AppText>{formula}</AppText>
        {note ? (
          <AppText variant="caption" tone="muted">
            {note}
          </AppText>
        ) : null}
      </View>
      <Figure value={value} unit={unit} className="ml-auto" />
    </Card>
  );
}
