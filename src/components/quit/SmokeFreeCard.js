import { useNavigation } from '@react-navigation/native';
import { MILESTONES } from '../../content/milestones';
import { getLocalDate } from '../../domain/dates';
import { calculateQuitProgress } from '../../domain/quit';
import { useNow } from '../../hooks/useNow';
import { useGetQuitStateQuery } from '../../store/quitApi';
import { formatDate } from '../../utils/formatDate';
import { formatQuitStatus } from '../../utils/formatQuit';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

function getSubtitle(quitState, now) {
  const { hasStarted, reachedCount, next } = calculateQuitProgress(
    quitState,
    now,
  );
  if (!hasStarted) {
    return `Your quit date is ${formatDate(quitState.localDate, getLocalDate(now))}`;
  }
  return next
    ? `Next milestone: ${MILESTONES[reachedCount].title}`
    : 'Every milestone reached';
}

/** Today's smoke-free counter. It renders nothing without a quit date. */
export function SmokeFreeCard() {
  const navigation = useNavigation();
  const now = useNow();
  const { data: quitState } = useGetQuitStateQuery();
  if (!quitState) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="smoking-off"
        title={formatQuitStatus(quitState, now)}
        subtitle={getSubtitle(quitState, now)}
        onPress={() => navigation.navigate('QuitSmoking')}
      />
    </ListCard>
  );
}
