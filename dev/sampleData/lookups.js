import { parseOpenFoodFactsResponse } from '../../src/api/parseOpenFoodFactsResponse';
import { saveAirReading } from '../../src/database/airReadingRepository';
import { saveFoodProduct } from '../../src/database/foodProductRepository';
import {
  DAY_MS,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
} from '../../src/domain/dates';
import PRODUCTS_BY_BARCODE from '../../test/fakes/providerProducts.json';

const SCANS = [
  { barcode: '2000000000015', daysAgo: 1 },
  { barcode: '2000000000022', daysAgo: 3 },
  { barcode: '0049000006346', daysAgo: 8 },
  { barcode: '2000000000039', daysAgo: 15 },
];

// An expired reading makes the preview request a new one, so every provider mode has an effect.
const AIR_READING_AGE_MS = 2 * HOUR_MS;

function createAirReading(fetchedAt) {
  return {
    locationKey: '02134',
    fetchedAt,
    reportingArea: 'Boston',
    reportingAgency: 'Massachusetts DEP',
    parameter: 'PM2.5',
    aqi: 38,
    otherPollutants: [{ parameter: 'OZONE', aqi: 24 }],
    observedDate: getLocalDate(fetchedAt),
    observedTime: `${getLocalTime(fetchedAt).slice(0, 2)}:00`,
    timeZoneLabel: 'ET',
  };
}

export async function seedLookups({ database, now }) {
  await saveAirReading(
    database,
    createAirReading(now - AIR_READING_AGE_MS),
    now,
  );
  for (const { barcode, daysAgo } of SCANS) {
    const { product } = parseOpenFoodFactsResponse({
      status: 200,
      data: { status: 1, product: PRODUCTS_BY_BARCODE[barcode] },
    });
    const scannedAt = now - daysAgo * DAY_MS;
    await saveFoodProduct(database, {
      ...product,
      barcode,
      lookupStatus: 'found',
      fetchedAt: scannedAt,
      scannedAt,
    });
  }
}
