import { useState } from 'react';
import { useRecordAction } from '../../hooks/useRecordAction';
import {
  useDeleteBaselineResetsMutation,
  useSaveBaselineResetsMutation,
} from '../../store/baselineApi';
import { formatBaselineChange } from '../../utils/formatBaselineChange';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ChoiceGroup } from '../forms/ChoiceGroup';

/** Confirms that today's value becomes the baseline. With several `changes` the user picks which. */
export function BaselineResetDialog({ changes, onClose }) {
  const [saveResets] = useSaveBaselineResetsMutation();
  const [deleteResets] = useDeleteBaselineResetsMutation();
  const recordAction = useRecordAction();
  const [selectedMetrics, setSelectedMetrics] = useState([]);
  const hasOneChange = changes.length === 1;
  const resets = changes
    .filter(({ metric }) => hasOneChange || selectedMetrics.includes(metric))
    .map(({ metric, localDate, value }) => ({ metric, localDate, value }));

  function handleConfirm() {
    onClose();
    recordAction({
      write: () => saveResets(resets).unwrap(),
      message: 'Saved as your new usual.',
      undo: () => deleteResets(resets).unwrap(),
    });
  }

  return (
    <Dialog
      title="Make this your new usual?"
      message="Talk with your clinician first. The days ahead will be compared with today’s number."
      onDismiss={onClose}
    >
      {hasOneChange ? (
        <AppText variant="bodyStrong">
          {formatBaselineChange(changes[0])}
        </AppText>
      ) : (
        <ChoiceGroup
          label="Choose one or more"
          options={changes.map(change => ({
            value: change.metric,
            label: formatBaselineChange(change),
          }))}
          value={selectedMetrics}
          onChange={setSelectedMetrics}
          isMultiple
        />
      )}
      <Button
        label="Make it my usual"
        isDisabled={resets.length === 0}
        onPress={handleConfirm}
      />
      <Button label="Cancel" variant="tonal" onPress={onClose} />
    </Dialog>
  );
}
