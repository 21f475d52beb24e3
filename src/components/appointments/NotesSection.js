import { useNavigation } from '@react-navigation/native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';

/** The notes of one prep. */
export function NotesSection({ appointmentId, notes }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="My notes" />
      <Card>
        <AppText variant={notes ? 'body' : 'secondary'}>
          {notes || 'Keep what you want to say, or what you were told.'}
        </AppText>
        <Button
          label={notes ? 'Edit notes' : 'Add notes'}
          icon={notes ? 'pencil' : 'plus'}
          variant="tonal"
          onPress={() =>
            navigation.navigate('PrepNotesForm', { appointmentId })
          }
        />
      </Card>
    </>
  );
}
