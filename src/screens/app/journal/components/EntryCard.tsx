import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import type { LocalDate } from '@/domain/dates';
import { RATINGS } from '@/domain/journal/entry-schema';
import type { JournalEntry } from '@/domain/records';
import { memoizeByValue } from '@/lib/memoize-component';
import { getTagOption } from '@/lib/tag-options';
import { describeEntry, formatEntryDate } from '../entry-text';

const NOTE_LINE_COUNT = 4;

interface EntryCardProps {
  entry: JournalEntry;
  today: LocalDate;
  onPress: (entry: JournalEntry) => void;
}

export const EntryCard = memoizeByValue(function EntryCard({
  entry,
  today,
  onPress,
}: EntryCardProps) {
  const note = entry.note.trim();
  return (
    <Card spokenLabel={describeEntry(entry, today)} onPress={() => onPress(entry)}>
      <View className="flex-row items-center gap-2">
        <AppText variant="label" className="flex-1">
          {formatEntryDate(entry.localDate, today)}
        </AppText>
        <Icon icon={ChevronRight} color="muted" />
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1 xs:gap-x-8">
        <RatingDots label="Mood" value={entry.mood} fillClassName="bg-link" />
        <RatingDots label="Energy" value={entry.energy} fillClassName="bg-strain" />
      </View>
      {entry.tags.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {entry.tags.map(getTagOption).map(({ value, label, icon }) => (
            <Pill key={value} label={label} icon={icon} />
          ))}
        </View>
      )}
      {note ? (
        <AppText tone="muted" numberOfLines={NOTE_LINE_COUNT}>
          {note}
        </AppText>
      ) : null}
    </Card>
  );
});

interface RatingDotsProps {
  label: string;
  value: number;
  fillClassName: string;
}

function RatingDots({ label, value, fillClassName }: RatingDotsProps) {
  return (
    <View className="flex-row items-center gap-0.75 xs:gap-1">
      <AppText variant="caption" tone="muted" className="mr-1 xs:text-base">
        {label}
      </AppText>
      {RATINGS.map((rating) => (
        <View
          key={rating}
          className={cn('size-2.5 rounded-full', rating <= value ? fillClassName : 'bg-separator')}
        />
      ))}
    </View>
  );
}
