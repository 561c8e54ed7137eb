import { planFormSchema } from '@/domain/plans/plan-schema';
import { DEFAULT_TARGETS, parseTarget, toTargetInput } from '@/domain/plans/plan-target';
import { PLAN_METRICS } from '@/domain/records';

const createInput = (metric, overrides) => ({
  ...toTargetInput({ metric, target: DEFAULT_TARGETS[metric] }),
  ...overrides,
});

function listErrors(overrides) {
  const values = {
    title: 'Walks',
    days: [1],
    active: true,
    goal: createInput('steps'),
    ...overrides,
  };
  return planFormSchema.safeParse(values).error?.issues.map((issue) => issue.message) ?? [];
}

describe('parseTarget', () => {
  test.each([
    '10000',
    '10,000',
    '10.000',
    '10 000',
    '10\u202f000',
    '10’000',
    ' 10000 ',
    '１００００',
    '١٠٠٠٠',
  ])('reads %j as 10,000', (amount) => {
    expect(parseTarget(createInput('steps', { amount }))).toEqual({ target: 10_000 });
  });

  test.each([
    ['', 'The target must be greater than 0.'],
    ['0', 'The target must be greater than 0.'],
    ['-5', 'The target must be greater than 0.'],
    ['10,5', 'The target takes whole numbers only.'],
    ['10k', 'The target takes whole numbers only.'],
    ['1e4', 'The target takes whole numbers only.'],
    ['200,001', 'The target can be at most 200,000 steps.'],
  ])('rejects %j with its cause', (amount, error) => {
    expect(parseTarget(createInput('steps', { amount }))).toEqual({ error });
  });

  test('reads blank minutes of a sleep target as zero', () => {
    expect(parseTarget(createInput('sleepMin', { hours: '8', minutes: '' }))).toEqual({
      target: 480,
    });
  });

  test('rejects 60 or more minutes in a sleep target', () => {
    expect(parseTarget(createInput('sleepMin', { minutes: '75' }))).toEqual({
      error: 'Minutes must be from 0 to 59.',
    });
  });

  test('stores a midnight bedtime as 720 minutes after noon', () => {
    expect(parseTarget(createInput('bedtime', { minuteOfDay: 0 }))).toEqual({ target: 720 });
  });

  test.each(PLAN_METRICS)('returns an unedited %s target unchanged', (metric) => {
    expect(parseTarget(createInput(metric))).toEqual({ target: DEFAULT_TARGETS[metric] });
  });
});

describe('planFormSchema', () => {
  test('counts the title in code points', () => {
    expect(listErrors({ title: '🏃'.repeat(60) })).toEqual([]);
  });

  test('removes U+0000 from the title and keeps the text after it', () => {
    const values = { title: 'Long\0 walks', days: [1], active: true, goal: createInput('steps') };
    expect(planFormSchema.parse(values).title).toBe('Long walks');
  });

  test('reports every invalid field at once', () => {
    expect(
      listErrors({ title: ' ', days: [], goal: createInput('steps', { amount: '0' }) }),
    ).toEqual([
      'The plan needs a title.',
      'Choose at least one day.',
      'The target must be greater than 0.',
    ]);
  });
});
