/** Unlike `text.length`, counts a surrogate pair once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
