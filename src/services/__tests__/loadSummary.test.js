import {
  createTestServices,
  parseInstant,
} from '../../../test/createTestServices';
import {
  addDailyCheckIns,
  buildCheckIn,
  buildExacerbation,
} from '../../../test/factories/checkIns';
import {
  addTestMedication,
  RESCUE_INHALER,
} from '../../../test/factories/medications';
import {
  buildAppointment,
  buildQuestion,
  createSummaryServices,
} from '../../../test/factories/summary';
import {
  createReading,
  createSputumEntry,
} from '../../../test/factories/trackers';
import { logUse, recordDoses } from '../intakes';
import { listDoses } from '../listDoses';
import { loadSummary } from '../loadSummary';
import { changeMedication } from '../medications';

async function summarizeRecords(records) {
  return loadSummary(await createSummaryServices(records));
}

function loadSummaryAt(services, localDateTime) {
  services.clock.setNow(parseInstant(localDateTime));
  return loadSummary(services);
}

describe('range', () => {
  it('covers 03-01 through the 08:15 reading when now is 03-30 09:30', async () => {
    const summary = await summarizeRecords({
      readings: [
        '2027-02-28T23:59',
        '2027-03-01T00:00',
        '2027-03-30T08:15',
      ].map(time => createReading(time)),
    });
    expect(
      summary.days.flatMap(day => day.readings.map(({ id }) => id)),
    ).toEqual(['2027-03-01T00:00', '2027-03-30T08:15']);
  });

  it('does not count a day with only a missed dose as recorded', async () => {
    const services = await createTestServices({ now: '2027-03-28T07:00' });
    await addTestMedication(services);
    const summary = await loadSummaryAt(services, '2027-03-30T09:30');
    expect(summary.recordedDates).toEqual([]);
  });

  it('excludes an exacerbation that ended before the last 12 months', async () => {
    const { exacerbations } = await summarizeRecords({
      exacerbations: ['2026-03-30', '2026-03-31'].map(date =>
        buildExacerbation({ startDate: date, endDate: date }),
      ),
    });
    expect(exacerbations).toMatchObject([{ startDate: '2026-03-31' }]);
  });
});

describe('readings', () => {
  const readings = [
    createReading('2027-03-05T08:00', { spo2: 87, pulse: 80 }),
    createReading('2027-03-06T08:00', { spo2: 88, pulse: null }),
    createReading('2027-03-07T08:00', { spo2: null, pulse: 100 }),
    createReading('2027-03-08T08:00', {
      spo2: 96,
      pulse: null,
      onOxygen: true,
    }),
  ];

  it('keeps SpO2 on room air apart from SpO2 on oxygen', async () => {
    expect((await summarizeRecords({ readings })).spo2).toMatchObject({
      roomAir: { count: 2, median: 87.5 },
      onOxygen: { count: 1, median: 96 },
    });
  });

  it('counts 87 and not 88 as below the threshold', async () => {
    expect((await summarizeRecords({ readings })).spo2.roomAir.lowCount).toBe(
      1,
    );
  });

  it('dates a tied lowest SpO2 by its latest reading', async () => {
    const { spo2 } = await summarizeRecords({
      readings: [...readings, createReading('2027-03-20T08:00', { spo2: 87 })],
    });
    expect(spo2.roomAir.lowestReading.localDate).toBe('2027-03-20');
  });

  it('returns a mean of 90 for pulse 80, blank and 100', async () => {
    expect((await summarizeRecords({ readings })).pulse).toEqual({
      count: 2,
      mean: 90,
      min: 80,
      max: 100,
    });
  });

  it('counts a symptom once for each day', async () => {
    const { symptoms } = await summarizeRecords({
      readings: ['2027-03-05T08:00', '2027-03-05T18:00'].map(time =>
        createReading(time, { symptoms: ['cough'] }),
      ),
    });
    expect(symptoms).toEqual([{ symptom: 'cough', dayCount: 1 }]);
  });
});

