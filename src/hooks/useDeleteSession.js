import {
  useDeleteBreathingSessionMutation,
  useSaveBreathingSessionMutation,
} from '../store/breathingApi';
import { useRecordAction } from './useRecordAction';

/**
 * Returns `deleteSession(session)`, which offers Undo. Call it once per list: the rows then share
 * a repeat-tap guard, so a double tap cannot also delete the row that moves up.
 */
export function useDeleteSession() {
  const [deleteSession] = useDeleteBreathingSessionMutation();
  const [saveSession] = useSaveBreathingSessionMutation();
  const recordAction = useRecordAction();
  return session =>
    recordAction({
      write: () => deleteSession(session.id).unwrap(),
      message: 'The session was deleted.',
      undo: () => saveSession(session).unwrap(),
    });
}
