const { defineState } = require('../defineState');
const { clickButton, fillField } = require('../preview');

const AIR = { screen: 'AirQuality', scenario: 'empty' };
const CACHED_AIR = { screen: 'AirQuality' };
const AREA = { screen: 'AirLocation', scenario: 'empty' };

async function changeZip(page, zip) {
  await page.getByRole('button', { name: /Change area/ }).click();
  await fillField(page, 'ZIP code', zip);
  await clickButton(page, 'Save');
}

function chooseLocation(page) {
  return page.getByRole('radio', { name: /Use my location/ }).click();
}

async function saveLocationWithStatus(page, status) {
  await page.getByRole('button', { name: /Change area/ }).click();
  await chooseLocation(page);
  await fillField(page, 'ZIP code', '');
  await page.evaluate(
    value => window.preview.services.location.setStatus(value),
    status,
  );
  await clickButton(page, 'Save');
}

module.exports = [
  defineState('air-good', AIR, 'Observed'),
  defineState('air-sensitive', AIR, 'Phoenix', page =>
    changeZip(page, '85001'),
  ),
  defineState('air-hazardous', AIR, 'Bend', page => changeZip(page, '97701')),
  defineState('air-loading', { ...AIR, providers: 'timeout' }, 'Change area'),
  defineState(
    'air-stale-offline',
    { ...CACHED_AIR, network: 'offline' },
    'No new reading',
  ),
  defineState(
    'air-stale-error',
    { ...CACHED_AIR, providers: 'error' },
    'No new reading',
  ),
  defineState(
    'air-stale-no-coverage',
    { ...CACHED_AIR, providers: 'empty' },
    'No readings for this area',
  ),
  defineState(
    'air-offline',
    { ...AIR, network: 'offline' },
    'Air quality unavailable',
  ),
  defineState(
    'air-unavailable',
    { ...AIR, providers: 'malformed' },
    'Air quality unavailable',
  ),
  defineState(
    'air-no-key',
    { ...AIR, airNowKey: 'none' },
    'Air quality unavailable',
  ),
  defineState(
    'air-no-coverage',
    { ...AIR, providers: 'empty' },
    'No readings for this area',
  ),
  defineState('air-no-location', AIR, 'See the air near you', page =>
    changeZip(page, ''),
  ),
  defineState('air-invalid-zip', AIR, 'Check your ZIP code', page =>
    changeZip(page, '00000'),
  ),
  defineState(
    'air-location-denied',
    { ...AIR, providers: 'empty' },
    'Allow location',
    page => saveLocationWithStatus(page, 'denied'),
  ),
  defineState(
    'air-location-unavailable',
    AIR,
    'Your location was not found',
    page => saveLocationWithStatus(page, 'unavailable'),
  ),

  defineState(
    'air-chip-stale',
    { screen: 'Today', network: 'offline', now: '2027-03-30T00:30' },
    'as of',
  ),
  defineState('air-chip-sensitive', AIR, 'Air: Unhealthy', async page => {
    await changeZip(page, '85001');
    await clickButton(page, 'Back');
  }),
  defineState(
    'air-chip-unavailable',
    { screen: 'Today', scenario: 'empty', providers: 'error' },
    'Air quality unavailable',
  ),

  defineState('air-area-form', AREA, 'Use a ZIP code'),
  defineState('air-area-invalid', AREA, '5 digits', page =>
    fillField(page, 'ZIP code', '021'),
  ),
  defineState(
    'air-area-denied',
    { ...AREA, location: 'denied' },
    'Open settings',
    chooseLocation,
  ),
];
