import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { AppSpinner } from './AppSpinner';
import { Icon } from './Icon';
import { ListRowContent, type RowLabelProps } from './ListRowContent';

interface ListRowProps extends RowLabelProps {
  /** Makes the whole row a button. */
  onPress?: () => void;
  /** A narrow element at the end of the row. A pressable row has a chevron by default. */
  trailing?: ReactNode;
  /** A wide element, such as a `SegmentedControl`, that moves below the title if it does not fit. */
  control?: ReactNode;
  isBusy?: boolean;
}

export function ListRow({ onPress, trailing, isBusy, ...contentProps }: ListRowProps) {
  const indicator = isBusy ? <AppSpinner /> : trailing;
  if (!onPress) return <ListRowContent trailing={indicator} {...contentProps} />;

  const chevron = !contentProps.isDisabled && <Icon icon={ChevronRight} color="muted" />;
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={contentProps.isDisabled || isBusy}
      onPress={() => onPress()}
      className="active:bg-default"
    >
      <ListRowContent trailing={indicator ?? chevron} {...contentProps} />
    </Pressable>
  );
}
