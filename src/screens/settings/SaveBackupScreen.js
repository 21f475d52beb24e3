import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { BackupOutcomeDialog } from '../../components/settings/BackupOutcomeDialog';
import { useShareBackupMutation } from '../../store/backupApi';

const INTRODUCTION =
  'This phone holds the only copy of your records. A backup is one file with all of them. Keep it somewhere other than this phone.';
const PRIVACY_WARNING = {
  title: 'The file holds your health information',
  message:
    'It has no password. Anyone who gets it can read it, so send it only to a place or person you trust.',
};

export function SaveBackupScreen() {
  const [shareBackup, { data: outcome, isLoading, isError, reset }] =
    useShareBackupMutation();
  const isShared = outcome === 'shared';
  const footer = (
    <>
      {isError && (
        <Notice
          tone="red"
          message="No backup was saved. Your phone may be low on storage."
          isAlert
        />
      )}
      {isShared && (
        <Notice
          tone="green"
          message="Your backup was shared. Check that it arrived."
          isAlert
        />
      )}
      <Button
        label={isLoading ? 'Making your backup' : 'Save backup file'}
        icon="export-variant"
        isDisabled={isLoading}
        onPress={() => shareBackup()}
      />
    </>
  );
  return (
    <Screen
      title="Save a backup"
      listenText={`${INTRODUCTION} ${PRIVACY_WARNING.title}. ${PRIVACY_WARNING.message}`}
      footer={footer}
    >
      <Notice tone="amber" icon="lock-open-outline" {...PRIVACY_WARNING} />
      <EmptyState
        pose={isShared ? 'cheer' : 'chart'}
        title="Keep a second copy"
        message={INTRODUCTION}
      />
      {outcome === 'unknown' && <BackupOutcomeDialog onClose={reset} />}
    </Screen>
  );
}
