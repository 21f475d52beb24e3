import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { unescape } from 'html-escaper';
import { getSource } from '../../src/content/sources';
import { listBodyLines } from '../../src/domain/articles';
import { listCitingItems } from '../../test/listCitingItems';

const REVIEWABLE_ITEMS = listCitingItems().filter(
  item => item.statementsToVerify,
);

let packetHtml;
let packetText;

/** Lists the multi-word lines of `value` at any depth. A spoken `cue` repeats its phase's text. */
function listPhrases(value) {
  if (typeof value === 'string') {
    return listBodyLines(value).filter(line => line.includes(' '));
  }
  return Object.entries(value ?? {})
    .filter(([key]) => key !== 'cue')
    .flatMap(([, nestedValue]) => listPhrases(nestedValue));
}

beforeAll(() => {
  execFileSync(process.execPath, ['scripts/writeReviewPacket.js']);
  packetHtml = fs.readFileSync('build/review-packet.html', 'utf8');
  packetText = unescape(packetHtml.replace(/<[^>]+>/g, ''));
});

test('includes every phrase of every item that has statementsToVerify', () => {
  const expectedPhrases = REVIEWABLE_ITEMS.flatMap(listPhrases);
  expect(
    expectedPhrases.filter(phrase => !packetText.includes(phrase)),
  ).toEqual([]);
});

test('names every cited source', () => {
  const expectedSources = REVIEWABLE_ITEMS.flatMap(item => item.sourceIds).map(
    getSource,
  );
  expect(
    expectedSources.filter(
      ({ id, name }) => !packetText.includes(`[${id}] ${name}`),
    ),
  ).toEqual([]);
});

test('has one sign-off per item', () => {
  const itemCount = packetHtml.match(/<article>/g).length;
  expect(packetText.match(/Decision on item \d+/g)).toHaveLength(itemCount);
});

test('states that the content is model-written', () => {
  expect(packetText).toContain('A language model wrote this content');
});
