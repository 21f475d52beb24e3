import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import { BackupError } from '../domain/backup/parseBackup';
import { readBackupFile } from '../services/backup';
import { restoreAndRestart } from '../store/dataManagement';

/** The restore flow. `stage` is 'idle', 'picking', 'checking', 'ready' or 'restoring'. */
export function useBackupRestore() {
  const services = useServices();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [state, setState] = useState({ stage: 'idle' });

  /** Enters `stage` and returns the callback that reports its progress. */
  function startStage(stage) {
    setState({ stage, progress: 0 });
    return progress => setState({ stage, progress });
  }

  async function chooseFile() {
    setState({ stage: 'picking' });
    try {
      const file = await services.files.pickFile();
      const backup =
        file && (await readBackupFile(services, file, startStage('checking')));
      setState({ stage: backup ? 'ready' : 'idle', backup });
    } catch (error) {
      setState({
        stage: 'idle',
        errorCode: error instanceof BackupError ? error.code : 'unreadable',
      });
    }
  }

  async function restoreChosenBackup() {
    try {
      await dispatch(restoreAndRestart(state.backup, startStage('restoring')));
      showSnackbar({ message: 'Your backup is restored.' });
    } catch {
      setState({ ...state, errorCode: 'notSaved' });
    }
  }

  return { ...state, chooseFile, restoreChosenBackup };
}
