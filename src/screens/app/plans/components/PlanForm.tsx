import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { Field } from '@/components/forms/Field';
import { FieldError } from '@/components/forms/FieldError';
import { SampleEditNote } from '@/components/forms/SampleEditNote';
import { TextField } from '@/components/forms/TextField';
import { ListGroup } from '@/components/ListGroup';
import { SheetBody } from '@/components/overlays/SheetBody';
import { SwitchRow } from '@/components/ToggleRows';
import { deletePlan } from '@/db/plans.repository';
import { usePlanForm, type PlanFormOptions } from '../hooks/usePlanForm';
import { TargetFields } from './TargetFields';
import { WeekdayPicker } from './WeekdayPicker';

export function PlanForm({ plan, onDone }: PlanFormOptions) {
  const { form, savePlan, isSaving, hasSaveFailed } = usePlanForm({ plan, onDone });
  const { control, formState } = form;
  const { errors } = formState;

  const footer = (
    <>
      {hasSaveFailed && (
        <FieldError message="This plan couldn’t be saved. It’s still here, so try again." />
      )}
      <AppButton label="Save plan" isBusy={isSaving} onPress={savePlan} />
    </>
  );

  return (
    <SheetBody hasUnsavedChanges={formState.isDirty} footer={footer}>
      <SampleEditNote />
      <Controller
        control={control}
        name="title"
        render={({ field }) => (
          <TextField
            label="Title"
            placeholder="Weekday walks"
            returnKeyType="done"
            error={errors.title?.message}
            {...field}
          />
        )}
      />
      <Controller
        control={control}
        name="goal"
        render={({ field }) => (
          <TargetFields
            value={field.value}
            onChange={field.onChange}
            error={errors.goal?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="days"
        render={({ field }) => (
          <Field label="Days" error={errors.days?.message}>
            <WeekdayPicker value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      {plan && (
        <>
          <View className="-mx-4">
            <ListGroup>
              <Controller
                control={control}
                name="active"
                render={({ field }) => (
                  <SwitchRow
                    title="Pause this plan"
                    description="It stays in your list, but isn’t tracked."
                    value={!field.value}
                    onChange={(isPaused) => field.onChange(!isPaused)}
                  />
                )}
              />
            </ListGroup>
          </View>
          <DeleteButton
            recordName="Plan"
            description={`“${plan.title}” will be deleted. Your history stays.`}
            deleteRecord={(transaction) => deletePlan(transaction, plan.id)}
            onDeleted={onDone}
          />
        </>
      )}
    </SheetBody>
  );
}
