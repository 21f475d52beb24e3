/** One SVG path with a circle at each `[x, y]`. It costs one native view, where Circles would cost dozens. */
export function createMarkerPath(positions, radius) {
  const arc = `a${radius},${radius} 0 1 0`;
  return positions
    .map(
      ([x, y]) =>
        `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`,
    )
    .join('');
}
