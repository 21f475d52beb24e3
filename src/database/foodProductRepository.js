import { defineTable } from './defineTable';

const foodProductTable = defineTable('foodProducts', {
  keyColumn: 'barcode',
  booleanColumns: ['isPrepared'],
});

export const {
  upsertRecord: saveFoodProduct,
  updateRecord: updateFoodProduct,
  deleteRecord: deleteFoodProduct,
} = foodProductTable;

export function getFoodProduct(database, barcode) {
  return foodProductTable.selectRecord(database, 'WHERE barcode = ?', [
    barcode,
  ]);
}

export function getLatestFoodProduct(database) {
  return foodProductTable.selectRecord(database, 'ORDER BY scannedAt DESC');
}

/** Lists the `limit` last scanned products whose name, brand or barcode has every search word. */
export async function listFoodProducts(database, { searchText = '', limit }) {
  // iOS types a curly apostrophe, and the provider's names have a straight one.
  const words = searchText.trim().split(/[\s'’]+/);
  const conditions = words.map(
    () => "instr(lower(concat_ws(' ', name, brand, barcode)), lower(?)) > 0",
  );
  const products = await foodProductTable.selectRecords(
    database,
    `WHERE ${conditions.join(' AND ')} ORDER BY scannedAt DESC LIMIT ?`,
    [...words, limit + 1],
  );
  return {
    products: products.slice(0, limit),
    hasMore: products.length > limit,
  };
}

/** Renames a saved product, or inserts a product that has only a name. */
export function saveFoodName(database, { barcode, name, lookupStatus }, now) {
  return database.runStatement(
    `INSERT INTO foodProducts (barcode, name, lookupStatus, fetchedAt, scannedAt)
     VALUES (?, ?, ?, ?, ?) ON CONFLICT (barcode) DO UPDATE SET name = excluded.name`,
    [barcode, name, lookupStatus, now, now],
  );
}
