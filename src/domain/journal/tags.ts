import { BUILT_IN_TAGS } from '../records';

/** Two tags with the same key are one tag: case, spacing and Unicode composition are ignored. */
export function getTagKey(tag: string): string {
  // Upper case comes first, so that "ß" matches "SS".
  return tag.trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase().normalize();
}

/** Keeps the first spelling of each tag. */
export function deduplicateTags(tags: readonly string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of tags) {
    const key = getTagKey(tag);
    if (!tagsByKey.has(key)) tagsByKey.set(key, tag);
  }
  return [...tagsByKey.values()];
}

/** Returns the built-in tags, followed by the custom ones among `usedTags`. */
export function listKnownTags(usedTags: readonly string[]): string[] {
  return deduplicateTags([...BUILT_IN_TAGS, ...usedTags]);
}

/** Returns `tags` without duplicates, each in its spelling from `knownTags` if it has one. */
export function resolveTags(tags: readonly string[], knownTags: readonly string[]): string[] {
  const knownTagsByKey = new Map(knownTags.map((tag) => [getTagKey(tag), tag]));
  return deduplicateTags(tags).map((tag) => knownTagsByKey.get(getTagKey(tag)) ?? tag);
}

/** Returns `tags` with the tag typed as `text`. A blank `text` adds nothing. */
export function addTag(
  tags: readonly string[],
  text: string,
  knownTags: readonly string[],
): string[] {
  const newTag = text.trim();
  return resolveTags(newTag ? [...tags, newTag] : tags, knownTags);
}
