import { ARTICLES } from '../../content/articles';
import { searchArticles } from '../../domain/articles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../utils/formatText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ArticleList } from './ArticleList';

/** The articles whose title matches `query`. Screen readers announce the result count. */
export function SearchResults({ query, onClear }) {
  const articles = searchArticles(ARTICLES, query);
  const hasResults = articles.length > 0;
  const resultText = hasResults
    ? `${formatCount(articles.length, 'article')} found`
    : 'No articles found';
  useAnnouncement(resultText);

  if (!hasResults) {
    return (
      <EmptyState
        pose="read"
        title={resultText}
        message="Try one word, like oxygen, sleep or food."
      >
        <Button label="See all topics" onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <>
      <AppText variant="bodyStrong" isHeading>
        {resultText}
      </AppText>
      <ArticleList articles={articles} />
    </>
  );
}
