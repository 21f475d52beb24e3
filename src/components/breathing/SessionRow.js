import { useNavigation } from '@react-navigation/native';
import { getTechnique } from '../../content/techniques';
import { useEntryTimeFormatter } from '../../hooks/useEntryTimeFormatter';
import {
  formatSessionResult,
  formatSessionTitle,
} from '../../utils/formatBreathing';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

/** A breathing session in a list. It opens the session's form. */
export function SessionRow({ session }) {
  const navigation = useNavigation();
  const formatEntryTime = useEntryTimeFormatter();
  const { icon, tone } = getTechnique(session.technique);
  const resultText = formatSessionResult(session);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={formatSessionTitle(session)}
      subtitle={formatEntryTime(session)}
      onPress={() =>
        navigation.navigate('SessionForm', { sessionId: session.id })
      }
    >
      <AppText variant="secondary">
        {session.completed ? resultText : `${resultText}, stopped early`}
      </AppText>
    </ListRow>
  );
}
