import { useNavigation } from '@react-navigation/native';
import { formatReadingTime } from '../../utils/formatArticle';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ArticleDetail } from './ArticleDetail';

/** One row per article, which opens it. */
export function ArticleList({ articles }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {articles.map(article => (
        <ListRow
          key={article.id}
          title={article.title}
          subtitle={article.summary}
          onPress={() =>
            navigation.navigate('Article', { articleId: article.id })
          }
        >
          <ArticleDetail
            icon="clock-outline"
            text={formatReadingTime(article)}
          />
        </ListRow>
      ))}
    </ListCard>
  );
}
