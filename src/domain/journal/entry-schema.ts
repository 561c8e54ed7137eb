import * as z from 'zod/mini';
import { countCodePoints, storedTextSchema } from '../text';

export const RATINGS = [1, 2, 3, 4, 5] as const;

/** Both limits count code points. */
export const MAX_TAG_LENGTH = 30;
export const MAX_NOTE_LENGTH = 1000;

function defineRating(error: string) {
  return z.int(error).check(z.gte(1, error), z.lte(RATINGS.length, error));
}

function limitLength(maxLength: number, error: string) {
  return z.refine<string>((text) => countCodePoints(text) <= maxLength, error);
}

/** The text of the new-tag input, which may be blank. */
export const tagInputSchema = storedTextSchema.check(
  z.trim(),
  limitLength(MAX_TAG_LENGTH, 'A tag can have at most 30 characters.'),
);

const tagSchema = tagInputSchema.check(z.minLength(1, 'A tag needs a name.'));

/** The rules of the user-editable fields of a `JournalEntry`, for the editor and for restore. */
export const entryFieldsSchema = z.object({
  localDate: z.iso.date('The date must be a calendar day.'),
  mood: defineRating('Choose your mood, from 1 to 5.'),
  energy: defineRating('Choose your energy, from 1 to 5.'),
  tags: z.array(tagSchema),
  note: storedTextSchema.check(
    limitLength(MAX_NOTE_LENGTH, 'The note can have at most 1,000 characters.'),
  ),
});

/** `newTag` is a tag that was typed but not yet added. Saving adds it. */
export const entryFormSchema = z.extend(entryFieldsSchema, { newTag: tagInputSchema });

export type EntryFormValues = z.infer<typeof entryFormSchema>;
