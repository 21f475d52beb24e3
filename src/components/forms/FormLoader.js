import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';

/**
 * Renders `children(record)` with the first fresh result of `query`. Later results are ignored, so
 * saving or deleting the record never unmounts its form.
 */
export function FormLoader({ title, query, children }) {
  const navigation = useNavigation();
  const [record, setRecord] = useState(undefined);
  if (record === undefined && query.isSuccess && !query.isFetching) {
    setRecord(query.data);
  }
  if (record) {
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
