import MarkdownIt from 'markdown-it';
import { ARTICLES } from '../../src/content/articles';
import {
  CONTACT_HEADING,
  KEY_POINTS_HEADING,
} from '../../src/utils/formatArticle';
import { html } from '../../src/utils/html';
import { renderBulletList, renderColumns, renderSection } from './markup';

/** markdown-it escapes the text, so its output is passed to `html` as a literal. */
function renderMarkdown(source) {
  return html([new MarkdownIt().render(source)]);
}

export const ARTICLE_ITEMS = ARTICLES.map(article => ({
  ...article,
  content: renderColumns([
    html`<p>${article.summary}</p>`,
    renderSection(KEY_POINTS_HEADING, renderBulletList(article.keyPoints)),
    renderMarkdown(article.body),
    renderSection(CONTACT_HEADING, renderBulletList(article.contactReasons)),
  ]),
}));
