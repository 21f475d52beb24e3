import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/layout';
import { Card } from '../common/Card';
import { TopicPicture } from '../illustrations/topics/TopicPicture';

const PICTURE_HEIGHT = 148;

/** The picture at the top of a topic and of its articles. */
export function TopicCover({ topic }) {
  return (
    <Card tone={topic.tone} style={styles.cover}>
      <TopicPicture topicId={topic.id} height={PICTURE_HEIGHT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { padding: SPACING.md, marginBottom: SPACING.xs },
});
