import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { findArticle } from '../../src/content/articles';
import { RELATED_TOOLS } from '../../src/content/relatedTools';
import { getSource } from '../../src/content/sources';
import { listBodyLines } from '../../src/domain/articles';
import { MAIN_SCREENS } from '../../src/navigation/routes';
import { formatArticleText } from '../../src/utils/formatArticle';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../renderApp';

const UNREVIEWED_NOTE = 'Not yet reviewed by a respiratory therapist';

function renderArticle(articleId) {
  return renderApp({ route: 'Article', params: { articleId } });
}

async function renderSearch(query) {
  const services = await renderApp({ route: 'Learn' });
  await enterText('Search articles', query);
  return services;
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('topics', () => {
  test('lists five topics with their article counts', async () => {
    await renderApp({ route: 'Learn' });
    expect(
      screen.getAllByRole('button', { name: /\d+ articles/ }),
    ).toHaveLength(5);
  });

  test('lists only the articles of the selected topic', async () => {
    await renderApp({ route: 'Learn' });
    await pressButton(/^Travel/);
    expect(screen.getAllByRole('button', { name: /min read/ })).toHaveLength(3);
  });

  test('opens an article from its topic', async () => {
    await renderApp({ route: 'Topic', params: { topicId: 'travel' } });
    await pressButton(/Flying with COPD/);
    expectHeading('Flying with COPD');
  });

  test.each([
    ['Topic', undefined],
    ['Topic', { topicId: 'unknown' }],
    ['Article', undefined],
    ['Article', { articleId: 'unknown' }],
  ])('%s with params %j links to the Learn tab', async (route, params) => {
    await renderApp({ route, params });
    await pressButton('See all topics');
    expect(screen.getByLabelText('Search articles')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('opens a result of a query that differs in case, spaces and punctuation', async () => {
    await renderSearch('  FLARE up ');
    await pressButton(/Spotting flare-ups early/);
    expectHeading('Spotting flare-ups early');
  });

  test('announces the result count', async () => {
    const { accessibility } = await renderSearch('oxygen');
    expect(accessibility.announcements).toContain('4 articles found');
  });

  test('shows the empty state when no title matches', async () => {
    await renderSearch('gardening');
    expectHeading('No articles found');
  });

  test.each(['oxygen', 'sleep', 'food'])(
    'finds %j, which the empty state suggests',
    async query => {
      await renderSearch(query);
      expectHeading(/^\d+ articles? found$/);
    },
  );

  test('keeps the topics for a whitespace query', async () => {
    await renderSearch('   ');
    expect(screen.getByText('Staying well')).toBeOnTheScreen();
  });

  test.each(['Clear search', 'See all topics'])(
    '%s restores the topics',
    async buttonName => {
      await renderSearch('gardening');
      await pressButton(buttonName);
      expect(screen.getByText('Staying well')).toBeOnTheScreen();
    },
  );
});

describe('article', () => {
  test.each(['copd-basics', 'flying'])(
    'renders every body line of %s',
    async articleId => {
      await renderArticle(articleId);
      const expectedLines = listBodyLines(findArticle(articleId).body);
      expect(expectedLines.filter(line => !screen.queryByText(line))).toEqual(
        [],
      );
    },
  );

  test('shows the reading time', async () => {
    await renderArticle('flying');
    expect(screen.getByText('3 min read')).toBeOnTheScreen();
  });

  test('scales the body with the system font scale', async () => {
    await renderArticle('flying');
    const window = { ...Dimensions.get('window'), fontScale: 2 };
    await runAndSettle(() => Dimensions.set({ window, screen: window }));
    expect(screen.getByText(/^The air in a plane/)).toHaveStyle({
      fontSize: 36,
    });
  });

  test('Listen speaks the whole article', async () => {
    const { speech } = await renderArticle('flying');
    await pressButton('Listen');
    expect(speech.utterances).toMatchObject([
      { text: formatArticleText(findArticle('flying')) },
    ]);
  });

  test('Read next opens the following article of the topic', async () => {
    await renderArticle('flying');
    await pressButton(/Read next/);
    expectHeading('Car trips and days out');
  });

  test('Read next stops the speech', async () => {
    const { speech } = await renderArticle('flying');
    await pressButton('Listen');
    await pressButton(/Read next/);
    expect(speech.getIsSpeaking()).toBe(false);
  });

  test('Get help opens the emergency signs', async () => {
    await renderArticle('flying');
    await pressButton('Get help');
    expect(screen.getByText('Struggling to breathe or talk')).toBeOnTheScreen();
  });

  test('opens the url of a primary source', async () => {
    const { links } = await renderArticle('sodium');
    await pressControl('link', /Sodium in Your Diet/);
    expect(links.openedUrls).toEqual([getSource('FDA2').url]);
  });

  test('names a secondary source without a link', async () => {
    await renderArticle('meals');
    expect(screen.getByText(/secondary source/)).toBeOnTheScreen();
    expect(screen.queryByRole('link', { name: /secondary source/ })).toBeNull();
  });
});

describe('related tool', () => {
  test.each(Object.values(RELATED_TOOLS))(
    '$title names a registered route',
    ({ route }) => {
      expect(Object.keys(MAIN_SCREENS)).toContain(route);
    },
  );

  test.each([
    ['anxiety', 'Pursed-lip breathing'],
    ['energy-conservation', 'Paced breathing'],
    ['exercise', 'Gentle seated movement'],
    ['sputum', 'Sputum Log'],
  ])('the link in %s opens %s', async (articleId, toolTitle) => {
    await renderArticle(articleId);
    await pressButton(new RegExp(toolTitle));
    expectHeading(toolTitle);
  });
});

describe('review note', () => {
  async function renderWithReviewDate(reviewedOn) {
    const replacedProperty = jest.replaceProperty(
      findArticle('flying'),
      'reviewedOn',
      reviewedOn,
    );
    await renderArticle('flying');
    replacedProperty.restore();
  }

  test('states that there is no review when reviewedOn is null', async () => {
    await renderWithReviewDate(null);
    expect(screen.getByText(/reviewed by/i)).toHaveTextContent(UNREVIEWED_NOTE);
  });

  test('states the review and its date when reviewedOn is set', async () => {
    await renderWithReviewDate('2027-02-15');
    expect(screen.getByText(/reviewed by/i)).toHaveTextContent(
      'Reviewed by respiratory therapists on February 15, 2027',
    );
  });
});
