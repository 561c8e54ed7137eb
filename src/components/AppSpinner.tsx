import { Spinner } from 'heroui-native/spinner';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import type { ColorName } from '@/theme/palette';
import { Icon } from './Icon';

const ICON_SIZES = { sm: 16, md: 24, lg: 32 };

interface AppSpinnerProps {
  color?: ColorName;
  size?: 'sm' | 'md' | 'lg';
}

/** Decorative: the text or control that holds the spinner says what is in progress. */
export function AppSpinner({ color = 'link', size = 'md' }: AppSpinnerProps) {
  // `animation` controls only the fade on mount and unmount, not the rotation.
  return (
    <Spinner aria-hidden animation={false} size={size}>
      <Spinner.Indicator>
        <Icon icon={LoaderCircle} color={color} size={ICON_SIZES[size]} />
      </Spinner.Indicator>
    </Spinner>
  );
}
