import { range, sort, sum } from 'd3-array';

/** Half away from zero, as figures are shown. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale)) / scale || 0;
}

/**
 * Rounds parts so that they still add up to their rounded total. What is left
 * over goes to the parts that rounding moved furthest, and never to a zero.
 */
export function roundParts(
  parts: number[],
  total: number,
  decimals: number,
): number[] {
  const scale = 10 ** decimals;
  const exact = parts.map(part => roundTo(part * scale, 6));
  const units = exact.map(part => roundTo(part, 0));
  const leftOver = roundTo(total * scale, 0) - sum(units);
  const direction = Math.sign(leftOver);
  const takers = sort(
    range(parts.length).filter(index => exact[index] !== 0),
    index => direction * ((units[index] ?? 0) - (exact[index] ?? 0)),
  ).slice(0, Math.abs(leftOver));
  return units.map(
    (count, index) =>
      (count + (takers.includes(index) ? direction : 0)) / scale,
  );
}
