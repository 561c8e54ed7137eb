import { Checkbox } from 'heroui-native/checkbox';
import { Switch } from 'heroui-native/switch';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { usePalette } from '@/theme/PaletteProvider';
import { ListRowContent, type RowLabelProps } from './ListRowContent';

const THUMB_TRAVEL = 16;

interface ToggleProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow(props: ToggleProps) {
  const palette = usePalette();
  // The default thumb animates `start`, which runs layout on every frame and does not move in a browser.
  const thumbStyle = {
    backgroundColor: palette.onAccent,
    transform: [{ translateX: props.value ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: '150ms',
  };
  return (
    <ToggleRow role="switch" {...props}>
      <Switch
        animation={{ backgroundColor: { value: [palette.muted, palette.accent] } }}
        role="none"
        tabIndex={-1}
        isSelected={props.value}
        isDisabled={props.isDisabled}
      >
        <Switch.Thumb isAnimatedStyleActive={false} style={thumbStyle} />
      </Switch>
    </ToggleRow>
  );
}

export function CheckboxRow(props: ToggleProps) {
  const palette = usePalette();
  return (
    <ToggleRow role="checkbox" {...props}>
      <Checkbox
        role="none"
        tabIndex={-1}
        variant="secondary"
        isSelected={props.value}
        isDisabled={props.isDisabled}
        style={{ borderWidth: props.value ? 0 : 2, borderColor: palette.muted }}
      />
    </ToggleRow>
  );
}

interface ToggleRowProps extends ToggleProps {
  role: 'switch' | 'checkbox';
  children: ReactNode;
}

/** The whole row is the control, so `children` only displays `value`. */
function ToggleRow({ role, value, onChange, children, ...labelProps }: ToggleRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={value}
      disabled={labelProps.isDisabled}
      onPress={() => onChange(!value)}
      className="active:bg-default"
    >
      <ListRowContent
        trailing={
          <View aria-hidden className="pointer-events-none">
            {children}
          </View>
        }
        {...labelProps}
      />
    </Pressable>
  );
}
