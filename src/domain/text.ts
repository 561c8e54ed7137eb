import * as z from 'zod/mini';

/** Text for the database. Removes U+0000, at which expo-sqlite truncates a string. */
export const storedTextSchema = z.string().check(z.overwrite((text) => text.replaceAll('\0', '')));

/** Unlike `text.length`, counts a surrogate pair once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
