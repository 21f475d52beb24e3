/** Runs seeded random sequences of commands across daylight saving changes, checking after each. */
import fc from 'fast-check';
import { createTestServices } from '../../../test/createTestServices';
import {
  listDosesOn,
  rebuildAndListReminders,
} from '../../../test/doseHelpers';
import { addTestMedication } from '../../../test/factories/medications';
import { listMedications } from '../../database/medicationRepository';
import {
  addDays,
  getInstant,
  getLocalDate,
  getLocalTime,
  getWeekday,
  listDates,
  MINUTE_MS,
} from '../../domain/dates';
import { getDoseStatus, isDoseOpen } from '../../domain/doseStatus';
import { ALL_WEEKDAYS } from '../../domain/medications';
import { MAX_PLANNED_COUNT } from '../../domain/reminders/planReminders';
import { recordDoses } from '../intakes';
import { changeMedication } from '../medications';
import { syncDoseEvents } from '../syncDoseEvents';

const STARTS = [
  ['America/New_York', '2027-03-12'],
  ['America/New_York', '2027-11-05'],
  ['America/Los_Angeles', '2027-03-12'],
  ['Pacific/Honolulu', '2027-03-12'],
  ['Australia/Sydney', '2027-04-02'],
  ['Australia/Sydney', '2027-10-01'],
];
const TIMES = [
  '00:00',
  '01:30',
  '02:30',
  '06:00',
  '08:00',
  '12:00',
  '16:00',
  '20:00',
  '22:30',
  '23:59',
];

const scheduleArbitrary = fc.record({
  times: fc.subarray(TIMES, { minLength: 1 }),
  days: fc.oneof(
    fc.constant(ALL_WEEKDAYS),
    fc.subarray(ALL_WEEKDAYS, { minLength: 1 }),
  ),
  doseText: fc.constantFrom('10 mg', '20 mg'),
});
const commandArbitrary = fc.record({
  type: fc.constantFrom(
    'add',
    'edit',
    'edit',
    'togglePause',
    'archive',
    'taken',
    'skipped',
    'wait',
    'wait',
    'close',
  ),
  targetIndex: fc.nat(),
  schedule: scheduleArbitrary,
  minuteCount: fc.integer({ min: 1, max: 24 * 60 }),
});

async function runCommand(
  services,
  { type, targetIndex, schedule, minuteCount },
  { now, today, doses, medications },
) {
  const pickTarget = items => items[targetIndex % items.length];
  const medication = pickTarget(medications);
  const dose = pickTarget(doses.filter(({ localDate }) => localDate === today));
  const recordDose = () =>
    dose && recordDoses(services, { doseIds: [dose.id], status: type });
  const commands = {
    add: () => addTestMedication(services, schedule),
    edit: () => changeMedication(services, medication.id, schedule),
    togglePause: () =>
      changeMedication(services, medication.id, {
        pausedAt: medication.pausedAt ? null : now,
      }),
    archive: () =>
      changeMedication(services, medication.id, { archived: true }),
    taken: recordDose,
    skipped: recordDose,
    wait: () =>
      services.clock
        .setNow(now + minuteCount * MINUTE_MS)
        .then(() => syncDoseEvents(services)),
    close: () => services.clock.setNow(now + 9 * minuteCount * MINUTE_MS),
  };
  await commands[type]();
  services.scheduler.fireDueReminders();
}

async function readState(services, startDate) {
  const now = services.clock.getNow();
  const today = getLocalDate(now);
  return {
    now,
    today,
    doses: await listDosesOn(services, startDate, addDays(today, 7)),
    medications: await listMedications(services.database),
    reminders: await rebuildAndListReminders(services),
  };
}

function expectAfterEveryCommand(checkTransition) {
  const commandsArbitrary = fc.array(commandArbitrary, {
    minLength: 8,
    maxLength: 20,
  });
  const property = fc.asyncProperty(
    fc.constantFrom(...STARTS),
    scheduleArbitrary,
    commandsArbitrary,
    async ([timeZone, startDate], schedule, commands) => {
      global.setTimeZone(timeZone);
      const services = await createTestServices({ now: `${startDate}T07:00` });
      await addTestMedication(services, schedule);
      let before = await readState(services, startDate);
      for (const command of commands) {
        await runCommand(services, command, before);
        const after = await readState(services, startDate);
        checkTransition({ command, before, after });
        before = after;
      }
    },
  );
  return fc.assert(property, { seed: 20270314, numRuns: 40 });
}

const getDoseKey = ({ medicationId, localDate, localTime }) =>
  `${medicationId} ${localDate} ${localTime}`;

test('no dose is duplicated', () =>
  expectAfterEveryCommand(({ after }) => {
    expect(new Set(after.doses.map(getDoseKey)).size).toBe(after.doses.length);
  }));

test('every elapsed day has the doses of the schedule that applied to it', () =>
  expectAfterEveryCommand(({ before, after }) => {
    const elapsedDates = listDates({
      startDate: addDays(before.today, 1),
      endDate: after.today,
    });
    const expectedKeys = before.medications
      .filter(({ archived, pausedAt }) => !archived && !pausedAt)
      .flatMap(({ id: medicationId, days, times }) =>
        elapsedDates
          .filter(localDate => days.includes(getWeekday(localDate)))
          .flatMap(localDate =>
            times.map(localTime =>
              getDoseKey({ medicationId, localDate, localTime }),
            ),
          ),
      );
    const keys = after.doses
      .filter(dose => elapsedDates.includes(dose.localDate))
      .map(getDoseKey);
    expect(keys.sort()).toEqual(expectedKeys.sort());
  }));

test('history changes only by recording a missed dose', () =>
  expectAfterEveryCommand(({ command, before, after }) => {
    const isRecording = ['taken', 'skipped'].includes(command.type);
    const history = before.doses.filter(dose =>
      isRecording ? dose.status !== 'due' : !isDoseOpen(dose, before.now),
    );
    const dosesById = new Map(after.doses.map(dose => [dose.id, dose]));
    expect(history.map(({ id }) => dosesById.get(id))).toEqual(history);
  }));

test('the pending reminders of the next 7 days are the soonest unrecorded doses', () =>
  expectAfterEveryCommand(({ after: { now, today, doses, reminders } }) => {
    const windowEnd = getInstant(addDays(today, 7), getLocalTime(now));
    const upcomingDoses = doses.filter(
      dose =>
        getDoseStatus(dose, now) === 'upcoming' &&
        dose.scheduledAt <= windowEnd,
    );
    const instants = [...new Set(upcomingDoses.map(dose => dose.scheduledAt))]
      .sort()
      .slice(0, MAX_PLANNED_COUNT);
    const listIdsAt = instant =>
      upcomingDoses
        .filter(dose => dose.scheduledAt === instant)
        .map(dose => dose.id);
    expect(
      reminders
        .filter(({ firesAt }) => firesAt <= windowEnd)
        .map(({ firesAt, payload }) => [firesAt, payload.doseIds]),
    ).toEqual(instants.map(instant => [instant, listIdsAt(instant)]));
  }));
