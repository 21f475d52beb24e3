import { parseInstant } from '../../../../test/createTestServices';
import {
  addDailyCheckIns,
  buildCheckIn,
  buildExacerbation,
} from '../../../../test/factories/checkIns';
import {
  addFullRegimen,
  addTestMedication,
} from '../../../../test/factories/medications';
import {
  buildAppointment,
  buildQuestion,
  createSummaryServices,
} from '../../../../test/factories/summary';
import {
  createReading,
  createSputumEntry,
} from '../../../../test/factories/trackers';
import { getDocumentText } from '../../../../test/getDocumentText';
import { updateProfile } from '../../../database/profileRepository';
import { loadSummary } from '../../../services/loadSummary';
import { changeMedication } from '../../../services/medications';
import { renderSummaryHtml } from '../renderSummaryHtml';

/** Renders at 2027-03-30T09:30, and splits the text at the forced page break. */
async function renderPages(services) {
  services.clock.setNow(parseInstant('2027-03-30T09:30'));
  const source = renderSummaryHtml(await loadSummary(services));
  const firstPage = getDocumentText(
    source.split('<section class="details">')[0],
  );
  return {
    source,
    firstPage,
    laterPages: getDocumentText(source).slice(firstPage.length),
  };
}

async function renderRecords(records) {
  return renderPages(await createSummaryServices(records));
}

describe('an empty month', () => {
  it.each([
    'Questions',
    'Red zone days',
    'Yellow zone days',
    'Days with blood in mucus',
    'Days different from usual',
    'Rescue medicine uses',
    'Short courses',
    'Flare-ups in 12 months',
    'Smoke-free time',
    'Room air',
    'On oxygen',
    'Pulse',
    'Medications Taken Skipped Missed',
  ])('prints "None recorded" for %s', async label => {
    expect((await renderRecords()).firstPage).toContain(
      `${label} None recorded`,
    );
  });

  it('has no later pages', async () => {
    expect((await renderRecords()).laterPages).toBe('');
  });
});

describe('user text', () => {
  it('prints a note with markup characters in full', async () => {
    const note = 'felt <usual & "tired"';
    const { laterPages } = await renderRecords({
      checkIns: [buildCheckIn({ note })],
    });
    expect(laterPages).toContain(`Note ${note}`);
  });

  it('creates no element from any text field', async () => {
    const text = '<mark>text</mark>';
    const services = await createSummaryServices({
      now: '2027-03-28T07:00',
      appointments: [
        buildAppointment({
          clinicianName: text,
          notes: text,
          questions: [buildQuestion(text)],
        }),
      ],
      exacerbations: [buildExacerbation({ note: text })],
    });
    await updateProfile(services.database, { displayName: text });
    await addTestMedication(services, { name: text, doseText: text });
    expect((await renderPages(services)).source).not.toContain('<mark>');
  });

  it('references no external resource', async () => {
    const { source } = await renderRecords({
      readings: [createReading('2027-03-08T08:00')],
    });
    expect(source).not.toMatch(/https?:|src=|href=|url\(|@import|<script/);
  });
});

describe('page 1', () => {
  it('prints the SpO2 count, median, dated lowest and count below 88', async () => {
    const { firstPage } = await renderRecords({
      readings: [
        createReading('2027-03-08T08:00', { spo2: 86 }),
        createReading('2027-03-09T08:00', { spo2: 92 }),
      ],
    });
    expect(firstPage).toContain('Room air 2 89% 86% on Mar 8 1 of 2');
  });

  it('prints days with blood out of the days with a sputum entry', async () => {
    const { firstPage } = await renderRecords({
      sputumEntries: [
        createSputumEntry('2027-03-08T08:00', { blood: true }),
        createSputumEntry('2027-03-09T08:00'),
      ],
    });
    expect(firstPage).toContain('blood in mucus 1 of 2 logged days Mar 8');
  });

  it('prints the 12-month exacerbation counts', async () => {
    const { firstPage } = await renderRecords({
      exacerbations: [
        buildExacerbation({ tookSteroids: true }),
        buildExacerbation({
          startDate: '2026-06-01',
          endDate: '2026-06-09',
          tookSteroids: true,
          hadHospitalStay: true,
        }),
      ],
    });
    expect(firstPage).toContain(
      'Flare-ups in 12 months 2 2 with steroids, 0 with antibiotics 0 emergency visits, 1 hospital stay',
    );
  });

  it.each([
    ['2027-03-27', '3 days'],
    ['2027-04-05', 'Planned'],
  ])('prints the quit date %s as "%s"', async (localDate, expectedText) => {
    const { firstPage } = await renderRecords({ quit: { localDate } });
    expect(firstPage).toContain(`Smoke-free time ${expectedText}`);
  });

  it('prints each step of a stepped course with its dates', async () => {
    const services = await createSummaryServices({ now: '2027-03-10T07:00' });
    await addTestMedication(services, {
      startDate: '2027-03-10',
      endDate: '2027-03-14',
      courseSteps: [
        { doseText: '40 mg', dayCount: 3 },
        { doseText: '20 mg', dayCount: 2 },
      ],
    });
    expect((await renderPages(services)).firstPage).toContain(
      'Prednisone 40 mg (Mar 10–12), then 20 mg (Mar 13–14)',
    );
  });

  it('prints "None recorded" for a medication whose only dose is still due', async () => {
    const services = await createSummaryServices({ now: '2027-03-30T07:00' });
    await addTestMedication(services);
    expect((await renderPages(services)).firstPage).toContain(
      'Prednisone 10 mg · 8:00 AM None recorded',
    );
  });

  it('prints short visit notes', async () => {
    const { firstPage } = await renderRecords({
      appointments: [buildAppointment({ notes: 'Puffy ankles' })],
    });
    expect(firstPage).toContain('Notes: Puffy ankles');
  });
});

describe('later pages', () => {
  it('prints 10 mg on 03-22 after a change to 20 mg on 03-23', async () => {
    const services = await createSummaryServices({ now: '2027-03-22T07:00' });
    const medicationId = await addTestMedication(services);
    services.clock.setNow(parseInstant('2027-03-23T07:00'));
    await changeMedication(services, medicationId, { doseText: '20 mg' });
    expect((await renderPages(services)).laterPages).toContain(
      'Mar 22 Missed dose 8:00 AM Prednisone, 10 mg Tue, Mar 23 Missed dose 8:00 AM Prednisone, 20 mg',
    );
  });

  it('prints a baseline change with its value and baseline', async () => {
    const services = await createSummaryServices();
    await addDailyCheckIns(
      services,
      [...Array(14).fill(3), 6, 6],
      '2027-03-30',
    );
    expect((await renderPages(services)).laterPages).toContain(
      'Different from usual Breathlessness 6 (usual 3)',
    );
  });

  it('continues the questions that do not fit beside 12 medications', async () => {
    const questions = ['A?', 'B?', 'C?', 'D?', 'E?'].map(text =>
      buildQuestion(text),
    );
    const services = await createSummaryServices({
      appointments: [buildAppointment({ questions })],
    });
    await addFullRegimen(services);
    const { firstPage, laterPages } = await renderPages(services);
    expect(firstPage).toContain('After this page: 2 more questions A? B? C?');
    expect(laterPages).toContain('More questions D? E?');
  });

  it('prints visit notes that do not fit on page 1', async () => {
    const notes = 'x'.repeat(2000);
    const { laterPages } = await renderRecords({
      appointments: [buildAppointment({ notes })],
    });
    expect(laterPages).toContain(notes);
  });
});
