import { addDays, getWeekday, type LocalDate } from '@/domain/dates';
import { RATINGS } from '@/domain/journal/entry-schema';
import type { JournalEntry } from '@/domain/records';
import { formatLongDate, WEEKDAY_NAMES } from '@/lib/format-date';
import { getTagOption } from '@/lib/tag-options';

const NOTE_EXCERPT_LENGTH = 140;

/** "Today", "Yesterday" or "Tuesday 5 January" */
export function formatEntryDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return date === addDays(today, -1) ? 'Yesterday' : formatLongDate(date, today);
}

/** Names the night that Patterns pairs with a check-in on `date`. */
export function describeNight(date: LocalDate): string {
  const evening = WEEKDAY_NAMES[getWeekday(date)];
  const morning = WEEKDAY_NAMES[getWeekday(addDays(date, 1))];
  return `Goes with ${evening} night’s sleep, into ${morning}.`;
}

function truncateNote(note: string): string {
  const excerpt = Array.from(note).slice(0, NOTE_EXCERPT_LENGTH).join('');
  return excerpt === note ? note : `${excerpt.trimEnd()}…`;
}

/** Restates an entry for screen readers and for the delete confirmation. */
export function describeEntry(entry: JournalEntry, today: LocalDate): string {
  const ratings = `mood ${entry.mood} of ${RATINGS.length}, energy ${entry.energy} of ${RATINGS.length}`;
  const tagLabels = entry.tags.map((tag) => getTagOption(tag).label);
  const note = entry.note.trim();

  const sentences = [`${formatEntryDate(entry.localDate, today)}: ${ratings}.`];
  if (tagLabels.length > 0) sentences.push(`${tagLabels.join(', ')}.`);
  if (note) sentences.push(`“${truncateNote(note)}”`);
  return sentences.join(' ');
}
