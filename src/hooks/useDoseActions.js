import { useNavigation } from '@react-navigation/native';
import { useRecordDosesMutation } from '../store/doseApi';
import { useRecordAction } from './useRecordAction';

/**
 * The actions on listed doses. A whole list shares one instance, so the second tap of a tremor
 * cannot hit the button that has moved under the finger.
 */
export function useDoseActions() {
  const navigation = useNavigation();
  const recordAction = useRecordAction();
  const [recordDoses] = useRecordDosesMutation();
  const listIds = doses => doses.map(dose => dose.id);
  const clearRecords = doses =>
    recordDoses({
      doseIds: listIds(doses),
      status: 'due',
      isCorrection: true,
    }).unwrap();

  return {
    markDoses: (doses, status) =>
      recordAction({
        write: () => recordDoses({ doseIds: listIds(doses), status }).unwrap(),
        message: `${doses.length === 1 ? doses[0].medicationName : `${doses.length} doses`} ${status}.`,
        undo: () => clearRecords(doses),
      }),
    undoDose: dose =>
      recordAction({
        write: () => clearRecords([dose]),
        message: `${dose.medicationName} is no longer recorded.`,
      }),
    recordLateDoses: doses =>
      navigation.navigate('DoseForm', {
        doseIds: listIds(doses),
        status: 'taken',
      }),
  };
}
