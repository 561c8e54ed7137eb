import { createDemographicsSchema } from '@/domain/demographics-schema';

const parseBirthYear = (birthYear) =>
  createDemographicsSchema(2027).safeParse({ birthYear, sex: null });

test.each([
  ['1991', 1991],
  [' 1991\n', 1991],
  ['1 991', 1991],
  ['1,991', 1991],
  ['１９９１', 1991],
  ['1907', 1907],
  ['2027', 2027],
  ['', null],
  ['  ', null],
])('parses the birth year %j as %j', (text, expected) => {
  expect(parseBirthYear(text).data).toEqual({ birthYear: expected, sex: null });
});

test.each([
  ['91', 'four digits'],
  ['19911', 'four digits'],
  ['19.91', 'digits only'],
  ['-1991', 'digits only'],
  ['2e3', 'digits only'],
  ['12/05/1991', 'digits only'],
  ['1906', 'before 1907'],
  ['2028', 'in the future'],
])('rejects the birth year %j with "%s"', (text, expectedCause) => {
  expect(parseBirthYear(text).error.issues[0].message).toContain(expectedCause);
});
