/** A provider did not answer, or its response cannot be used. */
export class ProviderError extends Error {
  name = 'ProviderError';
}
