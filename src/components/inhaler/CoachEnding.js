import { COACH_ENDING } from '../../content/inhalers/coach';
import { formatReviewNote } from '../../utils/formatArticle';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { TopicLinks } from './TopicLinks';

/** The page after the last step. */
export function CoachEnding({ device }) {
  return (
    <>
      <EmptyState
        pose="inhaler"
        title={COACH_ENDING.title}
        message={COACH_ENDING.text}
      >
        <AppText variant="secondary" align="center">
          {formatReviewNote(device.reviewedOn)}
        </AppText>
      </EmptyState>
      <TopicLinks device={device} />
    </>
  );
}
