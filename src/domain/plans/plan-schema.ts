import * as z from 'zod/mini';
import { MINUTES_PER_DAY } from '../dates';
import { PLAN_METRICS, type Plan } from '../records';
import { countCodePoints, storedTextSchema } from '../text';
import { parseTarget } from './plan-target';

const MAX_TITLE_LENGTH = 60;

const commonShape = {
  title: storedTextSchema.check(
    z.trim(),
    z.minLength(1, 'The plan needs a title.'),
    z.refine(
      (title) => countCodePoints(title) <= MAX_TITLE_LENGTH,
      `The title can have at most ${MAX_TITLE_LENGTH} characters.`,
    ),
  ),
  days: z
    .array(z.int().check(z.gte(0), z.lte(6)))
    .check(z.minLength(1, 'Choose at least one day.')),
  active: z.boolean(),
};

/** The user-editable fields of a stored `Plan`. Also check them with `hasValidTarget`. */
export const planFieldsShape = { ...commonShape, metric: z.enum(PLAN_METRICS), target: z.number() };

export function hasValidTarget({ metric, target }: Pick<Plan, 'metric' | 'target'>): boolean {
  return metric === 'bedtime' ? target >= 0 && target < MINUTES_PER_DAY : target > 0;
}

const targetInputSchema = z.object({
  metric: z.enum(PLAN_METRICS),
  amount: z.string(),
  hours: z.string(),
  minutes: z.string(),
  minuteOfDay: z.int(),
});

/** Parses the editor's values. */
export const planFormSchema = z.object({
  ...commonShape,
  goal: z.pipe(
    targetInputSchema,
    z.transform((input: z.infer<typeof targetInputSchema>, context) => {
      const parsed = parseTarget(input);
      if ('error' in parsed) {
        context.issues.push({ code: 'custom', message: parsed.error, input });
        return z.NEVER;
      }
      return { metric: input.metric, target: parsed.target };
    }),
  ),
});

export type PlanFormValues = z.input<typeof planFormSchema>;
export type ParsedPlanForm = z.output<typeof planFormSchema>;
