import { INHALER_DEVICES } from '../../src/content/inhalers';
import {
  COACH_ENDING,
  LEAFLET_NOTE,
  TIMER_FINISH_MESSAGES,
} from '../../src/content/inhalers/coach';
import { html } from '../../src/utils/html';
import {
  renderBulletList,
  renderCitedText,
  renderColumns,
  renderNumberedList,
  renderSection,
} from './markup';

function formatTimer({ kind, durationSeconds }) {
  return `Optional ${durationSeconds}-second timer, then "${TIMER_FINISH_MESSAGES[kind]}"`;
}

function renderStep({ title, text, timer, sourceIds }) {
  return html`<b>${title}</b><br />${renderCitedText(text, sourceIds)}
    ${timer && html`<i>${formatTimer(timer)}</i>`}`;
}

function renderTopic({ title, items, sourceIds }) {
  return renderSection(
    renderCitedText(title, sourceIds),
    renderBulletList(items),
  );
}

export const INHALER_ITEMS = INHALER_DEVICES.map(device => ({
  ...device,
  content: renderColumns([
    html`<p>${device.description}</p>`,
    renderSection('Steps', renderNumberedList(device.steps.map(renderStep))),
    renderSection(COACH_ENDING.title, `${COACH_ENDING.text} ${LEAFLET_NOTE}`),
    Object.values(device.topics).map(renderTopic),
  ]),
}));
