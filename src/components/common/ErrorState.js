import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({
  title = 'This did not load',
  message = 'Your entries have not been changed. Please try again.',
  onRetry,
}) {
  return (
    <EmptyState tone="amber" title={title} message={message}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
