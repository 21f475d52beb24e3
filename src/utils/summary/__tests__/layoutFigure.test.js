import { layoutFigure } from '../layoutFigure';

const EMPTY_DAY = {
  checkIns: [],
  readings: [],
  rescueUses: [],
  sputumEntries: [],
};

/** Lays out an empty day and then a day with `records`, each 10 wide. */
function layoutPanels(records) {
  const { panels } = layoutFigure(
    { days: [EMPTY_DAY, { ...EMPTY_DAY, ...records }] },
    { width: 20, rowHeight: 10 },
  );
  return Object.fromEntries(panels.map(panel => [panel.id, panel]));
}

it('aligns the marks of one day in all four panels', () => {
  const panels = layoutPanels({
    checkIns: [{ breathlessness: 3 }],
    readings: [{ spo2: 92, onOxygen: false }],
    rescueUses: [{}],
    sputumEntries: [{ color: 'white' }],
  });
  const marks = Object.values(panels).flatMap(({ bars, points }) => [
    ...bars,
    ...points,
  ]);
  expect(marks.map(({ x }) => x)).toEqual([15, 15, 15, 15]);
});

it('draws a visible bar for breathlessness 0', () => {
  const { breathlessness } = layoutPanels({
    checkIns: [{ breathlessness: 0 }],
  });
  expect(breathlessness.bars[0].height).toBeGreaterThan(0);
});

it('draws a bar of half the height for half the value', () => {
  const [halfBar, fullBar] = layoutPanels({
    checkIns: [{ breathlessness: 5 }, { breathlessness: 10 }],
  }).breathlessness.bars;
  expect(halfBar.height).toBe(fullBar.height / 2);
});

it('plots the lowest SpO2 of a day for each oxygen use', () => {
  const { spo2 } = layoutPanels({
    readings: [
      { spo2: 91, onOxygen: false },
      { spo2: 86, onOxygen: false },
      { spo2: null, onOxygen: true },
      { spo2: 94, onOxygen: true },
    ],
  });
  expect(spo2.points).toMatchObject([
    { category: 'roomAir', value: 86 },
    { category: 'onOxygen', value: 94 },
  ]);
});

it('keeps SpO2 50 inside its panel', () => {
  const { spo2 } = layoutPanels({ readings: [{ spo2: 50, onOxygen: false }] });
  expect(spo2.points[0].y).toBeLessThan(spo2.height);
});

it('plots blood and each distinct sputum color of a day', () => {
  const { sputum } = layoutPanels({
    sputumEntries: [
      { color: 'green', blood: true },
      { color: 'green' },
      { color: 'clear' },
    ],
  });
  expect(sputum.points.map(({ category }) => category)).toEqual([
    'green',
    'blood',
    'clear',
  ]);
});
