import { View } from 'react-native';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Field } from '@/components/forms/Field';
import { FieldError } from '@/components/forms/FieldError';
import { TextField } from '@/components/forms/TextField';
import { TimePicker } from '@/components/forms/TimePicker';
import { useSettings } from '@/contexts/runtime-context';
import { DEFAULT_TARGETS, toTargetInput, type TargetInput } from '@/domain/plans/plan-target';
import { PLAN_METRICS, type PlanMetric } from '@/domain/records';
import { PLAN_METRIC_STYLES } from '../plan-text';

interface TargetFieldsProps {
  value: TargetInput;
  onChange: (value: TargetInput) => void;
  error?: string;
}

function TargetValueField({ value, onChange, error }: TargetFieldsProps) {
  const { clock } = useSettings();
  const getInputProps = (name: 'amount' | 'hours' | 'minutes') => ({
    inputMode: 'numeric' as const,
    selectTextOnFocus: true,
    value: value[name],
    onChange: (text: string) => onChange({ ...value, [name]: text }),
  });

  switch (value.metric) {
    case 'bedtime':
      return (
        <Field label="In bed by" help="A day’s bedtime is that evening’s, even after midnight.">
          <TimePicker
            label="In bed by"
            clock={clock}
            value={value.minuteOfDay}
            onChange={(minuteOfDay) => onChange({ ...value, minuteOfDay })}
          />
        </Field>
      );
    case 'sleepMin':
      return (
        <View className="gap-2">
          <View className="flex-row gap-3">
            <View className="flex-1">
              <TextField label="Hours" {...getInputProps('hours')} />
            </View>
            <View className="flex-1">
              <TextField label="Minutes" {...getInputProps('minutes')} />
            </View>
          </View>
          <FieldError message={error} />
        </View>
      );
    default:
      return (
        <TextField
          label={`${PLAN_METRIC_STYLES[value.metric].label} a day`}
          error={error}
          {...getInputProps('amount')}
        />
      );
  }
}

export function TargetFields({ value, onChange, error }: TargetFieldsProps) {
  function selectMetric(metric: PlanMetric) {
    if (metric !== value.metric)
      onChange(toTargetInput({ metric, target: DEFAULT_TARGETS[metric] }));
  }

  return (
    <>
      <Field label="Target">
        <View role="radiogroup" aria-label="Target" className="flex-row flex-wrap gap-x-2">
          {PLAN_METRICS.map((metric) => {
            const { label, icon } = PLAN_METRIC_STYLES[metric];
            return (
              <ChoiceChip
                key={metric}
                role="radio"
                label={label}
                icon={icon}
                isSelected={metric === value.metric}
                onPress={() => selectMetric(metric)}
              />
            );
          })}
        </View>
      </Field>
      <TargetValueField value={value} onChange={onChange} error={error} />
    </>
  );
}
