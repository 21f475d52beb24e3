/** The `chart` objects that ChartCard draws for the Oxygen & Symptom Tracker. */
import { listPoints } from '../../domain/charts';
import { isLowSpo2, LOW_SPO2_THRESHOLD } from '../../domain/readings';
import { formatOxygenUse } from '../../utils/formatReading';

export function createSpo2Chart(readings) {
  const points = listPoints(readings, 'spo2');
  return {
    title: 'Oxygen level',
    tone: 'blue',
    noun: 'reading',
    unit: '%',
    // Each step puts a tick on the threshold.
    axis: { min: 84, max: 100, steps: [4, 6, 12] },
    threshold: LOW_SPO2_THRESHOLD,
    points,
    lowPoints: points.filter(point => isLowSpo2(point.value)),
    series: [
      { label: 'On oxygen', points: points.filter(point => point.onOxygen) },
      {
        label: 'Room air',
        points: points.filter(point => !point.onOxygen),
        isHollow: true,
      },
    ],
    formatPoint: point => `${point.value}% ${formatOxygenUse(point)}`,
  };
}

export function createPulseChart(readings) {
  const points = listPoints(readings, 'pulse');
  return {
    title: 'Pulse',
    tone: 'violet',
    noun: 'reading',
    axis: { min: 60, max: 100, steps: [10, 20, 40] },
    points,
    series: [{ points }],
    formatPoint: point => `${point.value} beats a minute`,
  };
}

export function createBreathlessnessChart(checkIns) {
  const points = checkIns.map(({ localDate, breathlessness }) => ({
    localDate,
    value: breathlessness,
  }));
  return {
    title: 'Breathlessness',
    tone: 'green',
    noun: 'check-in',
    axis: { min: 0, max: 10, steps: [2] },
    points,
    series: [{ points }],
    formatPoint: point => `${point.value} out of 10`,
  };
}
