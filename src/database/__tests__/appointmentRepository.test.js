import {
  buildAppointment,
  buildQuestion,
  createSummaryServices,
} from '../../../test/factories/summary';
import {
  findPrep,
  getNextAppointment,
  getPrep,
  listAppointmentsByDateRange,
  saveAppointment,
  updatePrep,
} from '../appointmentRepository';

const TODAY = '2027-03-30';
const PREP = { questions: [buildQuestion('Why?')], notes: 'Puffy ankles' };

/** Each appointment's id is its `startsAt`. */
async function createAppointmentDatabase(startTimes = []) {
  const { database } = await createSummaryServices({
    appointments: startTimes.map(startsAt =>
      buildAppointment({ id: startsAt, startsAt }),
    ),
  });
  return database;
}

it('lists the first and the last minute of a date range', async () => {
  const database = await createAppointmentDatabase([
    '2027-02-28T23:59',
    '2027-03-01T00:00',
    '2027-03-31T23:59',
    '2027-04-01T00:00',
  ]);
  const appointments = await listAppointmentsByDateRange(database, {
    startDate: '2027-03-01',
    endDate: '2027-03-31',
  });
  expect(appointments.map(({ id }) => id)).toEqual([
    '2027-03-01T00:00',
    '2027-03-31T23:59',
  ]);
});

it('returns an appointment as the next one for its whole day', async () => {
  const database = await createAppointmentDatabase([
    '2027-03-29T23:00',
    '2027-03-30T00:00',
    '2027-03-31T08:00',
  ]);
  expect((await getNextAppointment(database, TODAY)).id).toBe(
    '2027-03-30T00:00',
  );
});

it('finds the next appointment when the requested one does not exist', async () => {
  const database = await createAppointmentDatabase(['2027-04-02T10:30']);
  const { appointment } = await findPrep(database, {
    appointmentId: 'deleted',
    today: TODAY,
  });
  expect(appointment.id).toBe('2027-04-02T10:30');
});

it('rejects a prep change for an appointment that does not exist', async () => {
  const database = await createAppointmentDatabase();
  await expect(updatePrep(database, 'deleted', () => PREP)).rejects.toThrow(
    'appointmentId=deleted',
  );
});

describe('unscheduled prep', () => {
  let database;

  beforeEach(async () => {
    database = await createAppointmentDatabase();
    await updatePrep(database, null, () => PREP);
  });

  it('moves to a saved upcoming appointment', async () => {
    await saveAppointment(database, buildAppointment(), TODAY);
    expect(await getPrep(database, 'appointment-1')).toMatchObject(PREP);
    expect(await getPrep(database, null)).toMatchObject({
      questions: [],
      notes: null,
    });
  });

  it('does not move to a saved past appointment', async () => {
    await saveAppointment(
      database,
      buildAppointment({ startsAt: '2027-03-29T10:00' }),
      TODAY,
    );
    expect(await getPrep(database, null)).toMatchObject(PREP);
  });

  it('follows the questions and notes that the appointment already has', async () => {
    await saveAppointment(
      database,
      buildAppointment({
        questions: [buildQuestion('When?')],
        notes: 'Bring inhalers',
      }),
      TODAY,
    );
    expect(await getPrep(database, 'appointment-1')).toMatchObject({
      questions: [{ text: 'When?' }, { text: 'Why?' }],
      notes: 'Bring inhalers\n\nPuffy ankles',
    });
  });
});
