/** Fakes of AirNow and Open Food Facts. CommonJS, because the dev server loads it without Babel. */
const dayjs = require('dayjs');
const { delay, http, HttpResponse } = require('msw');
const AREAS_BY_ZIP = require('./providerAreas.json');
const PRODUCTS_BY_BARCODE = require('./providerProducts.json');

const AIR_NOW_PATH = '*/providers/:mode/aq/observation/current/ziplatlong/';
const OPEN_FOOD_FACTS_PATH = '*/providers/:mode/api/v2/product/:barcode.json';
const INVALID_ZIP = '00000';
const UNCOVERED_ZIP = '99999';
const DEFAULT_AREA = {
  ...AREAS_BY_ZIP['02134'],
  name: 'Sample Town',
  agency: 'Sample Air District',
};

const FAILURE_RESOLVERS = {
  timeout: () => delay('infinite'),
  error: () => HttpResponse.text('Internal Server Error', { status: 500 }),
  malformed: () => HttpResponse.html('<html><body>Maintenance</body></html>'),
};

function createAirNowError(message, status) {
  return HttpResponse.json(
    { WebServiceError: [{ Message: message }] },
    { status },
  );
}

/** Returns null outside the coverage. Any position in the contiguous United States is Boston. */
function findArea({ zipCode, latitude, longitude }) {
  if (zipCode) {
    return zipCode === UNCOVERED_ZIP
      ? null
      : (AREAS_BY_ZIP[zipCode] ?? DEFAULT_AREA);
  }
  const isCovered =
    latitude > 24 && latitude < 50 && longitude > -125 && longitude < -66;
  return isCovered ? AREAS_BY_ZIP['02134'] : null;
}

function createAirNowResponse(query, now) {
  if (!query.API_KEY) {
    return createAirNowError('Invalid API key', 401);
  }
  if (query.zipCode === INVALID_ZIP) {
    return createAirNowError('Invalid zipCode', 400);
  }
  const area = findArea(query);
  if (!area) {
    return createAirNowError('There are no observations available.', 200);
  }
  return HttpResponse.json(
    Object.entries(area.aqiByParameter).map(([parameterName, nowcastAQI]) => ({
      dateObserved: dayjs(now).format('YYYY-MM-DD'),
      hourObserved: dayjs(now).format('HH:00'),
      localTimeZone: 'ET',
      reportingAreaName: area.name,
      reportingAgency: area.agency,
      parameterName,
      nowcastAQI,
    })),
  );
}

function createProductResponse(code, product) {
  return product
    ? HttpResponse.json({ code, status: 1, product: { code, ...product } })
    : HttpResponse.json({ code, status: 0 }, { status: 404 });
}

/**
 * The `mode` segment of a URL is normal, empty, timeout, error or malformed.
 * @param getNow returns the app's current time for a request, in any form that dayjs parses
 */
function createProviderHandlers(getNow) {
  return [
    http.get('*/providers/:mode/*', ({ params }) =>
      FAILURE_RESOLVERS[params.mode]?.(),
    ),
    http.get(AIR_NOW_PATH, ({ params, request }) =>
      params.mode === 'empty'
        ? HttpResponse.json([])
        : createAirNowResponse(
            Object.fromEntries(new URL(request.url).searchParams),
            getNow(request),
          ),
    ),
    http.get(OPEN_FOOD_FACTS_PATH, ({ params: { mode, barcode } }) =>
      createProductResponse(
        barcode,
        mode === 'empty' ? null : PRODUCTS_BY_BARCODE[barcode],
      ),
    ),
  ];
}

module.exports = { createProviderHandlers };
