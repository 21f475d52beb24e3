import * as v from 'valibot';
import { aqiSchema } from '../domain/airQuality';
import { groupBy } from '../domain/collections';
import { formatList } from '../utils/formatText';
import { ProviderError } from './ProviderError';
import { createLenientSchema, textSchema } from './responseSchemas';

const rowSchema = v.object({
  reportingAreaName: textSchema,
  reportingAgency: createLenientSchema(textSchema),
  parameterName: textSchema,
  nowcastAQI: aqiSchema,
  dateObserved: v.pipe(textSchema, v.isoDate()),
  hourObserved: v.pipe(textSchema, v.isoTime()),
  localTimeZone: createLenientSchema(textSchema),
});
const unmeasuredRowSchema = v.object({
  nowcastAQI: v.nullable(v.pipe(v.number(), v.maxValue(-1))),
});

function createObservation(rows) {
  const descendingRows = [...rows].sort(
    (first, second) => second.nowcastAQI - first.nowcastAQI,
  );
  const [mainRow, ...otherRows] = Array.from(
    groupBy(descendingRows, row => row.parameterName).values(),
    ([highestRow]) => highestRow,
  );
  const agencies = new Set(
    descendingRows.map(row => row.reportingAgency).filter(Boolean),
  );
  return {
    reportingArea: mainRow.reportingAreaName,
    reportingAgency: formatList([...agencies]) || null,
    parameter: mainRow.parameterName,
    aqi: mainRow.nowcastAQI,
    otherPollutants: otherRows.map(row => ({
      parameter: row.parameterName,
      aqi: row.nowcastAQI,
    })),
    observedDate: mainRow.dateObserved,
    observedTime: mainRow.hourObserved,
    timeZoneLabel: mainRow.localTimeZone,
  };
}

function parseRows(rows) {
  if (rows.every(row => v.is(unmeasuredRowSchema, row))) {
    return { status: 'noCoverage' };
  }
  const validRows = rows
    .map(row => v.safeParse(rowSchema, row))
    .filter(result => result.success)
    .map(result => result.output);
  if (validRows.length === 0) {
    throw new ProviderError(
      `AirNow response has no valid row: rowCount=${rows.length}`,
    );
  }
  return { status: 'found', observation: createObservation(validRows) };
}

/**
 * Returns `{ status: 'found', observation }` for the pollutant with the highest AQI, or a `status`
 * of 'noCoverage' or 'invalidZip'. Throws ProviderError for any other response.
 */
export function parseAirNowResponse({ status, data }) {
  if (status === 200 && Array.isArray(data)) {
    return parseRows(data);
  }
  const bodyText = JSON.stringify(data);
  if (
    status === 200 &&
    data?.WebServiceError &&
    /no observations/i.test(bodyText)
  ) {
    return { status: 'noCoverage' };
  }
  if (status === 400 && /invalid zip/i.test(bodyText)) {
    return { status: 'invalidZip' };
  }
  throw new ProviderError(`AirNow response is not usable: status=${status}`);
}
