import { useNavigation } from '@react-navigation/native';
import { useReplaceCheckInsMutation } from '../../store/checkInApi';
import { RouteButton } from '../common/RouteButton';
import { DeleteButton } from '../forms/DeleteButton';

export function CheckInEditActions({ checkIn }) {
  const navigation = useNavigation();
  const [replaceCheckIns] = useReplaceCheckInsMutation();
  const { localDate } = checkIn;
  const writeCheckIns = checkIns =>
    replaceCheckIns({ localDates: [localDate], checkIns }).unwrap();
  return (
    <>
      <RouteButton
        routeName="CheckIn"
        params={{ localDate, isEditing: true }}
        label="Edit answers"
        icon="pencil-outline"
      />
      <DeleteButton
        recordName="check-in"
        onDelete={() => writeCheckIns([])}
        onUndo={() => writeCheckIns([checkIn])}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
