import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useRuntime } from '@/contexts/runtime-context';
import { useToday } from '@/contexts/TimeProvider';
import { getYear } from '@/domain/dates';
import {
  createDemographicsSchema,
  type DemographicsFormValues,
} from '@/domain/demographics-schema';
import type { Demographics } from '@/domain/records';
import { useUserProfile } from '@/hooks/useUserProfile';
import { createFormResolver } from '@/lib/form-resolver';

export type DemographicsForm = ReturnType<typeof useDemographicsForm>;

/** Edits the user's own birth year and sex. Pass the result to `DemographicsFields`. */
export function useDemographicsForm(onSaved: () => void) {
  const { saveDemographics } = useRuntime();
  const profile = useUserProfile().data;
  const currentYear = getYear(useToday());

  const form = useForm<DemographicsFormValues, unknown, Demographics>({
    resolver: createFormResolver(createDemographicsSchema(currentYear)),
    values: { birthYear: String(profile?.birthYear ?? ''), sex: profile?.sex ?? null },
  });
  const { isDirty } = form.formState;
  const { mutate, isPending, isError } = useMutation({ mutationFn: saveDemographics });

  // Saving rescores the whole history, so unchanged values are not saved.
  const submitForm = form.handleSubmit((demographics) =>
    isDirty ? mutate(demographics, { onSuccess: onSaved }) : onSaved(),
  );
  return {
    control: form.control,
    isDirty,
    submitForm,
    isSaving: isPending,
    hasSaveFailed: isError,
  };
}
