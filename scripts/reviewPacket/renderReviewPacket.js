import { getSource } from '../../src/content/sources';
import { formatReviewNote } from '../../src/utils/formatArticle';
import { formatFullDate } from '../../src/utils/formatDate';
import { html } from '../../src/utils/html';
import { renderPrintDocument } from '../../src/utils/printDocument';
import { ARTICLE_ITEMS } from './articleItems';
import { BREATHING_ITEMS } from './breathingItems';
import { GUIDE_ITEMS } from './guideItems';
import { INHALER_ITEMS } from './inhalerItems';
import { renderColumns, renderNumberedList, renderSection } from './markup';
import { QUESTION_ITEMS } from './questionItems';

const TITLE = 'Meadowlark clinical review packet';

const ITEMS_BY_GROUP = {
  'Safety and guides': GUIDE_ITEMS,
  'Inhaler & Spacer Coach': INHALER_ITEMS,
  'Breathe & Move': BREATHING_ITEMS,
  'Questions and labels': QUESTION_ITEMS,
  Articles: ARTICLE_ITEMS,
};

const ITEMS = Object.entries(ITEMS_BY_GROUP)
  .flatMap(([group, items]) => items.map(item => ({ ...item, group })))
  .map((item, index) => ({ ...item, number: index + 1 }));

const INSTRUCTIONS = [
  'Read all of each item, and mark corrections on the page.',
  'Check each statement to verify. These rest on a secondary source, on no source, or on a product choice.',
  'Mark a decision for each item, then initial and date it.',
  'Ask to see the app too. Its drawings and on-screen prompts are not in this packet.',
];

// prettier-ignore
const STYLES = html`<style>
  @page { @bottom-center { content: counter(page); font: 8pt Helvetica, Arial, sans-serif; } }
  body { line-height: 1.2; }
  h1 { font: bold 18pt Georgia, serif; margin: 2pt 0 6pt; }
  h2 { font-size: 10.5pt; margin: 8pt 0 2pt; }
  p, ul, ol { margin-bottom: 5pt; }
  ul, ol { padding-left: 18pt; }
  th, td { padding: 3pt 8pt 3pt 0; border-bottom: 0.5pt solid; }
  th { width: 30%; }
  small { font-size: 8pt; font-weight: normal; }
  article { break-before: page; }
  header { border-bottom: 1.5pt solid; margin-bottom: 8pt; }
  footer { break-inside: avoid; border: 1pt solid; margin: 8pt 1pt 0; padding: 0 8pt 8pt; }
  .columns { columns: 2; column-gap: 20pt; }
  .source { margin-bottom: 1pt; font-size: 8pt; }
  .checkbox { margin: 2pt 0; padding-left: 14pt; text-indent: -14pt; }
  .checkbox::before { content: ''; display: inline-block; width: 7pt; height: 7pt; margin-right: 5pt; border: 1pt solid; }
  .row { display: flex; gap: 16pt; }
  .field { flex: 1; margin-top: 24pt; border-top: 0.5pt solid; font-size: 8pt; }
  @media screen { article { margin-top: 48pt; } }
</style>`;

function renderCheckboxes(labels) {
  return labels.map(label => html`<div class="checkbox">${label}</div>`);
}

function renderFields(labels) {
  return html`<div class="row">
    ${labels.map(label => html`<div class="field">${label}</div>`)}
  </div>`;
}

function renderSource(sourceId) {
  const { name, description, url, isSecondary } = getSource(sourceId);
  return html`<div class="source">
    <b>[${sourceId}]</b> ${name}, "${description}".
    ${isSecondary && html`<i>Secondary source.</i>`} ${url}
  </div>`;
}

function renderItem({
  number,
  group,
  title,
  content,
  reviewedOn,
  sourceIds = [],
  statementsToVerify = [],
}) {
  return html`<article>
    <header>
      <small>${group}. ${formatReviewNote(reviewedOn)}.</small>
      <h1>${number}. ${title}</h1>
    </header>
    ${content}
    ${sourceIds.length > 0 && renderSection('Sources', sourceIds.map(renderSource))}
    <footer>
      ${statementsToVerify.length > 0 && renderSection('Statements to verify', renderCheckboxes(statementsToVerify))}
      <h2>Decision on item ${number}: ${title}</h2>
      <div class="row">
        ${renderCheckboxes(['Approved', 'Approved with the marked changes', 'Not approved'])}
      </div>
      ${renderFields(['Initials', 'Date'])}
    </footer>
  </article>`;
}

function renderGroupContents(group) {
  const lines = ITEMS.filter(item => item.group === group).map(
    ({ number, title }) => html`<div>${number}. ${title}</div>`,
  );
  return renderSection(group, lines);
}

function renderCover({ version, today }) {
  return html`<header>
      <small>App version ${version}. Prepared ${formatFullDate(today)}.</small>
      <h1>${TITLE}</h1>
    </header>
    <p>
      Meadowlark is a phone app for adults with COPD in the US, and for their
      caregivers. It must never diagnose, advise on a dose or an oxygen flow, or
      reassure.
      <b>A language model wrote this content</b> from the sources listed with
      each item. The sources vary in age. A secondary source is a copy, a lay
      page or a commercial page.
    </p>
    ${renderSection('How to review', renderNumberedList(INSTRUCTIONS))}
    ${renderColumns(Object.keys(ITEMS_BY_GROUP).map(renderGroupContents))}
    <footer>
      <h2>Reviewer</h2>
      ${renderFields(['Name', 'Credentials and license number'])}
      ${renderFields(['Signature', 'Date'])}
    </footer>`;
}

/** Returns the HTML source: a cover, then each item with its sources and sign-off lines. */
export function renderReviewPacket({ version, today }) {
  return renderPrintDocument({
    title: TITLE,
    styles: STYLES,
    body: html`${renderCover({ version, today })}${ITEMS.map(renderItem)}`,
  });
}
