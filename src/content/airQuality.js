/** EPA's name for each AQI category, and its guidance for people with lung disease, reworded. */
export const AQI_CATEGORY_TEXT = {
  good: {
    name: 'Good',
    guidance: 'The EPA lists no limits on activity at this level.',
  },
  moderate: {
    name: 'Moderate',
    guidance:
      'If poor air bothers you more than most people, think about doing less long or hard activity outside.',
  },
  sensitive: {
    name: 'Unhealthy for Sensitive Groups',
    guidance:
      'People with lung disease are a sensitive group. Cut back on long or hard activity outside, and rest more often.',
  },
  unhealthy: {
    name: 'Unhealthy',
    guidance: 'Avoid long or hard activity outside.',
  },
  veryUnhealthy: {
    name: 'Very Unhealthy',
    guidance: 'Avoid all activity outside.',
  },
  hazardous: {
    name: 'Hazardous',
    guidance: 'Stay inside, and keep your activity low.',
  },
};

export const AQI_GUIDE = { sourceIds: ['EPA'], statementsToVerify: [] };

export const POLLUTANT_NAMES = new Map([
  ['PM2.5', 'Fine particles (PM2.5)'],
  ['PM10', 'Coarse dust (PM10)'],
  ['OZONE', 'Ozone'],
]);

const UNAVAILABLE_LABELS = {
  title: 'Air quality unavailable',
  chipLabel: 'Air quality unavailable',
  shortLabel: 'Unavailable',
};

/**
 * Each reason for having no current reading. `staleTitle` replaces `title` above a cached reading,
 * and `shortLabel` replaces a reading on the Today chip and the My COPD tile. `locationAction` is
 * set when the user must change the location or its permission.
 */
export const AIR_PROBLEMS = {
  offline: {
    icon: 'wifi-off',
    ...UNAVAILABLE_LABELS,
    staleTitle: 'No new reading',
    message:
      'You are offline. The app will check again when you are back online.',
    canRetry: true,
  },
  failed: {
    icon: 'cloud-alert',
    ...UNAVAILABLE_LABELS,
    staleTitle: 'No new reading',
    message: 'The app could not reach AirNow. Try again in a few minutes.',
    canRetry: true,
  },
  noApiKey: {
    icon: 'cloud-off-outline',
    ...UNAVAILABLE_LABELS,
    message:
      'This copy of the app is not set up to get air readings. You can find them at AirNow.gov.',
  },
  noLocation: {
    icon: 'map-marker-plus',
    title: 'See the air near you',
    message:
      'Add a ZIP code or use your location. Readings cover the United States only.',
    shortLabel: 'Add your area',
    locationAction: 'editLocation',
  },
  locationDenied: {
    icon: 'map-marker-off',
    title: 'Location is turned off',
    message: 'Let Meadowlark use your location, or enter a US ZIP code.',
    shortLabel: 'Location is off',
    locationAction: 'allowLocation',
  },
  locationUnavailable: {
    icon: 'map-marker-question',
    title: 'Your location was not found',
    message:
      'Check that location is on for this phone, or enter a US ZIP code.',
    shortLabel: 'No location',
    canRetry: true,
  },
  invalidZip: {
    icon: 'map-marker-alert',
    title: 'Check your ZIP code',
    message: 'AirNow does not know this ZIP code. Check each digit.',
    shortLabel: 'Check your ZIP',
    locationAction: 'editLocation',
  },
  noCoverage: {
    icon: 'map-search',
    title: 'No readings for this area',
    message:
      'AirNow covers places in the United States that are near an air monitor. Try the ZIP code of a larger town near you.',
    shortLabel: 'No readings',
    canRetry: true,
    locationAction: 'editLocation',
  },
};
