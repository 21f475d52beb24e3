/**
 * The geometry of the 30-day figure, for the preview and the PDF. A panel has `ticks`, `bars` and
 * `points` in its own coordinates, and all panels share one x scale.
 */
import { SPUTUM_COLOR_LABELS } from '../../content/sputum';
import { getValueFraction } from '../../domain/charts';
import { groupBy } from '../../domain/collections';
import { LOW_SPO2_THRESHOLD } from '../../domain/readings';

const MAX_BREATHLESSNESS = 10;
const MIN_RESCUE_AXIS_MAX = 4;
const MAX_SPO2_AXIS_MIN = 80;
// A recorded zero stays visible, unlike a day with no entry.
const MIN_BAR_HEIGHT = 1.5;
const SPUTUM_ROW_LABELS = { ...SPUTUM_COLOR_LABELS, blood: 'Blood' };
const SPUTUM_ROWS = Object.keys(SPUTUM_ROW_LABELS);

function createYScale(valueRange, [bottom, top]) {
  return value => bottom - getValueFraction(value, valueRange) * (bottom - top);
}

function layoutBars(samples, maxValue, { rowHeight }) {
  const height = rowHeight * 4;
  const getY = createYScale([0, maxValue], [height - rowHeight / 2, rowHeight]);
  return {
    height,
    ticks: [0, maxValue].map(value => ({ label: value, y: getY(value) })),
    bars: samples.map(sample => {
      const y = Math.min(getY(sample.value), getY(0) - MIN_BAR_HEIGHT);
      return { ...sample, y, height: getY(0) - y };
    }),
    points: [],
  };
}

function layoutBreathlessness({ days }, frame) {
  const samples = days.flatMap((day, index) =>
    day.checkIns.map(({ breathlessness, peakZone }) => ({
      x: frame.getX(index),
      value: breathlessness,
      category: peakZone,
    })),
  );
  return layoutBars(samples, MAX_BREATHLESSNESS, frame);
}

function layoutRescueUses({ days }, frame) {
  const samples = days
    .map((day, index) => ({
      x: frame.getX(index),
      value: day.rescueUses.length,
      category: 'rescue',
    }))
    .filter(sample => sample.value > 0);
  const maxValue = Math.max(
    MIN_RESCUE_AXIS_MAX,
    ...samples.map(sample => sample.value),
  );
  return layoutBars(samples, maxValue, frame);
}

/** Each day has its lowest value on room air and its lowest on oxygen, side by side. */
function layoutSpo2({ days }, { getX, rowHeight }) {
  const samples = days.flatMap((day, index) => {
    const groups = groupBy(
      day.readings.filter(reading => reading.spo2 !== null),
      reading => reading.onOxygen,
    );
    const offset = groups.size > 1 ? 0.16 : 0;
    return [...groups].map(([onOxygen, readings]) => ({
      x: getX(index + (onOxygen ? offset : -offset)),
      value: Math.min(...readings.map(reading => reading.spo2)),
      category: onOxygen ? 'onOxygen' : 'roomAir',
    }));
  });
  const height = rowHeight * 7;
  const minValue = Math.min(
    MAX_SPO2_AXIS_MIN,
    ...samples.map(sample => sample.value),
  );
  const getY = createYScale(
    [minValue, 100],
    [height - rowHeight / 2, rowHeight / 2],
  );
  return {
    height,
    ticks: [minValue, LOW_SPO2_THRESHOLD, 100].map(value => ({
      label: value,
      y: getY(value),
      isThreshold: value === LOW_SPO2_THRESHOLD,
    })),
    bars: [],
    points: samples.map(sample => ({ ...sample, y: getY(sample.value) })),
  };
}

/** Each color has its own row, so the panel reads without color. */
function layoutSputum({ days }, { getX, rowHeight }) {
  const getY = row => (SPUTUM_ROWS.indexOf(row) + 0.5) * rowHeight;
  return {
    height: rowHeight * SPUTUM_ROWS.length,
    ticks: SPUTUM_ROWS.map(row => ({
      label: SPUTUM_ROW_LABELS[row],
      y: getY(row),
    })),
    bars: [],
    points: days.flatMap((day, index) => {
      const rows = day.sputumEntries.flatMap(({ color, blood }) =>
        blood ? [color, 'blood'] : [color],
      );
      return [...new Set(rows)].map(row => ({
        x: getX(index),
        y: getY(row),
        category: row,
      }));
    }),
  };
}

const PANELS = [
  {
    id: 'breathlessness',
    title: 'Breathlessness',
    caption: '0 to 10',
    layoutPanel: layoutBreathlessness,
  },
  {
    id: 'spo2',
    title: 'Oxygen level',
    caption: 'Lowest % each day',
    layoutPanel: layoutSpo2,
  },
  {
    id: 'rescue',
    title: 'Rescue uses',
    caption: 'Each day',
    layoutPanel: layoutRescueUses,
  },
  {
    id: 'sputum',
    title: 'Mucus',
    caption: 'Color and blood',
    layoutPanel: layoutSputum,
  },
];

/** `width` is that of the plot area, and `rowHeight` is the line height of an axis label. */
export function layoutFigure(summary, { width, rowHeight }) {
  const dayWidth = width / summary.days.length;
  const getX = dayIndex => (dayIndex + 0.5) * dayWidth;
  return {
    dayWidth,
    getX,
    panels: PANELS.map(({ layoutPanel, ...panel }) => {
      const layout = layoutPanel(summary, { getX, rowHeight });
      const isEmpty = layout.bars.length + layout.points.length === 0;
      return { ...panel, ...layout, isEmpty };
    }),
  };
}
