/** An appointment's `startsAt` is a wall-clock time, 'YYYY-MM-DDTHH:mm'. */
import * as v from 'valibot';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from './fieldSchemas';

/** The local time of the reminder on the day before an appointment. */
export const APPOINTMENT_REMINDER_TIME = '18:00';

const MAX_LOCATION_LENGTH = 120;
const MAX_QUESTION_LENGTH = 240;

/** The stored value of the `questions` columns. */
export const storedQuestionsSchema = v.array(
  v.object({
    id: v.string(),
    text: v.pipe(v.string(), v.nonEmpty()),
    isAsked: v.boolean(),
  }),
);

export const appointmentFormSchema = v.pipe(
  v.object({
    clinicianName: createRequiredTextSchema('Enter who you will see.'),
    localDate: v.string('Choose a date.'),
    localTime: v.string('Choose a time.'),
    location: createOptionalTextSchema(MAX_LOCATION_LENGTH),
    reminderOn: v.boolean(),
  }),
  v.transform(({ localDate, localTime, ...details }) => ({
    ...details,
    startsAt: `${localDate}T${localTime}`,
  })),
);

export const questionFormSchema = v.object({
  text: createRequiredTextSchema('Enter your question.', MAX_QUESTION_LENGTH),
});

export const notesFormSchema = v.object({ notes: createOptionalTextSchema() });

export function getAppointmentDate({ startsAt }) {
  return startsAt.split('T')[0];
}

export function getAppointmentTime({ startsAt }) {
  return startsAt.split('T')[1];
}

/** Replaces the question with the same id, or else inserts `question` at `index`. */
export function upsertQuestion(questions, question, index = questions.length) {
  return questions.some(({ id }) => id === question.id)
    ? questions.map(stored => (stored.id === question.id ? question : stored))
    : [...questions.slice(0, index), question, ...questions.slice(index)];
}
