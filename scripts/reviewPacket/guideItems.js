import { AQI_CATEGORY_TEXT, AQI_GUIDE } from '../../src/content/airQuality';
import {
  EMERGENCY_GUIDE,
  EMERGENCY_STATEMENT,
} from '../../src/content/emergency';
import { MILESTONES } from '../../src/content/milestones';
import { DISCLAIMER, EMERGENCY_NOTICE } from '../../src/content/notices';
import { LOW_SPO2_DETAIL } from '../../src/content/symptoms';
import { OXIMETER_GUIDE, QUIT_GUIDE } from '../../src/content/trackerGuides';
import { LOW_SPO2_THRESHOLD } from '../../src/domain/readings';
import { html } from '../../src/utils/html';
import {
  renderBulletList,
  renderCitedText,
  renderNumberedList,
  renderSection,
  renderTable,
} from './markup';

export const GUIDE_ITEMS = [
  {
    ...EMERGENCY_GUIDE,
    content: [
      renderBulletList(EMERGENCY_GUIDE.signs),
      renderSection(EMERGENCY_NOTICE.title, EMERGENCY_NOTICE.message),
      renderSection(DISCLAIMER.title, DISCLAIMER.message),
      renderSection('First line of the emergency sheet', EMERGENCY_STATEMENT),
    ],
  },
  {
    ...OXIMETER_GUIDE,
    content: [
      renderNumberedList(OXIMETER_GUIDE.steps),
      renderSection('Limits', renderBulletList(OXIMETER_GUIDE.limits)),
      renderSection(OXIMETER_GUIDE.adviceTitle, OXIMETER_GUIDE.advice),
      renderSection(
        `Added to the clinician reminder below ${LOW_SPO2_THRESHOLD}%`,
        LOW_SPO2_DETAIL,
      ),
    ],
  },
  {
    ...AQI_GUIDE,
    title: 'Air quality guidance',
    content: renderTable(
      Object.values(AQI_CATEGORY_TEXT).map(({ name, guidance }) => [
        name,
        guidance,
      ]),
    ),
  },
  {
    ...QUIT_GUIDE,
    content: [
      html`<p>${QUIT_GUIDE.body}</p>`,
      renderSection(QUIT_GUIDE.oxygenWarningTitle, QUIT_GUIDE.oxygenWarning),
      renderSection('Starting again', QUIT_GUIDE.restartMessage),
      renderSection(
        'Quit line',
        renderBulletList(Object.values(QUIT_GUIDE.quitLine)),
      ),
    ],
  },
  {
    title: 'Quit-smoking milestones',
    content: renderTable(
      MILESTONES.map(({ title, body, sourceIds }) => [
        title,
        renderCitedText(body, sourceIds),
      ]),
    ),
    sourceIds: [
      ...new Set(MILESTONES.flatMap(milestone => milestone.sourceIds)),
    ],
    statementsToVerify: MILESTONES.flatMap(
      milestone => milestone.statementsToVerify,
    ),
  },
];
