import { screen } from '@testing-library/react-native';
import { getNextAppointment } from '../../src/database/appointmentRepository';
import {
  buildAppointment,
  buildQuestion,
  createSummaryServices,
} from '../factories/summary';
import {
  advanceClock,
  enterText,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';

const APPOINTMENT = buildAppointment({
  questions: [
    buildQuestion('Can I fly?'),
    buildQuestion('Am I due for any vaccines?'),
  ],
});

async function renderPrep(appointments = []) {
  return renderApp({
    route: 'AppointmentPrep',
    services: await createSummaryServices({ appointments }),
  });
}

async function fillNewAppointment(localDate = '2027-04-02') {
  await pressButton('Add appointment');
  await enterText('Who will you see?', ' Dr. Reyes ');
  await pickValue('Date', localDate);
  await pickValue('Time', '10:00');
}

async function addQuestion(text) {
  await pressButton('Add a question');
  await enterText('Your question', text);
  await pressButton('Save');
}

function listQuestionTexts() {
  return screen
    .queryAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);
}

describe('appointments', () => {
  it('stores the trimmed form values', async () => {
    const { database } = await renderPrep();
    await fillNewAppointment();
    await pressControl('switch', 'Remind me');
    await pressButton('Save');
    expect(await getNextAppointment(database, '2027-03-30')).toMatchObject({
      clinicianName: 'Dr. Reyes',
      startsAt: '2027-04-02T10:00',
      location: null,
      reminderOn: false,
    });
  });

  it('disables Save without a time', async () => {
    await renderApp({
      route: 'AppointmentForm',
      params: { localDate: '2027-04-02' },
    });
    await enterText('Who will you see?', 'Dr. Reyes');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('shows 10:00 in New York for a time entered as 10:00 in Los Angeles', async () => {
    global.setTimeZone('America/Los_Angeles');
    const services = await renderPrep();
    await fillNewAppointment();
    await pressButton('Save');
    screen.unmount();
    global.setTimeZone('America/New_York');
    await renderApp({ route: 'AppointmentPrep', services });
    expect(screen.getByText('Friday, April 2 at 10:00 AM')).toBeOnTheScreen();
  });

  it('displays the reminder at 18:00 on the day before', async () => {
    const services = await renderPrep();
    await fillNewAppointment();
    await pressButton('Save');
    await advanceClock(services, '2027-04-01T17:59');
    expect(services.scheduler.getDisplayedReminders()).toEqual([]);
    await advanceClock(services, '2027-04-01T18:00');
    expect(services.scheduler.getDisplayedReminders()).toMatchObject([
      { title: 'You have an appointment tomorrow' },
    ]);
  });

  it('says that no reminder can come for an appointment today', async () => {
    await renderPrep();
    await fillNewAppointment('2027-03-30');
    expect(screen.getByText(/too late to remind you/)).toBeOnTheScreen();
  });

  it('keeps the form values when the write fails', async () => {
    const { databaseFile } = await renderPrep();
    await fillNewAppointment();
    databaseFile.setIsDiskFull(true);
    await pressButton('Save');
    expect(screen.getByText(/Nothing was saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Dr. Reyes')).toBeOnTheScreen();
  });

  it('keeps the questions when the date is edited', async () => {
    await renderPrep([APPOINTMENT]);
    await pressButton('Edit appointment');
    await pickValue('Date', '2027-04-09');
    await pressButton('Save');
    expect(screen.getByText('In 10 days')).toBeOnTheScreen();
    expect(listQuestionTexts()).toHaveLength(2);
  });

  it('restores a deleted appointment with its questions on Undo', async () => {
    const { database } = await renderPrep([APPOINTMENT]);
    await pressButton('Edit appointment');
    await pressButton('Delete this appointment');
    await pressButton('Delete');
    expect(screen.getByText(/No appointment is coming up/)).toBeOnTheScreen();
    await pressButton('Undo');
    expect(await getNextAppointment(database, '2027-03-30')).toEqual(
      APPOINTMENT,
    );
  });

  it('switches to the prep of another appointment', async () => {
    await renderPrep([
      APPOINTMENT,
      buildAppointment({
        id: 'later',
        startsAt: '2027-05-01T09:00',
        clinicianName: 'Rehab',
        questions: [buildQuestion('What shoes?')],
      }),
    ]);
    await pressButton(/Rehab/);
    expect(listQuestionTexts()).toEqual(['What shoes?']);
  });
});

describe('questions and notes', () => {
  it('appends a typed question', async () => {
    await renderPrep([APPOINTMENT]);
    await addQuestion('Why am I tired?');
    expect(listQuestionTexts().at(-1)).toBe('Why am I tired?');
  });

  it('adds a suggested question without an appointment', async () => {
    await renderPrep();
    await pressButton('Add a question');
    await pressControl('radio', 'Can we go over my action plan?');
    await pressButton('Save');
    expect(listQuestionTexts()).toEqual(['Can we go over my action plan?']);
  });

  it('does not suggest a question that is already listed', async () => {
    await renderPrep([APPOINTMENT]);
    await pressButton('Add a question');
    expect(
      screen.queryByRole('radio', { name: 'Am I due for any vaccines?' }),
    ).toBeNull();
  });

  it('offers no suggestion that would replace typed text', async () => {
    await renderApp({ route: 'QuestionForm' });
    await enterText('Your question', 'Why');
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('keeps a question that was written before the appointment was added', async () => {
    await renderPrep();
    await addQuestion('Why am I tired?');
    await fillNewAppointment();
    await pressButton('Save');
    expect(listQuestionTexts()).toEqual(['Why am I tired?']);
  });

  it('edits a question at its index', async () => {
    await renderPrep([APPOINTMENT]);
    await pressButton('Edit question: Can I fly?');
    await enterText('Your question', 'Can I fly in June?');
    await pressButton('Save');
    expect(listQuestionTexts()).toEqual([
      'Can I fly in June?',
      'Am I due for any vaccines?',
    ]);
  });

  it('restores a deleted question at its index on Undo', async () => {
    await renderPrep([APPOINTMENT]);
    await pressButton('Edit question: Can I fly?');
    await pressButton('Delete this question');
    await pressButton('Delete');
    expect(listQuestionTexts()).toEqual(['Am I due for any vaccines?']);
    await pressButton('Undo');
    expect(listQuestionTexts()).toEqual([
      'Can I fly?',
      'Am I due for any vaccines?',
    ]);
  });

  it('marks a question as asked', async () => {
    await renderPrep([APPOINTMENT]);
    await pressControl('checkbox', 'Can I fly?');
    expect(screen.getByRole('checkbox', { name: 'Can I fly?' })).toBeChecked();
  });

  it('saves notes', async () => {
    await renderPrep([APPOINTMENT]);
    await pressButton('Add notes');
    await enterText('Notes for this visit', 'Puffy ankles');
    await pressButton('Save');
    expect(screen.getByText('Puffy ankles')).toBeOnTheScreen();
  });
});
