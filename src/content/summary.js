export const NONE_RECORDED = 'None recorded';

export const OXYGEN_USE_LABELS = { roomAir: 'Room air', onOxygen: 'On oxygen' };

export const SUMMARY_DEFINITIONS = [
  'Red zone: breathlessness 8 to 10.',
  'Yellow zone: 5 to 7, or lots of change in cough or mucus.',
  'Missed: not recorded within 2 hours. Doses still due are not counted.',
  'Usual: the median of 14 earlier days, once 7 are logged. It is not clinically validated.',
];
