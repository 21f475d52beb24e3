import fc from 'fast-check';
import { parseAirNowResponse } from '../parseAirNowResponse';
import { ProviderError } from '../ProviderError';

const ROW = {
  dateObserved: '2027-03-02',
  hourObserved: '18:00',
  localTimeZone: 'PST',
  reportingAreaName: 'Fresno',
  reportingAgency: 'Valley Air District',
  parameterName: 'PM2.5',
  nowcastAQI: 158,
};

function parseRows(...overrides) {
  return parseAirNowResponse({
    status: 200,
    data: overrides.map(override => ({ ...ROW, ...override })),
  });
}

function createErrorBody(message) {
  return { WebServiceError: [{ Message: message }] };
}

test('selects the pollutant with the highest AQI', () => {
  expect(
    parseRows({ parameterName: 'OZONE', nowcastAQI: 35 }, {}).observation,
  ).toEqual({
    reportingArea: 'Fresno',
    reportingAgency: 'Valley Air District',
    parameter: 'PM2.5',
    aqi: 158,
    otherPollutants: [{ parameter: 'OZONE', aqi: 35 }],
    observedDate: '2027-03-02',
    observedTime: '18:00',
    timeZoneLabel: 'PST',
  });
});

test.each([null, -1])('ignores a row whose AQI is %s', nowcastAQI => {
  expect(
    parseRows({ parameterName: 'OZONE', nowcastAQI }, {}).observation,
  ).toMatchObject({ aqi: 158, otherPollutants: [] });
});

test.each([0, 512])('accepts an AQI of %i', nowcastAQI => {
  expect(parseRows({ nowcastAQI }).observation.aqi).toBe(nowcastAQI);
});

test('keeps only the highest row of a repeated pollutant', () => {
  expect(parseRows({ nowcastAQI: 20 }, {}).observation).toMatchObject({
    aqi: 158,
    otherPollutants: [],
  });
});

test('credits each reporting agency once', () => {
  const { observation } = parseRows(
    {},
    { parameterName: 'OZONE' },
    { parameterName: 'PM10', reportingAgency: 'State Air Board' },
  );
  expect(observation.reportingAgency).toBe(
    'Valley Air District and State Air Board',
  );
});

test.each([
  ['an empty array', []],
  [
    'a "no observations" error',
    createErrorBody('There are no observations available here.'),
  ],
  ['rows without a measurement', [{ ...ROW, nowcastAQI: -1 }]],
])('returns noCoverage for %s', (_, data) => {
  expect(parseAirNowResponse({ status: 200, data })).toEqual({
    status: 'noCoverage',
  });
});

test('returns invalidZip for status 400 with "Invalid zipCode"', () => {
  expect(
    parseAirNowResponse({
      status: 400,
      data: createErrorBody('Invalid zipCode'),
    }),
  ).toEqual({ status: 'invalidZip' });
});

test.each([
  [400, createErrorBody('Invalid format')],
  [401, createErrorBody('Key is not valid')],
  [410, ''],
  [429, createErrorBody('Request limit exceeded')],
  [503, [ROW]],
  [200, '<html></html>'],
  [200, '<?xml version="1.0"?><Observations/>'],
  [200, createErrorBody('Unknown error')],
  [200, [{ ReportingArea: 'Boston', ParameterName: 'PM2.5', AQI: 42 }]],
  [200, [{ ...ROW, hourObserved: 'evening' }]],
])('throws ProviderError for status %i with %j', (status, data) => {
  expect(() => parseAirNowResponse({ status, data })).toThrow(ProviderError);
});

test('returns a result or throws ProviderError for any response', () => {
  const corruptRow = fc
    .dictionary(fc.constantFrom(...Object.keys(ROW)), fc.jsonValue(), {
      maxKeys: 2,
    })
    .map(override => ({ ...ROW, ...override }));
  const response = fc.record({
    status: fc.constantFrom(200, 200, 400, 500),
    data: fc.oneof(
      fc.jsonValue(),
      fc.array(corruptRow),
      fc.record({ WebServiceError: fc.jsonValue() }),
    ),
  });
  fc.assert(
    fc.property(response, input => {
      try {
        const { status, observation } = parseAirNowResponse(input);
        return status === 'found'
          ? observation.aqi >= 0
          : ['noCoverage', 'invalidZip'].includes(status);
      } catch (error) {
        return error instanceof ProviderError;
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});
