import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { BackupContents } from '../../components/settings/BackupContents';
import { useBackupRestore } from '../../hooks/useBackupRestore';

const INTRODUCTION =
  'Choose a backup file that Meadowlark saved. You will see what it holds before anything changes.';
const REPLACE_WARNING =
  'Restoring replaces everything in Meadowlark on this phone. Entries made after the backup will be lost.';
const ERROR_MESSAGES = {
  tooLarge: 'That file is over 100 MB, which is too large to be a backup.',
  incomplete: 'That backup is cut short. Copy it again, or save a new one.',
  foreign:
    'That file is not a Meadowlark backup. Look for a name that starts with "Meadowlark-backup".',
  newer:
    'A newer version of Meadowlark saved that backup. Update the app, then try again.',
  damaged:
    'Some entries in that backup are damaged. Try another copy, or save a new one.',
  unreadable:
    'That file could not be opened. Your phone may be low on storage.',
  notSaved:
    'The backup could not be restored. Your phone may be low on storage.',
};

export function RestoreBackupScreen() {
  const {
    stage,
    progress,
    backup,
    errorCode,
    chooseFile,
    restoreChosenBackup,
  } = useBackupRestore();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    restoreChosenBackup();
  }

  return (
    <Screen
      title="Restore a backup"
      listenText={backup ? REPLACE_WARNING : INTRODUCTION}
    >
      {errorCode && (
        <Notice
          tone="red"
          title="Nothing was changed"
          message={ERROR_MESSAGES[errorCode]}
          isAlert
        />
      )}
      {['idle', 'picking'].includes(stage) && (
        <EmptyState
          pose="chart"
          tone="blue"
          title="Bring your records here"
          message={INTRODUCTION}
        >
          <Button
            label="Choose a file"
            icon="folder-open-outline"
            isDisabled={stage === 'picking'}
            onPress={chooseFile}
          />
        </EmptyState>
      )}
      {stage === 'checking' && (
        <EmptyState
          pose="read"
          tone="blue"
          title="Checking the file"
          message={`${Math.round(progress * 100)}% done. Please keep the app open.`}
        >
          <ProgressBar progress={progress} />
        </EmptyState>
      )}
      {stage === 'restoring' && (
        <EmptyState
          pose="read"
          tone="blue"
          title="Restoring your records"
          message="Almost done. Please keep the app open."
        />
      )}
      {stage === 'ready' && (
        <>
          <BackupContents backup={backup} />
          <Notice tone="amber" message={REPLACE_WARNING} />
          <Button
            label="Restore this backup"
            onPress={() => setIsConfirming(true)}
          />
          <Button
            label="Choose another file"
            variant="text"
            onPress={chooseFile}
          />
        </>
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Replace your records?"
          message="This cannot be undone."
          confirmLabel="Replace"
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
