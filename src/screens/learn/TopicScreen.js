import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import { ArticleList } from '../../components/learn/ArticleList';
import { ContentNotFound } from '../../components/learn/ContentNotFound';
import { TopicCover } from '../../components/learn/TopicCover';
import { listArticlesByTopic } from '../../content/articles';
import { findTopic } from '../../content/topics';

/** Lists the articles of the topic `topicId`. */
export function TopicScreen({ route }) {
  const topic = findTopic(route.params?.topicId);
  if (!topic) {
    return <ContentNotFound />;
  }
  const articles = listArticlesByTopic(topic.id);
  const listenText = [topic, ...articles]
    .map(({ title, summary }) => `${title}. ${summary}`)
    .join('\n');
  return (
    <Screen title="Learn" listenText={listenText}>
      <TopicCover topic={topic} />
      <AppText variant="heading" isHeading>
        {topic.title}
      </AppText>
      <AppText>{topic.summary}</AppText>
      <ArticleList articles={articles} />
    </Screen>
  );
}
