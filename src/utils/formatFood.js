import { getNutrients, hasAnyNutrient } from '../domain/food';

export function formatFoodName({ name }) {
  return name ?? 'Food with no name';
}

function getDecimalCount(amount, unit) {
  if (unit !== 'g') {
    return 0;
  }
  return amount < 1 ? 2 : 1;
}

/** "Not listed" for null. A trace is never rounded to zero. */
export function formatNutrientAmount(amount, unit) {
  if (amount === null) {
    return 'Not listed';
  }
  const decimalCount = getDecimalCount(amount, unit);
  const roundedAmount = Number(amount.toFixed(decimalCount));
  return roundedAmount === 0 && amount > 0
    ? `Under ${1 / 10 ** decimalCount} ${unit}`
    : `${roundedAmount} ${unit}`;
}

/** Lists the `{ title, detail, nutrients }` of each basis. A product with only a name has none. */
export function listNutrientSections(product) {
  if (product.lookupStatus !== 'found') {
    return [];
  }
  const suffix = product.isPrepared ? ', as prepared' : '';
  const perServing = {
    title: `Per serving${suffix}`,
    detail: product.servingSize,
    nutrients: getNutrients(product, 'Serving'),
  };
  const per100g = {
    title: `Per 100 ${product.basisUnit}${suffix}`,
    detail: null,
    nutrients: getNutrients(product, '100g'),
  };
  return hasAnyNutrient(perServing.nutrients)
    ? [perServing, per100g]
    : [per100g];
}

/** "96 mg sodium per serving", on the first basis that lists it. */
export function formatSodiumSummary(product) {
  const section = listNutrientSections(product).find(
    ({ nutrients }) => nutrients.sodiumMg !== null,
  );
  return section
    ? `${formatNutrientAmount(section.nutrients.sodiumMg, 'mg')} sodium ${section.title.toLowerCase()}`
    : 'Sodium not listed';
}
