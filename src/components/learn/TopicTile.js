import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { listArticlesByTopic } from '../../content/articles';
import { useAppTheme } from '../../context/ThemeContext';
import { formatCount } from '../../utils/formatText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TopicPicture } from '../illustrations/topics/TopicPicture';

const PICTURE_HEIGHT = 104;

/** A topic's picture, title and article count. `isWide` puts the text beside the picture. */
export function TopicTile({ topic, isWide }) {
  const navigation = useNavigation();
  const { isLargeText } = useAppTheme();
  const isRow = isWide && !isLargeText;
  return (
    <Card
      tone={topic.tone}
      onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
      style={[styles.tile, isRow && styles.row]}
    >
      <View style={isRow && styles.column}>
        <TopicPicture topicId={topic.id} height={PICTURE_HEIGHT} />
      </View>
      <View style={isRow && styles.column}>
        <AppText variant="bodyStrong" align="center">
          {topic.title}
        </AppText>
        <AppText variant="secondary" align="center">
          {formatCount(listArticlesByTopic(topic.id).length, 'article')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl },
  column: { flex: 1 },
});
