import { addDays, getTrailingRange, listDates, type LocalDate } from '@/domain/dates';
import type { JournalEntry } from '@/domain/records';
import { getInstantAtHour } from './band-records';
import type { DayScenario } from './day-scenario';
import type { GeneratedHistory } from './generated-history';
import { createRandom } from './random';

const JOURNAL_DAY_COUNT = 90;

/** These tags have no effect on the generated nights. */
const UNRELATED_TAGS = [
  { tag: 'caffeine late', probability: 0.18 },
  { tag: 'Reading', probability: 0.2 },
];

/** Too few dates for a comparison, so that Patterns also shows that state. */
const TRAVEL_DAYS_AGO = [16, 19, 47];

const NOTES = {
  alcohol: [
    'Dinner with friends.',
    'Two glasses of wine with a late meal.',
    'Birthday drinks after work.',
  ],
  tired: ['Slow start, better after lunch.', 'Kept waking up last night.', 'Took it easy today.'],
  run: [
    'Long day, but the run helped.',
    'Legs felt light on the run.',
    'Tried a new route by the river.',
  ],
  ordinary: ['A quiet day.', 'Busy morning, calm evening.', 'Cooked something new.', '', ''],
};

function isTired(day: DayScenario): boolean {
  return day.isAfterAlcohol || day.isBadNight;
}

function listNotes(day: DayScenario, nextDay: DayScenario): string[] {
  if (nextDay.isAfterAlcohol) return NOTES.alcohol;
  if (isTired(day)) return NOTES.tired;
  return day.workouts.some(({ type }) => type === 'running') ? NOTES.run : NOTES.ordinary;
}

/** Generates check-ins up to yesterday. A date's tags describe the night that ends on the next. */
export function generateJournal(
  history: GeneratedHistory,
  today: LocalDate,
  offsetMin: number,
): JournalEntry[] {
  const travelDates = TRAVEL_DAYS_AGO.map((dayCount) => addDays(today, -dayCount));
  const pastDates = listDates(getTrailingRange(today, JOURNAL_DAY_COUNT)).slice(0, -1);

  return pastDates.flatMap((date) => {
    const random = createRandom(date, 'journal');
    const day = history.getScenario(date);
    const nextDay = history.getScenario(addDays(date, 1));
    const tags = UNRELATED_TAGS.filter(({ probability }) => random.drawBoolean(probability)).map(
      ({ tag }) => tag,
    );
    if (nextDay.isAfterAlcohol) tags.unshift('alcohol');
    if (travelDates.includes(date)) tags.push('travel');
    if (tags.length === 0 && random.drawBoolean(0.35)) return [];

    const createdAt = getInstantAtHour({ date, offsetMin }, random.drawNumber(21, 22));
    return {
      id: `sample-entry-${date}`,
      localDate: date,
      mood: isTired(day) ? random.drawInteger(2, 4) : random.drawInteger(3, 5),
      energy: isTired(day) ? random.drawInteger(1, 3) : random.drawInteger(3, 5),
      tags,
      note: random.drawItem(listNotes(day, nextDay)) ?? '',
      createdAt,
      updatedAt: createdAt,
    };
  });
}
