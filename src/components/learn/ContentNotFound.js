import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** The screen for a missing or unknown `topicId` or `articleId`. */
export function ContentNotFound() {
  const navigation = useNavigation();
  return (
    <Screen title="Learn">
      <EmptyState
        pose="read"
        title="That page is not here"
        message="Pick a topic to find something to read."
      >
        <Button
          label="See all topics"
          onPress={() => navigation.popTo('Tabs', { screen: 'Learn' })}
        />
      </EmptyState>
    </Screen>
  );
}
