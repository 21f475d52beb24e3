import { formatCount } from './formatText';

const METRIC_FORMATS = {
  breathlessness: { formatValue: value => `Breathlessness ${value}`, unit: '' },
  rescueUses: {
    formatValue: value => `Rescue medicine ${formatCount(value, 'time')}`,
    unit: '',
  },
  spo2RoomAir: {
    formatValue: value => `Oxygen level ${value}% on room air`,
    unit: '%',
  },
  spo2OnOxygen: {
    formatValue: value => `Oxygen level ${value}% on oxygen`,
    unit: '%',
  },
};

/** "Breathlessness 6 (usual 3)", for a list that gives the date. */
export function formatBaselineChange({ metric, value, baseline }) {
  const { formatValue, unit } = METRIC_FORMATS[metric];
  return `${formatValue(value)} (usual ${baseline}${unit})`;
}

/** "Breathlessness 6 today. Your usual is 3." */
export function formatTodayBaselineChange({ metric, value, baseline }) {
  const { formatValue, unit } = METRIC_FORMATS[metric];
  return `${formatValue(value)} today. Your usual is ${baseline}${unit}.`;
}
