import fs from 'node:fs';
import path from 'node:path';

const CONTENT_DIRECTORY = path.join(__dirname, '../src/content');

function collectCitingItems(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const nestedItems = Object.values(value).flatMap(collectCitingItems);
  return 'sourceIds' in value ? [value, ...nestedItems] : nestedItems;
}

/** Returns every object with `sourceIds` that a module in src/content exports, at any depth. */
export function listCitingItems() {
  const items = fs
    .readdirSync(CONTENT_DIRECTORY, { recursive: true })
    .filter(
      filePath => filePath.endsWith('.js') && !filePath.includes('__tests__'),
    )
    .flatMap(filePath =>
      collectCitingItems(require(path.join(CONTENT_DIRECTORY, filePath))),
    );
  return [...new Set(items)];
}
