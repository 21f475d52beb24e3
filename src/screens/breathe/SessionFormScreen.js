import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { FormLoader } from '../../components/forms/FormLoader';
import { LogEntryForm } from '../../components/trackers/LogEntryForm';
import { getTechnique } from '../../content/techniques';
import { createEntryTimeSchema } from '../../domain/entryTime';
import {
  useDeleteBreathingSessionMutation,
  useGetBreathingSessionQuery,
  useSaveBreathingSessionMutation,
} from '../../store/breathingApi';
import {
  formatSessionResult,
  formatSessionTitle,
} from '../../utils/formatBreathing';

const TITLE = 'Edit session';

function SessionForm({ session }) {
  const [saveSession] = useSaveBreathingSessionMutation();
  const [deleteSession] = useDeleteBreathingSessionMutation();
  const { id, startedAt, localDate, localTime } = session;
  const { icon, tone } = getTechnique(session.technique);
  return (
    <LogEntryForm
      title={TITLE}
      listenText="Set the date and time of this session. Then tap Save."
      recordName="session"
      entry={{ id, takenAt: startedAt, localDate, localTime }}
      createSchema={createEntryTimeSchema}
      saveEntry={({ takenAt, ...entry }) =>
        saveSession({ ...session, ...entry, startedAt: takenAt })
      }
      deleteEntry={deleteSession}
    >
      <ListCard>
        <ListRow
          icon={icon}
          tone={tone}
          title={formatSessionTitle(session)}
          subtitle={formatSessionResult(session)}
        />
      </ListCard>
      <AppText variant="subheading" isHeading>
        When did you do it?
      </AppText>
    </LogEntryForm>
  );
}

/** Back-dates or deletes the breathing session `sessionId`. Its length is measured, so it stays. */
export function SessionFormScreen({ route }) {
  const query = useGetBreathingSessionQuery(route.params?.sessionId ?? null);
  return (
    <FormLoader title={TITLE} query={query}>
      {session => <SessionForm session={session} />}
    </FormLoader>
  );
}
