/** Title search, plain text and reading time of the Learn articles. */

// Below the usual adult estimate of 200 or more, to allow for low vision.
const WORDS_PER_MINUTE = 150;
const BLOCK_MARKER_PATTERN = /^(##|-|\d+\.) /;

function tokenizeText(text) {
  return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

/** `term` must start at a token boundary, and may span tokens: "flareup" matches "flare-ups". */
function matchesTerm(titleTokens, term) {
  return titleTokens.some((_, index) =>
    titleTokens.slice(index).join('').startsWith(term),
  );
}

/** Returns the articles whose title has every term of `query`, ignoring case and punctuation. */
export function searchArticles(articles, query) {
  const terms = tokenizeText(query);
  if (terms.length === 0) {
    return [];
  }
  return articles.filter(({ title }) => {
    const titleTokens = tokenizeText(title);
    return (
      terms.every(term => matchesTerm(titleTokens, term)) ||
      // Punctuation can also split one title token, as in "C.O.P.D.".
      matchesTerm(titleTokens, terms.join(''))
    );
  });
}

/** Returns the headings, paragraphs and list items of `body` without their Markdown syntax. */
export function listBodyLines(body) {
  return body
    .split('\n')
    .filter(Boolean)
    .map(line => line.replace(BLOCK_MARKER_PATTERN, '').replaceAll('**', ''));
}

export function countArticleWords({ keyPoints, body, contactReasons }) {
  return [...keyPoints, ...listBodyLines(body), ...contactReasons]
    .join(' ')
    .split(' ').length;
}

export function calculateReadingMinutes(article) {
  return Math.ceil(countArticleWords(article) / WORDS_PER_MINUTE);
}
