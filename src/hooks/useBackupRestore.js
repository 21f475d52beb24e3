import { useState } from 'react';
import { useRestartApp } from '../context/RestartContext';
import { useServices } from '../context/ServicesContext';
import { BackupError } from '../domain/backup/parseBackup';
import { readBackupFile, restoreBackup } from '../services/backup';

/**
 * The restore flow. It keeps the backup in component state, since it is too large for the query
 * cache. `stage` is 'idle', 'picking', 'checking', 'ready' or 'restoring'.
 */
export function useBackupRestore() {
  const services = useServices();
  const restartApp = useRestartApp();
  const [state, setState] = useState({ stage: 'idle' });

  function checkFile(file) {
    const reportProgress = progress =>
      setState({ stage: 'checking', progress });
    reportProgress(0);
    return readBackupFile(services, file, reportProgress);
  }

  async function chooseFile() {
    setState({ stage: 'picking' });
    try {
      const file = await services.files.pickFile();
      const backup = file && (await checkFile(file));
      setState({ stage: backup ? 'ready' : 'idle', backup });
    } catch (error) {
      setState({
        stage: 'idle',
        errorCode: error instanceof BackupError ? error.code : 'unreadable',
      });
    }
  }

  async function restoreChosenBackup() {
    setState({ stage: 'restoring' });
    try {
      await restoreBackup(services, state.backup);
      restartApp('Your backup is restored.');
    } catch {
      setState({ ...state, errorCode: 'notSaved' });
    }
  }

  return { ...state, chooseFile, restoreChosenBackup };
}
