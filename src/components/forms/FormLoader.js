import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDeferredMount } from '../../hooks/useDeferredMount';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';

/**
 * Renders `children(record)` with the first fresh result of `query`. Later results are ignored, so
 * saving or deleting the record never unmounts its form. A skipped `query` means a new record, which
 * is undefined. The header renders first, because a form is slow to mount.
 */
export function FormLoader({ title, query, children }) {
  const navigation = useNavigation();
  const [record, setRecord] = useState(undefined);
  const isFormMounted = useDeferredMount();
  if (record === undefined && query.isSuccess && !query.isFetching) {
    setRecord(query.data);
  }
  if (isFormMounted && (record || query.isUninitialized)) {
    return children(record);
  }
  return (
    <Screen title={title} exitKind="close">
      {record === null && (
        <EmptyState
          title="Nothing to change"
          message="This entry is no longer here."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
      {record === undefined &&
        (query.isError ? (
          <ErrorState onRetry={() => query.refetch()} />
        ) : (
          <Skeleton />
        ))}
    </Screen>
  );
}
