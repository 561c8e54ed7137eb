import * as z from 'zod/mini';
import { SEXES } from './records';
import { normalizeTypedInteger } from './typed-integer';

const MAX_AGE_YEARS = 120;

/** Parses the form's values into `Demographics`. A blank birth year becomes null. */
export function createDemographicsSchema(currentYear: number) {
  const minYear = currentYear - MAX_AGE_YEARS;
  const yearText = z
    .string()
    .check(
      z.overwrite(normalizeTypedInteger),
      z.regex(/^\d*$/, 'Birth year takes digits only, such as 1991.'),
      z.regex(/^(.{4})?$/, 'Birth year needs four digits, such as 1991.'),
    );
  const parseYear = z.transform((text: string) => (text === '' ? null : Number(text)));
  const year = z
    .int()
    .check(
      z.gte(minYear, `Birth year can’t be before ${minYear}.`),
      z.lte(currentYear, 'Birth year can’t be in the future.'),
    );

  return z.object({
    birthYear: z.pipe(z.pipe(yearText, parseYear), z.nullable(year)),
    sex: z.nullable(z.enum(SEXES)),
  });
}

export type DemographicsFormValues = z.input<ReturnType<typeof createDemographicsSchema>>;
