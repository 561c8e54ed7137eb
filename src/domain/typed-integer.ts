const ARABIC_DIGITS_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Digit groups of any locale: 10,000 or 10.000 or 10'000 or 1,00,000. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}(?:[.,'’٬]\d{2,3})*[.,'’٬]\d{3}$/;

/** Converts a typed whole number to ASCII digits. Any other text keeps its other characters. */
export function normalizeTypedInteger(text: string): string {
  const compact = text
    .normalize('NFKC')
    .replace(ARABIC_DIGITS_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\s/g, '');
  return GROUPED_PATTERN.test(compact) ? compact.replace(/\D/g, '') : compact;
}
