import MarkdownIt from 'markdown-it';
import readability from 'text-readability';
import { countArticleWords } from '../../domain/articles';
import { formatArticleText } from '../../utils/formatArticle';
import { ARTICLES, findNextArticle, listArticlesByTopic } from '../articles';
import { RELATED_TOOLS } from '../relatedTools';
import { TOPICS } from '../topics';

// TextToSpeech.getMaxSpeechInputLength() on Android.
const MAX_SPEECH_LENGTH = 4000;
// The tags that components/learn/ArticleBody has a rule for.
const SUPPORTED_TAGS = ['h2', 'p', 'ul', 'ol', 'li', 'strong'];
const REASSURANCE_PATTERN =
  /\b(normal|fine|safe to|nothing to worry|do not worry)\b/i;
const DOSE_PATTERN =
  /\b(\d+|one|two|three|four) (puffs?|tablets?|liters?|L\/min)\b/i;

test('the library has at least 20 articles', () => {
  expect(ARTICLES.length).toBeGreaterThanOrEqual(20);
});

test('article ids are unique', () => {
  expect(new Set(ARTICLES.map(article => article.id)).size).toBe(
    ARTICLES.length,
  );
});

test('the topicId values are exactly the ids of TOPICS', () => {
  expect(new Set(ARTICLES.map(article => article.topicId))).toEqual(
    new Set(TOPICS.map(topic => topic.id)),
  );
});

test('the relatedToolId values are exactly the keys of RELATED_TOOLS', () => {
  expect(new Set(ARTICLES.map(article => article.relatedToolId))).toEqual(
    new Set(Object.keys(RELATED_TOOLS)),
  );
});

test('findNextArticle returns undefined for the last article of a topic', () => {
  expect(findNextArticle(listArticlesByTopic('copd').at(-1))).toBeUndefined();
});

describe.each(ARTICLES)('$id', article => {
  const text = formatArticleText(article);

  test('has 300 to 500 words', () => {
    const wordCount = countArticleWords(article);
    expect(wordCount).toBeGreaterThanOrEqual(300);
    expect(wordCount).toBeLessThanOrEqual(500);
  });

  test('scores Flesch-Kincaid grade 6 or lower', () => {
    expect(readability.fleschKincaidGrade(text)).toBeLessThanOrEqual(6);
  });

  test.each(['keyPoints', 'contactReasons'])('has %s', fieldName => {
    expect(article[fieldName]).not.toHaveLength(0);
  });

  test('has a reviewedOn of null or YYYY-MM-DD', () => {
    expect(String(article.reviewedOn)).toMatch(/^(null|\d{4}-\d{2}-\d{2})$/);
  });

  test('uses only supported Markdown', () => {
    const bodyHtml = new MarkdownIt({ breaks: true }).render(article.body);
    const tags = bodyHtml.match(/(?<=<)\w+/g);
    expect(SUPPORTED_TAGS).toEqual(expect.arrayContaining(tags));
  });

  test('fits in one utterance', () => {
    expect(text.length).toBeLessThan(MAX_SPEECH_LENGTH);
  });

  test('contains no reassurance phrase', () => {
    expect(text).not.toMatch(REASSURANCE_PATTERN);
  });

  test('states no dose or oxygen flow', () => {
    expect(text).not.toMatch(DOSE_PATTERN);
  });
});
