import * as z from 'zod/mini';
import { createFormResolver } from '@/lib/form-resolver';

const nameSchema = z.string().check(z.trim(), z.minLength(1, 'Empty'), z.regex(/\w/, 'No letter'));
const resolver = createFormResolver(z.object({ goal: z.object({ name: nameSchema }) }));

const resolveName = (name) =>
  resolver({ goal: { name } }, undefined, { fields: {}, shouldUseNativeValidation: false });

test('returns the parsed values of a valid form', async () => {
  expect(await resolveName(' Walks ')).toEqual({ values: { goal: { name: 'Walks' } }, errors: {} });
});

test('reports the first issue of a field at its path', async () => {
  expect((await resolveName(' ')).errors).toEqual({
    goal: { name: { type: 'too_small', message: 'Empty' } },
  });
});
