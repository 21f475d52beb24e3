import packageJson from '../../package.json';
import { requestResource } from './httpClient';
import { parseOpenFoodFactsResponse } from './parseOpenFoodFactsResponse';

const FIELDS =
  'code,product_name,product_name_en,brands,nutriments,nutrition_data_per,serving_size,serving_quantity,quantity';

function formatUserAgent(contact) {
  const appIdentifier = `Meadowlark/${packageJson.version}`;
  return contact ? `${appIdentifier} (${contact})` : appIdentifier;
}

/** Requests one product from API v2. Version 3.5 and later return empty `nutriments`. */
export function fetchFoodProduct(config, barcode) {
  return requestResource(
    {
      baseURL: config.openFoodFactsBaseUrl,
      url: `/api/v2/product/${barcode}.json`,
      params: { fields: FIELDS },
      headers: { 'User-Agent': formatUserAgent(config.openFoodFactsContact) },
    },
    parseOpenFoodFactsResponse,
  );
}
