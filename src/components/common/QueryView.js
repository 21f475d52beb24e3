import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Renders an RTK Query result: its error, a skeleton, or `children(data)`. */
export function QueryView({ query, skeletonRowCount, children }) {
  if (query.isError) {
    return <ErrorState onRetry={() => query.refetch()} />;
  }
  if (query.data === undefined) {
    return <Skeleton rowCount={skeletonRowCount} />;
  }
  return children(query.data);
}
