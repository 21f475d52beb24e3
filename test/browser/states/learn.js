function createSearchState(name, searchText) {
  return {
    name,
    query: { screen: 'Learn' },
    prepare: page => page.getByLabel('Search articles').fill(searchText),
  };
}

module.exports = [
  { name: 'learn-topics', query: { screen: 'Learn' } },
  createSearchState('learn-search-results', 'oxygen'),
  createSearchState('learn-search-empty', 'gardening'),
  {
    name: 'learn-topic-oxygen',
    query: { screen: 'Topic', params: { topicId: 'oxygen' } },
  },
  {
    name: 'learn-topic-staying-well',
    query: { screen: 'Topic', params: { topicId: 'staying-well' } },
  },
  {
    name: 'learn-article-exacerbations',
    query: { screen: 'Article', params: { articleId: 'exacerbations' } },
  },
  {
    name: 'learn-article-flying',
    query: { screen: 'Article', params: { articleId: 'flying' } },
  },
  {
    name: 'learn-article-sodium',
    query: { screen: 'Article', params: { articleId: 'sodium' } },
  },
  { name: 'learn-not-found', query: { screen: 'Article' } },
];
