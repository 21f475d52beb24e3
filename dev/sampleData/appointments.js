import { addDays } from '../../src/domain/dates';
import { insertAppointments } from './bulkInserts';

const VISIT_INTERVAL_DAYS = 120;
const LAST_VISIT_DAYS_AGO = 13;

/** A follow-up visit after each sample exacerbation, and two upcoming appointments. */
export function seedAppointments({ database, createId, today, days }) {
  const createQuestions = (texts, isAsked) =>
    texts.map(text => ({ id: createId(), text, isAsked }));
  const pastAppointments = days
    .filter(day => day.daysAgo % VISIT_INTERVAL_DAYS === LAST_VISIT_DAYS_AGO)
    .map(({ localDate }) => ({
      id: createId(),
      startsAt: `${localDate}T14:15`,
      clinicianName: 'Dr. Lindqvist',
      location: 'Allston Family Practice',
      questions: createQuestions(['When can I start my walks again?'], true),
      notes: 'Bring all my inhalers next time.',
      reminderOn: true,
    }));
  return insertAppointments(database, [
    ...pastAppointments,
    {
      id: createId(),
      startsAt: `${addDays(today, 3)}T10:30`,
      clinicianName: 'Dr. Okafor',
      location: 'Riverside Lung Clinic, Suite 210',
      questions: createQuestions(
        [
          'Why am I more short of breath on the stairs?',
          'Can you watch how I use my inhaler?',
          'What do I need to arrange to fly in June?',
        ],
        false,
      ),
      notes: 'My ankles have been puffy in the evening.',
      reminderOn: true,
    },
    {
      id: createId(),
      startsAt: `${addDays(today, 16)}T13:00`,
      clinicianName: 'Pulmonary rehab',
      location: 'Riverside Hospital',
      questions: [],
      notes: null,
      reminderOn: false,
    },
  ]);
}
