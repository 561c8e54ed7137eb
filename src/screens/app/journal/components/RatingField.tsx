import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { AppText } from '@/components/AppText';
import { Field } from '@/components/forms/Field';
import { RATINGS, type EntryFormValues } from '@/domain/journal/entry-schema';

const getOptionClasses = tv({
  base: 'min-h-12 flex-1 items-center justify-center rounded-2xl active:opacity-70',
  variants: { isSelected: { true: 'bg-accent', false: 'bg-default' } },
});

interface RatingFieldProps {
  name: 'mood' | 'energy';
  label: string;
  /** One word per rating, lowest first. */
  words: readonly string[];
}

export function RatingField({ name, label, words }: RatingFieldProps) {
  const { field, fieldState } = useController<EntryFormValues, typeof name>({ name });
  const hint = field.value
    ? words[field.value - 1]
    : `${words[0]} to ${words.at(-1)?.toLowerCase()}`;

  return (
    <Field label={label} counter={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {RATINGS.map((rating, index) => {
          const isSelected = rating === field.value;
          return (
            <Pressable
              key={rating}
              role="radio"
              aria-label={`${label} ${rating}, ${words[index]}`}
              aria-checked={isSelected}
              onPress={() => field.onChange(rating)}
              className={getOptionClasses({ isSelected })}
            >
              <AppText variant="label" tone={isSelected ? 'inverse' : 'default'}>
                {rating}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
