import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useRecordDosesMutation } from '../store/doseApi';
import { TRIGGER_ONLY } from '../store/hookOptions';
import { useRecordAction } from './useRecordAction';

const listIds = doses => doses.map(dose => dose.id);

/**
 * The actions on listed doses. A whole list shares one instance, so the second tap of a tremor
 * cannot hit the button that has moved under the finger.
 */
export function useDoseActions() {
  const navigation = useNavigation();
  const recordAction = useRecordAction();
  const [recordDoses] = useRecordDosesMutation(TRIGGER_ONLY);

  return useMemo(() => {
    const clearRecords = doses =>
      recordDoses({
        doseIds: listIds(doses),
        status: 'due',
        isCorrection: true,
      }).unwrap();
    return {
      markDoses: (doses, status) =>
        recordAction({
          write: () =>
            recordDoses({ doseIds: listIds(doses), status }).unwrap(),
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
  }, [navigation, recordAction, recordDoses]);
}
