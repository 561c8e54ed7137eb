import { useForm } from 'react-hook-form';
import { savePlans } from '@/db/plans.repository';
import {
  planFormSchema,
  type ParsedPlanForm,
  type PlanFormValues,
} from '@/domain/plans/plan-schema';
import { DEFAULT_TARGETS, toTargetInput } from '@/domain/plans/plan-target';
import type { Plan } from '@/domain/records';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { createFormResolver } from '@/lib/form-resolver';

const NEW_PLAN = {
  title: '',
  metric: 'steps',
  target: DEFAULT_TARGETS.steps,
  days: [0, 1, 2, 3, 4, 5, 6],
  active: true,
} satisfies Partial<Plan>;

export interface PlanFormOptions {
  /** Null for a new plan. */
  plan: Plan | null;
  onDone: () => void;
}

export function usePlanForm({ plan, onDone }: PlanFormOptions) {
  const { title, days, active, metric, target } = plan ?? NEW_PLAN;
  const form = useForm<PlanFormValues, unknown, ParsedPlanForm>({
    resolver: createFormResolver(planFormSchema),
    defaultValues: { title, days, active, goal: toTargetInput({ metric, target }) },
  });
  const { saveRecord, ...saveState } = useSaveRecord({
    record: plan,
    recordName: 'Plan',
    writeRecords: savePlans,
    onSaved: onDone,
  });

  return {
    form,
    savePlan: form.handleSubmit(({ goal, ...fields }) => saveRecord({ ...fields, ...goal })),
    ...saveState,
  };
}
