import { View } from 'react-native';
import { describeRestoreError } from '@/lib/backup-messages';
import { Meter } from '../charts/Meter';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { BackupSummary } from './BackupSummary';
import type { RestoreFlow } from './useRestore';

const MERGE_PROMPT = {
  title: 'Restore from this file?',
  message:
    'It’s added to what’s on this phone. Where both have the same record, the newer one stays.',
  action: { label: 'Restore', variant: 'primary' },
} as const;

const REPLACE_PROMPT = {
  title: 'Replace the saved history?',
  message:
    'This file is from another account. Restoring disconnects this phone’s account and deletes its saved history. Your journal and plans stay.',
  action: { label: 'Replace history', variant: 'danger' },
} as const;

export function RestoreDialogs({ restore }: { restore: RestoreFlow }) {
  const { request, progress, error, isBusy, confirm, dismiss } = restore;
  const { title, message, action } = request?.replacesHistory ? REPLACE_PROMPT : MERGE_PROMPT;
  return (
    <>
      <ConfirmDialog
        isOpen={progress !== null && error === null}
        title={title}
        message={message}
        actions={[{ ...action, isBusy, onPress: confirm }]}
        onCancel={dismiss}
      >
        <View className="mt-2 gap-4 px-1">
          {request && <BackupSummary backup={request.backup} />}
          {isBusy && (
            <Meter
              label={request ? 'Restoring' : 'Checking the file'}
              valueText={`${progress}%`}
              value={progress}
              max={100}
              color="accent"
            />
          )}
        </View>
      </ConfirmDialog>
      <ConfirmDialog
        isOpen={error !== null}
        title="Couldn’t restore"
        message={describeRestoreError(error)}
        actions={[]}
        cancelLabel="OK"
        onCancel={dismiss}
      />
    </>
  );
}
