export const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Turns an object from value to label into the `options` of a ChoiceGroup. */
export function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({
    value,
    label,
  }));
}
