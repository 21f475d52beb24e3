import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { getEntryTime, getTakenAt } from '../../domain/entryTime';
import { useNow } from '../../hooks/useNow';
import { SAVE_FAILURE_MESSAGE } from '../../hooks/useRecordAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { DateTimeFields } from '../forms/DateTimeFields';
import { DeleteButton } from '../forms/DeleteButton';
import { FormScreen } from '../forms/FormScreen';
import { ScrollViewRefContext } from './ScrollTarget';

/**
 * The form around a reading, a sputum entry or a session: the fields in `children`, then its date
 * and time, with saving, deleting and Undo.
 * @param entry the stored record; undefined for a new one
 * @param saveEntry a mutation trigger that takes the record
 * @param deleteEntry a mutation trigger that takes its id
 */
export function LogEntryForm({
  recordName,
  entry,
  createSchema,
  defaultValues,
  saveEntry,
  deleteEntry,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const { ids } = useServices();
  const showSnackbar = useSnackbar();
  const scrollViewRef = useRef(null);
  const now = useNow();
  const { localDate, localTime } = entry ?? getEntryTime(now);
  const form = useValidatedForm(createSchema(now, entry), {
    ...defaultValues,
    localDate,
    localTime,
  });
  const restoreEntry = () => saveEntry(entry).unwrap();

  async function handleSave(values) {
    const id = entry?.id ?? ids.createId();
    await saveEntry({
      ...values,
      id,
      takenAt: getTakenAt(values, entry),
    }).unwrap();
    return id;
  }

  function handleSaved(id) {
    const undoSave = entry ? restoreEntry : () => deleteEntry(id).unwrap();
    navigation.goBack();
    showSnackbar({
      message: `The ${recordName} was saved.`,
      onUndo: () =>
        undoSave().catch(() => showSnackbar({ message: SAVE_FAILURE_MESSAGE })),
    });
  }

  return (
    <FormScreen
      form={form}
      onSave={handleSave}
      onSaved={handleSaved}
      scrollViewRef={scrollViewRef}
      {...screenProps}
    >
      <ScrollViewRefContext value={scrollViewRef}>
        {children}
      </ScrollViewRefContext>
      <DateTimeFields />
      {entry && (
        <DeleteButton
          recordName={recordName}
          onDelete={() => deleteEntry(entry.id).unwrap()}
          onUndo={restoreEntry}
        />
      )}
    </FormScreen>
  );
}
