type BreakdownRow = readonly [category: string | undefined, minutes: number | undefined];

interface Categories<Counted extends string> {
  counted: readonly Counted[];
  ignored: readonly string[];
}

interface Breakdown<Counted extends string> {
  minutes: Record<Counted, number>;
  totalMinutes: number;
  /** True when a counted category has no row while an unknown category holds minutes. */
  isAmbiguous: boolean;
}

/**
 * Reads minutes per enum value (sleep stage, activity level, heart-rate zone). The service omits
 * zeros and can repeat a row, so an absent row is 0 and a repeated row counts once.
 */
export function parseBreakdown<Counted extends string>(
  rows: readonly BreakdownRow[],
  { counted, ignored }: Categories<Counted>,
): Breakdown<Counted> {
  const minutesByCategory = new Map(rows);
  const knownCategories = new Set<string | undefined>([...counted, ...ignored]);
  const hasUnknownRow = rows.some(
    ([category, minutes]) => minutes && !knownCategories.has(category),
  );
  const entries = counted.map(
    (category) => [category, minutesByCategory.get(category) ?? 0] as const,
  );
  return {
    minutes: Object.fromEntries(entries) as Record<Counted, number>,
    totalMinutes: entries.reduce((total, [, minutes]) => total + minutes, 0),
    isAmbiguous: hasUnknownRow && counted.some((category) => !minutesByCategory.has(category)),
  };
}
