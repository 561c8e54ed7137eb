import type { LocalDate } from '../dates';
import { computeMean, isPresent } from '../statistics';
import { getTagKey, listKnownTags } from './tags';
import { computeWelchInterval, type Interval } from './welch-interval';

export const MIN_NIGHTS_PER_SIDE = 5;

const PATTERN_METRICS = ['sleepScore', 'stress', 'hrvMs', 'restingHr', 'readiness'] as const;
export type PatternMetric = (typeof PATTERN_METRICS)[number];

/** A journal entry, with the metrics of the night that ends on the date after `localDate`. */
export interface CheckInNight extends Record<PatternMetric, number | null> {
  localDate: LocalDate;
  tags: string[];
}

/** One value for the dates with a tag, and one for the dates that have a check-in without it. */
export interface Sides<Value> {
  tagged: Value;
  untagged: Value;
}

export interface Comparison {
  means: Sides<number>;
  /** Of `means.tagged - means.untagged`. Null when neither side varies. */
  interval: Interval | null;
  /** Of the tagged side. Null unless `interval` excludes zero. */
  direction: 'higher' | 'lower' | null;
}

export interface MetricPattern {
  metric: PatternMetric;
  nightCounts: Sides<number>;
  /** Null until both sides have `MIN_NIGHTS_PER_SIDE` values. */
  comparison: Comparison | null;
}

export interface TagPattern {
  tag: string;
  /** The nights that have a value for any metric. */
  nightCounts: Sides<number>;
  /** The check-in dates whose night has no value, including a night that is still to come. */
  unrecordedNightCount: number;
  metrics: MetricPattern[];
}

function mapSides<Value, Result>(sides: Sides<Value>, transform: (value: Value) => Result) {
  return { tagged: transform(sides.tagged), untagged: transform(sides.untagged) };
}

export function hasEnoughNights({ tagged, untagged }: Sides<number>): boolean {
  return Math.min(tagged, untagged) >= MIN_NIGHTS_PER_SIDE;
}

function listSpellings(checkIns: readonly CheckInNight[]): string[] {
  return [...new Set(checkIns.flatMap((checkIn) => checkIn.tags))];
}

/** Lists the tags that occur in `checkIns`, built-in tags first. */
export function listPatternTags(checkIns: readonly CheckInNight[]): string[] {
  const spellings = listSpellings(checkIns);
  const usedKeys = new Set(spellings.map(getTagKey));
  return listKnownTags(spellings).filter((tag) => usedKeys.has(getTagKey(tag)));
}

/** Returns one night per date. A date is tagged if any of its check-ins has `tag`. */
function partitionNights(checkIns: readonly CheckInNight[], tag: string): Sides<CheckInNight[]> {
  const tagKey = getTagKey(tag);
  const spellings = listSpellings(checkIns).filter((spelling) => getTagKey(spelling) === tagKey);
  const taggedDates = new Set(
    checkIns
      .filter(({ tags }) => spellings.some((spelling) => tags.includes(spelling)))
      .map(({ localDate }) => localDate),
  );
  const nights = [...new Map(checkIns.map((checkIn) => [checkIn.localDate, checkIn])).values()];
  return {
    tagged: nights.filter(({ localDate }) => taggedDates.has(localDate)),
    untagged: nights.filter(({ localDate }) => !taggedDates.has(localDate)),
  };
}

function getDirection({ low, high }: Interval): Comparison['direction'] {
  if (low > 0) return 'higher';
  return high < 0 ? 'lower' : null;
}

function compareMetric(nights: Sides<CheckInNight[]>, metric: PatternMetric): MetricPattern {
  const samples = mapSides(nights, (side) => side.map((night) => night[metric]).filter(isPresent));
  const nightCounts = mapSides(samples, (sample) => sample.length);
  if (!hasEnoughNights(nightCounts)) return { metric, nightCounts, comparison: null };

  const means = mapSides(samples, computeMean);
  const interval = computeWelchInterval(samples.tagged, samples.untagged);
  const direction = interval && getDirection(interval);
  return { metric, nightCounts, comparison: { means, interval, direction } };
}

function isRecorded(night: CheckInNight): boolean {
  return PATTERN_METRICS.some((metric) => night[metric] !== null);
}

export function computeTagPattern(checkIns: readonly CheckInNight[], tag: string): TagPattern {
  const nights = partitionNights(checkIns, tag);
  const nightCounts = mapSides(nights, (side) => side.filter(isRecorded).length);
  const dateCount = nights.tagged.length + nights.untagged.length;
  return {
    tag,
    nightCounts,
    unrecordedNightCount: dateCount - nightCounts.tagged - nightCounts.untagged,
    metrics: PATTERN_METRICS.map((metric) => compareMetric(nights, metric)),
  };
}
