import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRecordAction } from '../../hooks/useRecordAction';
import { useDeleteQuitStateMutation } from '../../store/quitApi';
import { ListCard } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

/** Changes, restarts or clears the quit date. */
export function QuitDateActions() {
  const navigation = useNavigation();
  const recordAction = useRecordAction();
  const [deleteQuitState] = useDeleteQuitStateMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleClear() {
    setIsConfirming(false);
    recordAction({
      write: () => deleteQuitState().unwrap(),
      message: 'Quit date cleared',
    });
  }

  return (
    <>
      <SectionHeader title="Your quit date" />
      <ListCard>
        <ListRow
          icon="pencil-outline"
          title="Change details"
          subtitle="Date, time and savings"
          onPress={() => navigation.navigate('QuitForm')}
        />
        <ListRow
          icon="restart"
          tone="blue"
          title="Start again"
          subtitle="Every try counts"
          onPress={() => navigation.navigate('QuitForm', { isRestart: true })}
        />
        <ListRow
          icon="calendar-remove-outline"
          tone="neutral"
          title="Clear quit date"
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          title="Clear your quit date?"
          message="This removes the counter and your savings. You can set a new date at any time."
          confirmLabel="Clear"
          onConfirm={handleClear}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
