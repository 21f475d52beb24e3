import { fireEvent, screen } from '@testing-library/react-native';
import { insertReadings } from '../../dev/sampleData/bulkInserts';
import { listDates } from '../../src/domain/dates';
import { recordDoses } from '../../src/services/intakes';
import { listDoses } from '../../src/services/listDoses';
import { parseInstant } from '../createTestServices';
import { addTestMedication } from '../factories/medications';
import {
  buildAppointment,
  buildQuestion,
  createSummaryServices,
} from '../factories/summary';
import { createReading } from '../factories/trackers';
import { getDocumentText } from '../getDocumentText';
import {
  advanceClock,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../renderApp';

const NOW = '2027-03-30T09:30';
const RANGE = { startDate: '2027-03-01', endDate: '2027-03-30' };

/** A daily 08:15 reading of 91%, and a daily tablet that is taken except on 03-12. */
async function createLoggedMonthServices() {
  const services = await createSummaryServices({ now: '2027-03-01T07:00' });
  await addTestMedication(services);
  services.clock.setNow(parseInstant(NOW));
  await insertReadings(
    services.database,
    listDates(RANGE).map(date => createReading(`${date}T08:15`, { spo2: 91 })),
  );
  const doses = await listDoses(services, RANGE);
  await recordDoses(services, {
    doseIds: doses
      .filter(dose => dose.localDate !== '2027-03-12')
      .map(dose => dose.id),
    status: 'taken',
  });
  return services;
}

it('acceptance 11: the export preview and its PDF list readings and missed doses', async () => {
  const { sharing } = await renderApp({
    route: 'AppointmentPrep',
    services: await createLoggedMonthServices(),
  });
  await pressButton('Preview and export');
  expect(screen.getAllByText('91%, pulse 78, on room air')).not.toHaveLength(0);
  expect(screen.getByText('Friday, March 12')).toBeOnTheScreen();
  expect(screen.getByText('Missed dose, 8:00 AM')).toBeOnTheScreen();

  await pressButton('Share PDF');
  const pdfText = getDocumentText(sharing.sharedFiles[0].content);
  expect(pdfText.match(/Reading 8:15 AM 91%/g)).toHaveLength(30);
  expect(pdfText).toContain('Mar 12 Missed dose 8:00 AM Prednisone, 10 mg');
});

it('tap budget: shares the summary in 4 taps from Today', async () => {
  const { sharing } = await renderApp({ now: NOW });
  await pressControl('tab', /My COPD/);
  await pressButton(/Appointment Prep/);
  await pressButton('Preview and export');
  await pressButton('Share PDF');
  expect(sharing.sharedFiles).toMatchObject([
    {
      uri: 'file:///cache/exports/COPD-summary-2027-03-30.pdf',
      mimeType: 'application/pdf',
    },
  ]);
});

describe('SummaryPreview', () => {
  it('pages back to the first day', async () => {
    await renderApp({
      route: 'SummaryPreview',
      services: await createLoggedMonthServices(),
    });
    for (let pageIndex = 0; pageIndex < 3; pageIndex += 1) {
      await pressButton('Show earlier days: Day by day');
    }
    expect(screen.getAllByText('91%, pulse 78, on room air')).toHaveLength(30);
  });

  it('counts a dose that turns missed while the screen is open', async () => {
    const services = await createSummaryServices({ now: '2027-03-30T07:00' });
    await addTestMedication(services);
    await renderApp({ route: 'SummaryPreview', services });
    await advanceClock(services, '2027-03-30T10:00');
    expect(screen.getByText('Skipped 0, missed 1')).toBeOnTheScreen();
  });

  it('shows the questions of the requested appointment', async () => {
    const services = await createSummaryServices({
      appointments: [
        buildAppointment(),
        buildAppointment({
          id: 'later',
          startsAt: '2027-05-01T09:00',
          questions: [buildQuestion('Can I fly?')],
        }),
      ],
    });
    await renderApp({
      route: 'SummaryPreview',
      params: { appointmentId: 'later' },
      services,
    });
    expect(screen.getByText('Can I fly?')).toBeOnTheScreen();
  });

  it('offers Retry and no export when the summary cannot be read', async () => {
    const { databaseFile } = await renderApp({ route: 'AppointmentPrep' });
    databaseFile.setStatementListener(() => {
      throw new Error('disk I/O error');
    });
    await pressButton('Preview and export');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  });
});

describe('DocumentActions', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ route: 'SummaryPreview', now: NOW });
  });

  it('prints the same document that it shares', async () => {
    await pressButton('Print');
    await pressButton('Share PDF');
    expect(services.printer.printedDocuments).toEqual([
      services.sharing.sharedFiles[0].content,
    ]);
  });

  it('opens one share sheet for a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Share PDF' });
    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(services.sharing.sharedFiles).toHaveLength(1);
  });

  it('disables both buttons while the PDF is being created', async () => {
    jest
      .spyOn(services.printer, 'createPdf')
      .mockReturnValue(new Promise(() => {}));
    await runAndSettle(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Share PDF' }));
    });
    expect(screen.getByRole('button', { name: 'Preparing…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  });

  it.each([
    ['Print', 'printHtml', /This did not print/],
    ['Share PDF', 'createPdf', /The PDF was not shared/],
  ])(
    'shows a failure of %s until a retry succeeds',
    async (label, methodName, expectedMessage) => {
      jest
        .spyOn(services.printer, methodName)
        .mockRejectedValueOnce(new Error('disk is full'));
      await pressButton(label);
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      await pressButton(label);
      expect(screen.queryByText(expectedMessage)).toBeNull();
    },
  );
});
