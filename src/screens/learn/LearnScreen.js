import { useState } from 'react';
import { Banner } from '../../components/common/Banner';
import { BannerScreen } from '../../components/common/BannerScreen';
import { Grid } from '../../components/common/Grid';
import { SearchField } from '../../components/learn/SearchField';
import { SearchResults } from '../../components/learn/SearchResults';
import { TopicTile } from '../../components/learn/TopicTile';
import { TOPICS } from '../../content/topics';

/** The Learn tab: the topics, or the search results while there is a query. */
export function LearnScreen() {
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  return (
    <BannerScreen
      banner={
        <Banner title="Learn" subtitle="Plain answers about COPD" pose="read" />
      }
    >
      <SearchField query={query} onChange={setQuery} />
      {hasQuery ? (
        <SearchResults query={query} onClear={() => setQuery('')} />
      ) : (
        <Grid>
          {TOPICS.map(topic => (
            <TopicTile
              key={topic.id}
              topic={topic}
              isWide={topic === TOPICS.at(-1)}
            />
          ))}
        </Grid>
      )}
    </BannerScreen>
  );
}
