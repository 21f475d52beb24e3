import { fetchFoodProduct } from '../api/openFoodFactsClient';
import {
  getFoodProduct,
  saveFoodProduct,
  updateFoodProduct,
} from '../database/foodProductRepository';
import { getProfile } from '../database/profileRepository';
import { writeIfProfileMatches } from './writeIfProfileMatches';

async function saveFoundProduct(database, barcode, product, now) {
  const namedProduct = await getFoodProduct(database, barcode);
  await saveFoodProduct(database, {
    ...product,
    barcode,
    name: product.name ?? namedProduct?.name,
    lookupStatus: 'found',
    fetchedAt: now,
    scannedAt: namedProduct?.scannedAt ?? now,
  });
}

/**
 * Requests and caches `barcode`, unless the provider's answer is already saved. A name typed after
 * a failed request is not an answer. Returns `{ status, unsavedProduct }`: `status` is 'found',
 * 'notFound', 'offline' or 'failed', and `unsavedProduct` is a found product whose write failed.
 */
export async function lookUpFoodProduct(services, barcode) {
  const { clock, config, database, network } = services;
  const profile = await getProfile(database);
  const cachedProduct = await getFoodProduct(database, barcode);
  if (cachedProduct && cachedProduct.lookupStatus !== 'failed') {
    return { status: cachedProduct.lookupStatus };
  }
  if (!network.getIsOnline()) {
    return { status: 'offline' };
  }
  const { status, product } = await fetchFoodProduct(config, barcode);
  if (status === 'failed') {
    return { status };
  }
  try {
    await writeIfProfileMatches(database, { id: profile?.id }, transaction =>
      status === 'found'
        ? saveFoundProduct(transaction, barcode, product, clock.getNow())
        : updateFoodProduct(transaction, barcode, { lookupStatus: status }),
    );
    return { status };
  } catch {
    return {
      status,
      unsavedProduct: product && { ...product, barcode, lookupStatus: status },
    };
  }
}
