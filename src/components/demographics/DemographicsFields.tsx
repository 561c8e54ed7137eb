import { useController } from 'react-hook-form';
import { SEXES } from '@/domain/records';
import { AGE_FORMULA } from '@/domain/scores/age-score';
import { SEX_LABELS } from '@/lib/format-demographics';
import { Field } from '../forms/Field';
import { FieldError } from '../forms/FieldError';
import { TextField } from '../forms/TextField';
import { SegmentedControl } from '../SegmentedControl';
import type { DemographicsForm } from './useDemographicsForm';

const SEX_OPTIONS = [
  ...SEXES.map((value) => ({ value, label: SEX_LABELS[value] })),
  { value: 'unset', label: 'Not set' } as const,
];

export function DemographicsFields({ form }: { form: DemographicsForm }) {
  const { control, hasSaveFailed } = form;
  const birthYear = useController({ control, name: 'birthYear' });
  const sex = useController({ control, name: 'sex' });

  return (
    <>
      <TextField
        label="Birth year"
        help={`Needed for fitness age, which is shown from age ${AGE_FORMULA.minAge}.`}
        error={birthYear.fieldState.error?.message}
        placeholder="YYYY"
        inputMode="numeric"
        enterKeyHint="done"
        {...birthYear.field}
      />
      <Field
        label="Sex"
        help="Chooses the norms you’re compared with. If not set, both are averaged."
      >
        <SegmentedControl
          label="Sex"
          options={SEX_OPTIONS}
          value={sex.field.value ?? 'unset'}
          onChange={(value) => sex.field.onChange(value === 'unset' ? null : value)}
        />
      </Field>
      {hasSaveFailed && <FieldError message="This couldn’t be saved. Please try again." />}
    </>
  );
}
