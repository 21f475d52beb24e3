import { Screen } from '../../components/common/Screen';
import { ArticleBody } from '../../components/learn/ArticleBody';
import { ArticleFooter } from '../../components/learn/ArticleFooter';
import { ArticleIntro } from '../../components/learn/ArticleIntro';
import { ContentNotFound } from '../../components/learn/ContentNotFound';
import { TopicCover } from '../../components/learn/TopicCover';
import { findArticle } from '../../content/articles';
import { findTopic } from '../../content/topics';
import { formatArticleText } from '../../utils/formatArticle';

/** Shows the article `articleId`. */
export function ArticleScreen({ route }) {
  const article = findArticle(route.params?.articleId);
  if (!article) {
    return <ContentNotFound />;
  }
  const topic = findTopic(article.topicId);
  return (
    <Screen title={topic.title} listenText={formatArticleText(article)}>
      <TopicCover topic={topic} />
      <ArticleIntro article={article} />
      <ArticleBody body={article.body} />
      <ArticleFooter article={article} />
    </Screen>
  );
}
