import { useScrollToTop } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { cn } from 'tailwind-variants';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { SectionLabel } from '@/components/SectionLabel';
import { useToday } from '@/contexts/TimeProvider';
import type { JournalEntry } from '@/domain/records';
import { PAGE_COLUMN_CLASSES } from '@/layouts/Page.layout';
import { formatMonthYear } from '@/lib/format-date';
import { useJournalEntries } from '../hooks/useJournalEntries';
import { EntryCard } from './EntryCard';
import { PatternsLink } from './PatternsLink';

/** In screen heights. */
const RENDER_WINDOW_SIZE = 9;
const PREFETCH_DISTANCE = 4;

const getMonthKey = (entry?: JournalEntry) => entry?.localDate.slice(0, 'YYYY-MM'.length);

interface EntryListProps {
  onAdd: () => void;
  onEdit: (entry: JournalEntry) => void;
}

export function EntryList({ onAdd, onEdit }: EntryListProps) {
  const today = useToday();
  const query = useJournalEntries();
  const listRef = useRef<FlatList<JournalEntry>>(null);
  useScrollToTop(listRef);

  function loadNextPage() {
    // Canceling the refetch that follows a write would leave the loaded pages outdated.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderEntry({ item, index }: ListRenderItemInfo<JournalEntry>) {
    const startsMonth = getMonthKey(item) !== getMonthKey(query.data?.[index - 1]);
    return (
      <View className="gap-3 pt-3">
        {startsMonth && <SectionLabel>{formatMonthYear(item.localDate)}</SectionLabel>}
        <EntryCard entry={item} today={today} onPress={onEdit} />
      </View>
    );
  }

  const footer = (
    <QueryView query={query}>
      {(entries) =>
        entries.length === 0 && (
          <EmptyState
            icon={NotebookPen}
            title="No check-ins yet"
            message="Note your mood, your energy and what shaped the day. Over time, you’ll see what goes with your nights."
            action={{ label: 'Add a check-in', icon: Plus, onPress: onAdd }}
          />
        )
      }
    </QueryView>
  );

  return (
    <FlatList
      ref={listRef}
      data={query.data}
      renderItem={renderEntry}
      ListHeaderComponent={PatternsLink}
      ListFooterComponent={footer}
      ListFooterComponentClassName="grow pt-3"
      windowSize={RENDER_WINDOW_SIZE}
      onEndReached={loadNextPage}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      showsVerticalScrollIndicator={false}
      // FlatList leaves `gap` out of its offset estimates, so the rows carry their own spacing.
      contentContainerClassName={cn(PAGE_COLUMN_CLASSES, 'gap-0')}
    />
  );
}
