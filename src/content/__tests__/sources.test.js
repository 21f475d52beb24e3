import { listCitingItems } from '../../../test/listCitingItems';
import { ARTICLES } from '../articles';
import { INHALER_DEVICES } from '../inhalers';
import { MILESTONES } from '../milestones';
import { RECOVERY_POSITIONS } from '../recoveryPositions';
import { getSource } from '../sources';
import SOURCES_BY_ID from '../sources.json';
import { TECHNIQUES } from '../techniques';

const CITING_ITEMS = listCitingItems();
const CITED_IDS = CITING_ITEMS.flatMap(item => item.sourceIds);

test.each([
  ['article', ARTICLES],
  ['inhaler step', INHALER_DEVICES.flatMap(device => device.steps)],
  ['technique', TECHNIQUES],
  ['recovery position', RECOVERY_POSITIONS],
  ['milestone', MILESTONES],
])('every %s cites at least one resolvable source', (_, items) => {
  expect(
    items.filter(item => item.sourceIds.map(getSource).length === 0),
  ).toEqual([]);
});

test('every id cited in src/content is a key of sources.json', () => {
  expect(CITED_IDS.filter(id => !(id in SOURCES_BY_ID))).toEqual([]);
});

test('every key of sources.json is cited', () => {
  expect(
    Object.keys(SOURCES_BY_ID).filter(id => !CITED_IDS.includes(id)),
  ).toEqual([]);
});

test('an item that cites a secondary source lists a statement to verify', () => {
  const itemsWithoutStatements = CITING_ITEMS.filter(
    item => item.statementsToVerify?.length === 0,
  );
  expect(
    itemsWithoutStatements.filter(item =>
      item.sourceIds.some(id => getSource(id).isSecondary),
    ),
  ).toEqual([]);
});

describe('getSource', () => {
  test('returns the isSecondary flag of a secondary source', () => {
    expect(getSource('FAA').isSecondary).toBe(true);
  });

  test('defaults isSecondary to false', () => {
    expect(getSource('FDA1').isSecondary).toBe(false);
  });

  test('throws for an unknown id', () => {
    expect(() => getSource('UNKNOWN')).toThrow('id=UNKNOWN');
  });
});
