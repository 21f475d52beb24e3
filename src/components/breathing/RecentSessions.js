import { useState } from 'react';
import { useListRecentBreathingSessionsQuery } from '../../store/breathingApi';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { RouteButton } from '../common/RouteButton';
import { SessionRow } from './SessionRow';

const PAGE_SIZE = 5;

function NoSessions() {
  return (
    <EmptyState pose="inhale" message="Your sessions will show up here.">
      <RouteButton
        label="Try pursed-lip breathing"
        routeName="TechniqueIntro"
        params={{ techniqueId: 'pursedLip' }}
      />
    </EmptyState>
  );
}

export function RecentSessions() {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // The extra row shows whether older sessions exist.
  const query = useListRecentBreathingSessionsQuery(visibleCount + 1);

  function renderSessions(sessions) {
    if (sessions.length === 0) {
      return <NoSessions />;
    }
    return (
      <>
        <ListCard>
          {sessions.slice(0, visibleCount).map(session => (
            <SessionRow key={session.id} session={session} />
          ))}
        </ListCard>
        {sessions.length > visibleCount && (
          <Button
            label="Show older"
            icon="history"
            variant="outlined"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </>
    );
  }

  return <QueryView query={query}>{renderSessions}</QueryView>;
}