describe('flagged days', () => {
  it('counts a day that went from red to yellow as a red day only', async () => {
    const summary = await summarizeRecords({
      checkIns: [
        buildCheckIn({
          localDate: '2027-03-02',
          breathlessness: 6,
          peakZone: 'red',
        }),
      ],
    });
    expect(summary).toMatchObject({
      redDates: ['2027-03-02'],
      yellowDates: [],
    });
  });

  it('counts two entries with blood on one date as one day', async () => {
    const { bloodDates } = await summarizeRecords({
      sputumEntries: ['2027-03-08T08:00', '2027-03-08T20:00'].map(time =>
        createSputumEntry(time, { blood: true }),
      ),
    });
    expect(bloodDates).toEqual(['2027-03-08']);
  });

  it('finds a baseline change on the first day from records before the range', async () => {
    const services = await createSummaryServices();
    await addDailyCheckIns(
      services,
      [...Array(14).fill(1), 4, 4],
      '2027-03-01',
    );
    expect((await loadSummary(services)).baselineChangeDates).toEqual([
      '2027-03-01',
    ]);
  });
});

describe('medications', () => {
  let services;

  beforeEach(async () => {
    services = await createTestServices({ now: '2027-03-27T07:00' });
  });

  it.each([
    ['excludes a due dose from', '09:59', 3],
    ['adds a missed dose to', '10:00', 4],
  ])('%s the denominator at %s', async (_, localTime, expectedCount) => {
    await addTestMedication(services);
    const { medicationRows } = await loadSummaryAt(
      services,
      `2027-03-30T${localTime}`,
    );
    expect(medicationRows[0].doseCounts.totalCount).toBe(expectedCount);
  });

  it('counts taken, skipped and missed doses separately', async () => {
    await addTestMedication(services);
    const { range } = await loadSummaryAt(services, '2027-03-30T09:30');
    const [firstDose, secondDose] = await listDoses(services, range);
    await recordDoses(services, { doseIds: [firstDose.id], status: 'taken' });
    await recordDoses(services, {
      doseIds: [secondDose.id],
      status: 'skipped',
    });
    expect((await loadSummary(services)).medicationRows[0].doseCounts).toEqual({
      takenCount: 1,
      skippedCount: 1,
      missedCount: 1,
      totalCount: 3,
    });
  });

  it.each([
    ['keeps', 'inside', '2027-03-30T09:30', 1],
    ['omits', 'before', '2027-05-30T09:30', 0],
  ])(
    '%s an archived medication whose doses are %s the range',
    async (_verb, _position, now, expectedRowCount) => {
      const medicationId = await addTestMedication(services);
      services.clock.setNow(parseInstant('2027-03-28T12:00'));
      await changeMedication(services, medicationId, { archived: true });
      expect((await loadSummaryAt(services, now)).medicationRows).toHaveLength(
        expectedRowCount,
      );
    },
  );

  it('omits a course that ended before the range', async () => {
    await addTestMedication(services, {
      startDate: '2027-03-27',
      endDate: '2027-03-31',
    });
    expect(
      (await loadSummaryAt(services, '2027-04-30T09:30')).medicationRows,
    ).toEqual([]);
  });

  it('does not count other as-needed uses as rescue uses', async () => {
    for (const isRescue of [true, false]) {
      await logUse(
        services,
        await addTestMedication(services, { ...RESCUE_INHALER, isRescue }),
      );
    }
    expect((await loadSummary(services)).rescueUseCount).toBe(1);
  });
});

it('lists unasked questions before asked ones', async () => {
  const { questions } = await summarizeRecords({
    appointments: [
      buildAppointment({
        questions: [buildQuestion('First?', true), buildQuestion('Second?')],
      }),
    ],
  });
  expect(questions.map(({ text }) => text)).toEqual(['Second?', 'First?']);
});
