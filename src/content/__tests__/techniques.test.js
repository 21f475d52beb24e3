import { createSessionPlan } from '../../domain/breathingSession';
import { getTechniqueSettings } from '../../domain/techniqueSettings';
import { getTechnique, TECHNIQUES } from '../techniques';

function listPhases(technique) {
  return createSessionPlan(technique, getTechniqueSettings(technique, {}))
    .phases;
}

describe.each(TECHNIQUES)('$id', technique => {
  test('offers its default length', () => {
    expect(technique.lengthOptions).toContain(technique.defaultLength);
  });

  test('warns about chest pain', () => {
    expect(technique.whenToStop.join(' ')).toMatch(
      /chest pain.*emergency number/,
    );
  });

  test('ends its loop at extent 0, so the picture does not jump', () => {
    expect(listPhases(technique).at(-1).extent).toBe(0);
  });

  test('never has two consecutive phases of one kind', () => {
    const kinds = listPhases(technique).map(({ kind }) => kind);
    expect(kinds.filter((kind, index) => kind === kinds[index + 1])).toEqual(
      [],
    );
  });
});

test('a huff cough round is 4 deep breaths, 2 huffs and 1 cough, each after a rest', () => {
  const instructions = listPhases(getTechnique('huffCough'))
    .map(({ instruction }) => instruction)
    .filter(instruction => !instruction.startsWith('Breathe'));
  expect(instructions).toEqual([
    'Rest',
    ...Array(4).fill('Deep breath in'),
    'Rest',
    'Huff',
    'Huff',
    'Rest',
    'Cough',
    'Sniff in',
  ]);
});
