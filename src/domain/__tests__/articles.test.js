import {
  calculateReadingMinutes,
  countArticleWords,
  listBodyLines,
  searchArticles,
} from '../articles';

describe('searchArticles', () => {
  const ARTICLES = [
    { title: 'Spotting flare-ups early' },
    { title: 'What is COPD?' },
    { title: 'Oxygen safety at home' },
    { title: 'How oxygen therapy works' },
    { title: 'Smoke, weather and air quality' },
  ];

  function searchTitles(query) {
    return searchArticles(ARTICLES, query).map(article => article.title);
  }

  test.each([
    'flare-up',
    'FLARE-UP',
    '  flare-up  ',
    'flare up',
    'flare   ups',
    'flareup',
    'flare\u2013up?',
    '(flare',
    'fla',
  ])('matches "flare-ups" for query %j', query => {
    expect(searchTitles(query)).toEqual(['Spotting flare-ups early']);
  });

  test('matches an abbreviation typed with periods', () => {
    expect(searchTitles('C.O.P.D.')).toEqual(['What is COPD?']);
  });

  test('returns every match in input order', () => {
    expect(searchTitles('oxygen')).toEqual([
      'Oxygen safety at home',
      'How oxygen therapy works',
    ]);
  });

  test('matches terms in any order', () => {
    expect(searchTitles('home oxygen')).toEqual(['Oxygen safety at home']);
  });

  test('does not match a term that starts inside a word', () => {
    expect(searchTitles('eat')).toEqual([]);
  });

  test.each(['', '   ', '.*'])('returns no article for query %j', query => {
    expect(searchTitles(query)).toEqual([]);
  });
});

describe('listBodyLines', () => {
  test.each([
    ['## Early signs', 'Early signs'],
    ['- **Flu.** Each year.', 'Flu. Each year.'],
    ['12. Sit down.', 'Sit down.'],
    ['Call 911. Use a water-based gel.', 'Call 911. Use a water-based gel.'],
  ])('converts %j to %j', (line, expectedLine) => {
    expect(listBodyLines(`\n${line}\n\n`)).toEqual([expectedLine]);
  });
});

test('countArticleWords counts keyPoints, body and contactReasons without Markdown markers', () => {
  const article = {
    keyPoints: ['Rest first.'],
    body: '\n## Meals\n\n- Eat **slowly**.\n',
    contactReasons: ['You lose weight.'],
  };
  expect(countArticleWords(article)).toBe(8);
});

test.each([
  [1, 1],
  [300, 2],
  [301, 3],
])(
  'calculateReadingMinutes rounds %i words up to %i',
  (wordCount, expectedMinutes) => {
    const body = Array(wordCount).fill('word').join(' ');
    expect(
      calculateReadingMinutes({ keyPoints: [], body, contactReasons: [] }),
    ).toBe(expectedMinutes);
  },
);
