import * as v from 'valibot';
import { hasAnyNutrient, SODIUM_MG_PER_SALT_GRAM } from '../domain/food';
import { ProviderError } from './ProviderError';
import { createLenientSchema, textSchema } from './responseSchemas';

const KCAL_PER_KILOJOULE = 1 / 4.184;
const SALT_GRAMS_PER_SODIUM_GRAM = 1000 / SODIUM_MG_PER_SALT_GRAM;
// Far above any real label value, and low enough that a product of two amounts stays finite.
const MAX_AMOUNT = 1e6;
const VOLUME_PATTERN = /\d\s*(ml|cl|l|fl\.?\s*oz)\b/i;
const MASS_PATTERN = /\d\s*g\b/i;

const optionalTextSchema = createLenientSchema(textSchema);
const amountSchema = createLenientSchema(
  v.pipe(
    v.union([v.number(), v.pipe(textSchema, v.transform(Number))]),
    v.finite(),
    v.minValue(0),
    v.maxValue(MAX_AMOUNT),
  ),
);
const foundBodySchema = v.object({
  status: v.picklist([1, '1']),
  product: v.object({
    product_name: optionalTextSchema,
    product_name_en: optionalTextSchema,
    brands: optionalTextSchema,
    nutriments: createLenientSchema(v.record(v.string(), amountSchema)),
    nutrition_data_per: optionalTextSchema,
    serving_size: optionalTextSchema,
    serving_quantity: amountSchema,
    quantity: optionalTextSchema,
  }),
});
const notFoundBodySchema = v.object({ status: v.picklist([0, '0']) });

function scaleAmount(amount, factor) {
  return amount === null || factor === null ? null : amount * factor;
}

/** Reads only the keys that end in `suffix`: the basis of a key without one is unknown. */
function readNutrients(nutriments, suffix) {
  const readAmount = name => nutriments?.[`${name}_${suffix}`] ?? null;
  return {
    energyKcal:
      readAmount('energy-kcal') ??
      scaleAmount(
        readAmount('energy') ?? readAmount('energy-kj'),
        KCAL_PER_KILOJOULE,
      ),
    salt:
      readAmount('salt') ??
      scaleAmount(readAmount('sodium'), SALT_GRAMS_PER_SODIUM_GRAM),
    satFat: readAmount('saturated-fat'),
    protein: readAmount('proteins'),
  };
}

function readNutrition({ nutriments, serving_quantity: servingQuantity }) {
  const hasSuffix = suffix => hasAnyNutrient(readNutrients(nutriments, suffix));
  const isPrepared =
    !['100g', 'serving'].some(hasSuffix) &&
    ['prepared_100g', 'prepared_serving'].some(hasSuffix);
  const prefix = isPrepared ? 'prepared_' : '';
  const per100g = readNutrients(nutriments, `${prefix}100g`);
  const perServing = readNutrients(nutriments, `${prefix}serving`);
  // servingQuantity can be the unprepared weight, so it never scales prepared values.
  const servingFactor =
    servingQuantity && !isPrepared ? servingQuantity / 100 : null;
  const getServingAmount = name =>
    perServing[name] ?? scaleAmount(per100g[name], servingFactor);
  return {
    isPrepared,
    energyKcal100g: per100g.energyKcal,
    salt100g: per100g.salt,
    satFat100g: per100g.satFat,
    protein100g: per100g.protein,
    energyKcalServing: getServingAmount('energyKcal'),
    saltServing: getServingAmount('salt'),
    satFatServing: getServingAmount('satFat'),
    proteinServing: getServingAmount('protein'),
  };
}

/** The `_100g` keys of a drink hold its values per 100 ml. `quantity` is the package size. */
function getBasisUnit(product) {
  const sizeText = [product.serving_size, product.quantity].find(
    text => VOLUME_PATTERN.test(text) || MASS_PATTERN.test(text),
  );
  const isMeasuredByVolume = Boolean(sizeText) && !MASS_PATTERN.test(sizeText);
  return product.nutrition_data_per === '100ml' || isMeasuredByVolume
    ? 'ml'
    : 'g';
}

/**
 * Returns `{ status: 'found', product }` or `{ status: 'notFound' }`. Throws ProviderError for any
 * other response.
 */
export function parseOpenFoodFactsResponse({ status, data }) {
  if ([200, 404].includes(status) && v.is(notFoundBodySchema, data)) {
    return { status: 'notFound' };
  }
  const body = v.safeParse(foundBodySchema, data);
  if (status !== 200 || !body.success) {
    throw new ProviderError(
      `Open Food Facts response is not usable: status=${status}`,
    );
  }
  const { product } = body.output;
  return {
    status: 'found',
    product: {
      name: product.product_name ?? product.product_name_en,
      brand: product.brands?.split(',')[0].trim() || null,
      servingSize: product.serving_size,
      basisUnit: getBasisUnit(product),
      ...readNutrition(product),
    },
  };
}
