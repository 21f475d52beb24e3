import { screen } from '@testing-library/react-native';
import { getActionPlan } from '../../src/database/actionPlanRepository';
import { createTestServices } from '../createTestServices';
import { addTestActionPlan } from '../factories/checkIns';
import { addTestMedication, RESCUE_INHALER } from '../factories/medications';
import { enterText, pressButton, renderApp } from '../renderApp';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const openRoute = route => renderApp({ services, route });

function failStatements() {
  services.databaseFile.setStatementListener(() => {
    throw new Error('unable to open database file');
  });
}

describe('Get Help', () => {
  test('tap budget: dials the emergency number in 2 taps from Today', async () => {
    await openRoute('Today');
    await pressButton(/^Get help/i);
    await pressButton('Call 911 (US)');
    expect(services.links.openedUrls).toEqual(['tel:911']);
  });

  test('names the local emergency number when none is stored', async () => {
    await openRoute('GetHelp');
    expect(screen.getByText(/^Call your local emergency number/)).toBeVisible();
  });

  test.each([
    ['Call 112', 'tel:112'],
    ['Call my clinician', 'tel:6175550142'],
  ])('"%s" opens %s', async (label, expectedUrl) => {
    await addTestActionPlan(services);
    await openRoute('GetHelp');
    await pressButton(label);
    expect(services.links.openedUrls).toEqual([expectedUrl]);
  });

  test('shows the red zone steps', async () => {
    await addTestActionPlan(services);
    await openRoute('GetHelp');
    expect(screen.getByText('Unlock the door')).toBeVisible();
  });

  test('shows the number when the dialer fails to open', async () => {
    services.links.openUrl = () => Promise.reject(new Error('no URL handler'));
    await openRoute('GetHelp');
    await pressButton('Call 911 (US)');
    expect(screen.getByText(/Dial 911 on a phone/)).toBeOnTheScreen();
  });

  test('offers only the call and breathing when the database cannot be opened', async () => {
    failStatements();
    await openRoute('Today');
    await pressButton('Get help');
    expect(screen.getByText('Blue or gray lips or nails')).toBeVisible();
    expect(screen.getByText('Call 911 (US)')).toBeVisible();
    expect(screen.queryByText('Show my emergency sheet')).toBeNull();
  });

  test('hides the plan links before onboarding', async () => {
    await renderApp({
      scenario: null,
      route: null,
      isLaunchedByShortcut: true,
    });
    await pressButton(/Get help/);
    expect(screen.getByText('Call 911 (US)')).toBeVisible();
    expect(screen.queryByText(/^Add my/)).toBeNull();
  });
});

describe('Action Plan', () => {
  async function openEmptyForm() {
    await openRoute('ActionPlan');
    await pressButton('Fill in my plan');
  }

  test('shows guidance without a plan', async () => {
    await openRoute('ActionPlan');
    expect(screen.getByText(/Fill this in with your care team/)).toBeVisible();
  });

  test('prefills no field', async () => {
    await openEmptyForm();
    expect(screen.getAllByDisplayValue('')).toHaveLength(8);
  });

  test('shows each saved line in the reading view', async () => {
    await openEmptyForm();
    await enterText('My yellow zone steps', '- Rest\n\n- Call the clinic');
    await pressButton('Save');
    expect(screen.getByText('Call the clinic')).toBeVisible();
  });

  test('disables Save for an invalid phone number', async () => {
    await openEmptyForm();
    await enterText('Emergency number', 'ambulance');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps the zones when only a phone number is added from Get Help', async () => {
    await addTestActionPlan(services, { clinicianPhone: null });
    await openRoute('GetHelp');
    await pressButton('Add my clinician’s number');
    await enterText('Clinician’s phone', '617.555.0142 x12');
    await pressButton('Save');
    expect(await getActionPlan(services.database)).toMatchObject({
      clinicianPhone: '617.555.0142 x12',
      zones: { yellow: { steps: 'Call the clinic' } },
    });
  });
});

describe('emergency sheet', () => {
  async function printSheet() {
    await pressButton('Print');
    return services.printer.printedDocuments[0];
  }

  test('keeps the lead statement when the facts fail to load', async () => {
    await openRoute('GetHelp');
    failStatements();
    await pressButton('Show my emergency sheet');
    expect(
      screen.getByText('I have COPD and I am short of breath.'),
    ).toBeVisible();
    expect(screen.getByText('Retry')).toBeVisible();
  });

  test('dials a saved contact', async () => {
    await openRoute('EmergencySheet');
    await pressButton('Fill in my details');
    await pressButton('Add a contact');
    await enterText('Contact 1 name', 'Elena');
    await enterText('Contact 1 phone', '555-0178');
    await pressButton('Save');
    await pressButton('Call 555-0178, Elena');
    expect(services.links.openedUrls).toEqual(['tel:5550178']);
  });

  test('disables Save for a contact without a phone number', async () => {
    await openRoute('EmergencyInfoForm');
    await pressButton('Add a contact');
    await enterText('Contact 1 name', 'Elena');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('prints only current medications', async () => {
    await addTestMedication(services, RESCUE_INHALER);
    await addTestMedication(services, {
      name: 'Prednisone',
      startDate: '2027-02-01',
      endDate: '2027-02-05',
    });
    await openRoute('EmergencySheet');
    const source = await printSheet();
    expect(source).toContain('Albuterol');
    expect(source).not.toContain('Prednisone');
  });

  test('prints blank allergies as not filled in', async () => {
    await openRoute('EmergencySheet');
    expect(await printSheet()).toMatch(/Allergies<\/h2>\s*<p><i>Not filled in/);
  });

  test('escapes typed text in the document', async () => {
    await openRoute('EmergencySheet');
    await pressButton('Fill in my details');
    await enterText('Allergies', 'Sulfa <severe> & latex');
    await pressButton('Save');
    expect(await printSheet()).toContain('Sulfa &lt;severe&gt; &amp; latex');
  });

  test('shares a PDF with the three zones and the update date', async () => {
    await addTestActionPlan(services);
    await openRoute('EmergencySheet');
    await pressButton('Share PDF');
    expect(services.sharing.sharedFiles[0].content).toMatch(
      /Walk every day.*Call the clinic.*Unlock the door.*Updated March 2, 2027/s,
    );
  });
});
