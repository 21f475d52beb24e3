import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

const TOPIC_BADGES = {
  priming: { icon: 'package-variant', tone: 'green' },
  mistakes: { icon: 'alert', tone: 'amber' },
  cleaning: { icon: 'shimmer', tone: 'blue' },
  safety: { icon: 'shield-plus', tone: 'violet' },
};

/** Links to the topics and the sources of `device`. */
export function TopicLinks({ device }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {Object.entries(device.topics).map(([topicId, { title }]) => (
        <ListRow
          key={topicId}
          {...TOPIC_BADGES[topicId]}
          title={title}
          onPress={() =>
            navigation.navigate('InhalerTopic', {
              deviceId: device.id,
              topicId,
            })
          }
        />
      ))}
      <ListRow
        icon="book-open-variant"
        tone="neutral"
        title="Sources"
        onPress={() =>
          navigation.navigate('InhalerSources', { deviceId: device.id })
        }
      />
    </ListCard>
  );
}
