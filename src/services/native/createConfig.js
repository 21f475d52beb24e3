/** The bundler inlines each EXPO_PUBLIC_ variable from .env.local; see .env.example. */
export function createConfig() {
  return {
    airNowApiKey: process.env.EXPO_PUBLIC_AIRNOW_API_KEY || null,
    airNowBaseUrl: 'https://www.airnowapi.org',
    openFoodFactsBaseUrl: 'https://world.openfoodfacts.org',
    openFoodFactsContact:
      process.env.EXPO_PUBLIC_OPEN_FOOD_FACTS_CONTACT || null,
  };
}
