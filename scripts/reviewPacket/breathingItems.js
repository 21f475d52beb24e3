import {
  RECOVERY_GUIDANCE,
  RECOVERY_POSITIONS,
  RECOVERY_REFERENCES,
} from '../../src/content/recoveryPositions';
import { TECHNIQUES } from '../../src/content/techniques';
import { FINISH_MESSAGES } from '../../src/content/techniques/finishMessages';
import { formatList } from '../../src/utils/formatText';
import { html } from '../../src/utils/html';
import {
  renderBulletList,
  renderNumberedList,
  renderSection,
  renderTable,
} from './markup';

function renderStage({ preparation, phases, repeatCount }) {
  const lines = [preparation, ...phases]
    .filter(Boolean)
    .map(
      ({ instruction, detail, counts }) =>
        html`<div><b>${instruction}.</b> ${detail} (${counts} counts)</div>`,
    );
  return [lines, repeatCount && html`<i>${repeatCount} times</i>`];
}

function createTechniqueItem(technique) {
  return {
    ...technique,
    content: [
      html`<p>${technique.purpose}. ${technique.summary}</p>`,
      renderSection('Posture', technique.posture),
      renderSection('Steps', renderNumberedList(technique.steps)),
      renderSection('When to stop', renderBulletList(technique.whenToStop)),
      renderSection(
        'Guided sequence',
        renderNumberedList(technique.stages.map(renderStage)),
      ),
      renderSection(
        'Lengths offered',
        `${formatList(technique.lengthOptions)} ${technique.lengthUnit}s`,
      ),
    ],
  };
}

export const BREATHING_ITEMS = [
  ...TECHNIQUES.map(createTechniqueItem),
  {
    ...RECOVERY_REFERENCES,
    title: 'Recovery positions',
    content: [
      html`<p>${RECOVERY_GUIDANCE}</p>`,
      renderTable(
        RECOVERY_POSITIONS.map(({ title, steps }) => [title, steps.join(' ')]),
      ),
    ],
  },
  {
    title: 'After a session',
    content: renderTable(
      Object.values(FINISH_MESSAGES).map(({ heading, advice }) => [
        heading,
        advice,
      ]),
    ),
  },
];
