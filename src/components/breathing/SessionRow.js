import { useEntryTimeFormatter } from '../../hooks/useEntryTimeFormatter';
import {
  formatSessionResult,
  formatSessionTitle,
} from '../../utils/formatBreathing';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

export function SessionRow({ session, onDelete }) {
  const formatEntryTime = useEntryTimeFormatter();
  const title = formatSessionTitle(session);
  const timeText = formatEntryTime(session);
  const resultText = formatSessionResult(session);
  return (
    <ListRow
      title={title}
      subtitle={timeText}
      trailing={
        <IconButton
          icon="trash-can-outline"
          tone="neutral"
          label={`Delete ${title}, ${timeText}`}
          onPress={onDelete}
        />
      }
    >
      <AppText variant="secondary">
        {session.completed ? resultText : `${resultText}, stopped early`}
      </AppText>
    </ListRow>
  );
}
