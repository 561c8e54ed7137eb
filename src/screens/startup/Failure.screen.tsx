import type { FallbackProps } from 'react-error-boundary';
import { ErrorState } from '@/components/ErrorState';
import { isDiskFullError, NewerDatabaseError } from '@/db/database-errors';
import { Page } from '@/layouts/Page.layout';

function describeStartupError(error: unknown) {
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'Update Dawnline',
      message:
        'Your data was saved by a newer version of Dawnline. It is untouched, and opens again once you update the app.',
    };
  }
  if (isDiskFullError(error)) {
    return {
      title: 'Storage is full',
      message:
        'Dawnline needs a little free space to open. Your data is safe. Free some space on this phone and try again.',
    };
  }
  return {
    title: 'Your data didn’t open',
    message: 'Nothing was deleted. Try again, or close Dawnline completely and open it again.',
  };
}

/** Shown when the database cannot be opened. Recovery never deletes data. */
export function StartupFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <Page>
      <ErrorState {...describeStartupError(error)} onRetry={onRetry} />
    </Page>
  );
}

export function RenderFailureScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Page>
      <ErrorState
        title="Something went wrong"
        message="Dawnline couldn’t show this screen. Your data is safe."
        onRetry={resetErrorBoundary}
      />
    </Page>
  );
}
