import { formatReviewNote } from '../../utils/formatArticle';
import { ArticleDetail } from './ArticleDetail';

/** States the date of the clinical review, or that there is none when `reviewedOn` is null. */
export function ReviewNote({ reviewedOn }) {
  return (
    <ArticleDetail
      icon={reviewedOn ? 'check-decagram' : 'information-outline'}
      text={formatReviewNote(reviewedOn)}
    />
  );
}
