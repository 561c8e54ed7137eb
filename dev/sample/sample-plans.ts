import type { Instant } from '@/domain/dates';
import type { Plan } from '@/domain/records';

const PLANS: Pick<Plan, 'title' | 'metric' | 'target' | 'days'>[] = [
  { title: 'Weekday walks', metric: 'steps', target: 10_000, days: [1, 2, 3, 4, 5] },
  // 23:15, in minutes after noon.
  { title: 'Earlier nights', metric: 'bedtime', target: 675, days: [0, 1, 2, 3, 4, 5, 6] },
  { title: 'Keep moving', metric: 'workouts', target: 1, days: [1, 3, 6] },
];

export function createSamplePlans(firstCreatedAt: Instant): Plan[] {
  return PLANS.map((plan, index) => {
    const createdAt = firstCreatedAt + index;
    return { ...plan, id: `sample-plan-${index}`, active: true, createdAt, updatedAt: createdAt };
  });
}
