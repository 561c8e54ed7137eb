import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => unknown;
  title?: string;
  message?: string;
}

export function ErrorState({
  onRetry,
  title = 'This didn’t load',
  message = 'Nothing was changed. Please try again.',
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={CircleAlert}
      color="muted"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
