import { screen } from '@testing-library/react-native';
import {
  createSputumEntry,
  createTrackerServices,
} from '../factories/trackers';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

function getLink(title) {
  return screen.getByRole('button', { name: new RegExp(title) });
}

test('describes each tool that has no records', async () => {
  await renderApp({ route: 'MyCopd' });
  expect(getLink('Action Plan')).toHaveTextContent(/Fill it in/);
  expect(getLink('Oxygen & Symptoms')).toHaveTextContent(/No readings yet/);
  expect(getLink('Appointment Prep')).toHaveTextContent(/No visit planned/);
  expect(getLink('Flare-up History')).toHaveTextContent(/None recorded/);
});

test('shows the latest value of each tool that has records', async () => {
  await renderApp({ route: 'MyCopd', scenario: 'typical' });
  expect(getLink('Action Plan')).toHaveTextContent(/Today: green zone/);
  expect(getLink('Appointment Prep')).toHaveTextContent(/In \d+ days/);
  expect(getLink('Health Calendar')).toHaveTextContent(
    /2 check-ins this month/,
  );
  expect(getLink('Quit Smoking')).toHaveTextContent(/19 days smoke-free/);
});

test('names blood in the latest sputum entry', async () => {
  const sputumEntries = [
    createSputumEntry('2027-03-09T08:00', { blood: true }),
  ];
  await renderApp({
    route: 'MyCopd',
    services: await createTrackerServices({ sputumEntries }),
  });
  expect(getLink('Sputum Log')).toHaveTextContent(
    /White, with blood Yesterday/,
  );
});

test('shows a new reading after returning from its form', async () => {
  await renderApp({ route: 'MyCopd' });
  await pressButton(/Oxygen & Symptoms/);
  await pressButton('Add reading');
  await enterText('Oxygen level (SpO₂)', '94');
  await pressControl('radio', 'No');
  await pressButton('Save');
  await pressButton('Back');
  expect(getLink('Oxygen & Symptoms')).toHaveTextContent(/94% Today/);
});
