import * as v from 'valibot';
import { createRequiredTextSchema } from './fieldSchemas';

export const SODIUM_MG_PER_SALT_GRAM = 400;

// The provider's names are often longer than the app's default limit.
const MAX_FOOD_NAME_LENGTH = 200;

export const foodNameFormSchema = v.object({
  name: createRequiredTextSchema(
    'Type the name of this food.',
    MAX_FOOD_NAME_LENGTH,
  ),
});

/** Returns the nutrients of `product` on `basis`, '100g' or 'Serving'. An unknown value is null. */
export function getNutrients(product, basis) {
  const salt = product[`salt${basis}`];
  return {
    energyKcal: product[`energyKcal${basis}`],
    sodiumMg: salt === null ? null : salt * SODIUM_MG_PER_SALT_GRAM,
    salt,
    satFat: product[`satFat${basis}`],
    protein: product[`protein${basis}`],
  };
}

export function hasAnyNutrient(nutrients) {
  return Object.values(nutrients).some(value => value !== null);
}
