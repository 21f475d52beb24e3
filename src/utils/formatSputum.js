import { SPUTUM_COLOR_LABELS } from '../content/sputum';
import { formatDate } from './formatDate';

/** "Yellow, medium amount, thick, with blood" */
export function formatSputumEntry({ color, amount, thickness, blood }) {
  const description = `${SPUTUM_COLOR_LABELS[color]}, ${amount} amount, ${thickness}`;
  return blood ? `${description}, with blood` : description;
}

/** States a result of getColorFinding. It names the colors and never ranks them. */
export function formatColorFinding(
  { kind, color, previousColor, startDate },
  today,
) {
  switch (kind) {
    case 'changed':
      return `Mucus changed from ${previousColor} to ${color}`;
    case 'continued':
      return `${SPUTUM_COLOR_LABELS[color]} mucus since ${formatDate(startDate, today)}`;
    default:
      return `You noted ${color} mucus`;
  }
}
