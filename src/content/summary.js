export const NONE_RECORDED = 'None recorded';

export const OXYGEN_USE_LABELS = { roomAir: 'Room air', onOxygen: 'On oxygen' };

export const SUMMARY_DEFINITIONS = [
  'Red zone: breathlessness of 8 or more out of 10.',
  'Yellow zone: 5 to 7, or lots of change in cough or mucus.',
  'Missed: not recorded within 2 hours. Doses still due are not counted.',
  'Usual: the median of 14 earlier days. This rule is not clinically validated.',
];
