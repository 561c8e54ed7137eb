import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type ReactNode, type RefAttributes } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { tv } from 'tailwind-variants';
import { usePalette } from '@/theme/PaletteProvider';
import { SheetContext } from '../overlays/sheet-context';
import { Field, type FieldProps } from './Field';

type InputProps = TextInputProps & RefAttributes<TextInput>;

// A sheet avoids the keyboard only for its own input, which calls a focus API that only phones have.
const SheetInput =
  Platform.OS === 'web' ? TextInput : (BottomSheetTextInput as ComponentType<InputProps>);

const getInputClasses = tv({
  base: 'min-h-13 rounded-2xl border-2 bg-default px-3.5 py-3 font-normal text-[1rem] text-foreground outline-0',
  variants: {
    hasTrailing: { true: 'pr-12' },
    multiline: { true: 'max-h-48 min-h-28' },
    isInvalid: { true: 'border-danger', false: 'border-transparent focus:border-link' },
  },
});

interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'onChange' | 'onChangeText' | 'className'> {
  value: string;
  onChange: (text: string) => void;
  /** One `IconButton`, shown at the end of the input. */
  trailing?: ReactNode;
}

/**
 * @example
 * <Controller
 *   control={control}
 *   name="title"
 *   render={({ field, fieldState }) => (
 *     <TextField label="Title" error={fieldState.error?.message} {...field} />
 *   )}
 * />
 */
export function TextField({
  label,
  help,
  error,
  counter,
  onChange,
  multiline,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const Input = useContext(SheetContext) ? SheetInput : TextInput;

  return (
    <Field label={label} help={help} error={error} counter={counter}>
      <View className="justify-center">
        <Input
          aria-label={label}
          accessibilityHint={error ?? help}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.muted}
          cursorColor={palette.link}
          onChangeText={onChange}
          className={getInputClasses({
            multiline,
            hasTrailing: Boolean(trailing),
            isInvalid: Boolean(error),
          })}
          {...inputProps}
        />
        {trailing ? <View className="absolute right-1">{trailing}</View> : null}
      </View>
    </Field>
  );
}
