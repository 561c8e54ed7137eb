import { entryFieldsSchema } from '@/domain/journal/entry-schema';
import { addTag, listKnownTags } from '@/domain/journal/tags';
import { buildJournalEntry } from '@test/support/records';

function listInvalidFields(overrides) {
  const result = entryFieldsSchema.safeParse(buildJournalEntry('2027-01-07', overrides));
  return result.error?.issues.map(({ path }) => path[0]) ?? [];
}

describe('entryFieldsSchema', () => {
  test('counts lengths in code points', () => {
    expect(listInvalidFields({ note: '😴'.repeat(1000), tags: ['😴'.repeat(30)] })).toEqual([]);
  });

  test('removes U+0000 and keeps the text after it', () => {
    const entry = buildJournalEntry('2027-01-07', { note: 'Slept\0 well', tags: ['\0 sau\0na'] });
    expect(entryFieldsSchema.parse(entry)).toMatchObject({ note: 'Slept well', tags: ['sauna'] });
  });

  test.each([
    ['localDate', '2027-02-30'],
    ['mood', 0],
    ['mood', 2.5],
    ['energy', 6],
    ['tags', ['  ']],
    ['tags', ['x'.repeat(31)]],
  ])('rejects %s %j', (field, value) => {
    expect(listInvalidFields({ [field]: value })).toEqual([field]);
  });
});

describe('addTag', () => {
  const knownTags = listKnownTags(['Café', 'Fußball']);

  test.each([
    ['  Late Meal ', 'Late Meal'],
    ['Caffeine  LATE', 'caffeine late'],
    ['cafe\u0301', 'Café'],
    ['FUSSBALL', 'Fußball'],
  ])('stores %j as %j', (text, expectedTag) => {
    expect(addTag([], text, knownTags)).toEqual([expectedTag]);
  });

  test.each(['', '  ', 'TRAVEL'])('adds nothing to a travel entry for %j', (text) => {
    expect(addTag(['travel'], text, knownTags)).toEqual(['travel']);
  });
});
