/** Both functions ignore null values, and return null when no number remains. */

export function calculateMean(values) {
  const numbers = values.filter(value => value !== null);
  if (numbers.length === 0) {
    return null;
  }
  return numbers.reduce((sum, number) => sum + number, 0) / numbers.length;
}

export function calculateMedian(values) {
  const numbers = values
    .filter(value => value !== null)
    .sort((first, second) => first - second);
  if (numbers.length === 0) {
    return null;
  }
  const middleIndex = (numbers.length - 1) / 2;
  return (
    (numbers[Math.floor(middleIndex)] + numbers[Math.ceil(middleIndex)]) / 2
  );
}
