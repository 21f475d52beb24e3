/** Questions and labels. They make no clinical claim, so they cite no source. */
import { CHECK_IN_QUESTIONS } from '../../src/content/checkIn';
import { CARE_LABELS } from '../../src/content/exacerbations';
import {
  SPUTUM_AMOUNT_LABELS,
  SPUTUM_COLOR_LABELS,
  SPUTUM_THICKNESS_LABELS,
} from '../../src/content/sputum';
import { SUGGESTED_QUESTIONS } from '../../src/content/suggestedQuestions';
import { SUMMARY_DEFINITIONS } from '../../src/content/summary';
import { SYMPTOM_LABELS } from '../../src/content/symptoms';
import { EMERGENCY_SYMPTOMS } from '../../src/domain/readings';
import { html } from '../../src/utils/html';
import { renderBulletList, renderSection, renderTable } from './markup';

function renderQuestion({ prompt, hint, options }) {
  const answers = options.map(({ value, label }) => `${label} (${value})`);
  return renderSection(prompt, html`${hint}<br /><i>${answers.join(', ')}</i>`);
}

function joinLabels(labelsByValue) {
  return Object.values(labelsByValue).join(', ');
}

export const QUESTION_ITEMS = [
  {
    title: 'Daily Check-in',
    content: [
      CHECK_IN_QUESTIONS.map(renderQuestion),
      renderSection(
        'Definitions in the visit summary',
        renderBulletList(SUMMARY_DEFINITIONS),
      ),
    ],
    statementsToVerify: [
      'The questions and zone thresholds are product choices, not a validated instrument',
    ],
  },
  {
    title: 'Choices in the logs',
    content: renderTable([
      ['Symptoms', joinLabels(SYMPTOM_LABELS)],
      [
        'Symptoms that show the emergency message',
        EMERGENCY_SYMPTOMS.map(symptom => SYMPTOM_LABELS[symptom]).join(', '),
      ],
      ['Mucus color', joinLabels(SPUTUM_COLOR_LABELS)],
      ['Mucus amount', joinLabels(SPUTUM_AMOUNT_LABELS)],
      ['Mucus thickness', joinLabels(SPUTUM_THICKNESS_LABELS)],
      ['Care during a flare-up', joinLabels(CARE_LABELS)],
    ]),
  },
  {
    title: 'Suggested questions for a visit',
    content: renderBulletList(SUGGESTED_QUESTIONS),
  },
];
