/** The sentence under each chart. It states what was recorded and never judges it. */
import { calculateMean } from '../domain/statistics';
import { formatCount } from './formatText';

/** "2 readings from 80 to 100, average 90." */
function formatPointSummary(points, noun, unit = '') {
  const values = points.map(point => point.value);
  const min = Math.min(...values);
  const max = Math.max(...values);
  const countText = formatCount(values.length, noun);
  return min === max
    ? `${countText} at ${min}${unit}.`
    : `${countText} from ${min}${unit} to ${max}${unit}, average ${Math.round(calculateMean(values))}${unit}.`;
}

/** Summarizes each series that has points by itself, so no average mixes two series. */
export function formatChartSummary({ series, noun, unit }) {
  const sentences = series
    .filter(({ points }) => points.length > 0)
    .map(({ label, points }) =>
      [label, formatPointSummary(points, noun, unit)]
        .filter(Boolean)
        .join(': '),
    );
  return sentences.join('\n') || 'None recorded on these days.';
}
