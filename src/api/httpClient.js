import axios from 'axios';
import { ProviderError } from './ProviderError';

const REQUEST_TIMEOUT_MS = 8000;

/**
 * Sends a GET request and returns `parseResponse({ status, data })` for any HTTP status. A network
 * failure, a timeout or a ProviderError from `parseResponse` returns `{ status: 'failed' }`.
 */
export async function requestResource(requestConfig, parseResponse) {
  try {
    const response = await axios.request({
      ...requestConfig,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: () => true,
      // React Native sends stored cookies by default, which would let a provider link requests.
      withCredentials: false,
    });
    return parseResponse(response);
  } catch (error) {
    if (axios.isAxiosError(error) || error instanceof ProviderError) {
      return { status: 'failed' };
    }
    throw error;
  }
}
