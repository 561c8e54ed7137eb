import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { describeConnectError } from '@/lib/connect-messages';
import { createRequiredContext } from '@/lib/required-context';
import { useRuntime } from './runtime-context';

interface ConnectControl {
  /** Connects, reconnects, or asks again for permissions that were withheld. */
  connect: () => void;
  isConnecting: boolean;
  /** If `revocation` resolves to false, shows how to finish at the service, on any screen. */
  reportRevocation: (revocation: Promise<boolean>) => void;
}

const [ConnectContext, useConnect] = createRequiredContext<ConnectControl>('ConnectProvider');
export { useConnect };

/** Runs the sign-in for every Connect button, and shows its question and its errors. */
export function ConnectProvider({ children }: PropsWithChildren) {
  const { account, healthProvider } = useRuntime();
  const [replacePrompt, setReplacePrompt] = useState<{ resolve: (isConfirmed: boolean) => void }>();
  const [hasRevocationFailed, setHasRevocationFailed] = useState(false);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () =>
      account.connect(() => new Promise((resolve) => setReplacePrompt({ resolve }))),
  });
  const control = useMemo<ConnectControl>(
    () => ({
      connect: () => mutate(),
      isConnecting: isPending,
      reportRevocation: async (revocation) => setHasRevocationFailed(!(await revocation)),
    }),
    [mutate, isPending],
  );

  function answerReplacePrompt(isConfirmed: boolean) {
    replacePrompt?.resolve(isConfirmed);
    setReplacePrompt(undefined);
  }

  return (
    <ConnectContext value={control}>
      {children}
      <ConfirmDialog
        isOpen={replacePrompt !== undefined}
        title="Replace the saved history?"
        message="This phone holds the history of another account. Connecting deletes it and loads this account’s. Your journal and plans stay."
        actions={[
          { label: 'Replace history', variant: 'danger', onPress: () => answerReplacePrompt(true) },
        ]}
        onCancel={() => answerReplacePrompt(false)}
      />
      <ConfirmDialog
        isOpen={error !== null}
        {...describeConnectError(error, healthProvider.displayName)}
        actions={[]}
        cancelLabel="OK"
        onCancel={reset}
      />
      <ConfirmDialog
        isOpen={hasRevocationFailed}
        title="One step is left"
        message={`This phone is disconnected, but ${healthProvider.displayName} didn’t confirm that access has ended. ${healthProvider.manualRevokeHint}`}
        actions={[]}
        cancelLabel="OK"
        onCancel={() => setHasRevocationFailed(false)}
      />
    </ConnectContext>
  );
}
