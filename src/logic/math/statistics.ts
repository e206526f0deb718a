export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale + 0;
}

/** Returns the linearly interpolated quantile of non-empty `values` for each of `fractions` (0..1). */
export function computeQuantiles(values: ArrayLike<number>, fractions: readonly number[]): number[] {
  const sorted = new Float64Array(values).sort();
  return fractions.map((fraction) => {
    const position = fraction * (sorted.length - 1);
    const lower = sorted[Math.floor(position)];
    return lower + (sorted[Math.ceil(position)] - lower) * (position % 1);
  });
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantiles(values, [0.5])[0];
}

/** Returns the last index whose value is at most `target` in ascending `values`, or -1. */
export function findFloorIndex(values: ArrayLike<number>, target: number): number {
  let low = -1;
  let high = values.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (values[middle] <= target) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Sums `amounts` into half-open bands: band k takes `lowerBounds[k] <= key < lowerBounds[k + 1]`.
 * The last band has no upper bound, and a key below the first bound belongs to no band.
 */
export function sumByBand(
  lowerBounds: readonly number[],
  keys: ArrayLike<number>,
  amounts: ArrayLike<number>,
): number[] {
  const sums = lowerBounds.map(() => 0);
  for (let index = 0; index < keys.length; index++) {
    let band = lowerBounds.length - 1;
    while (band >= 0 && keys[index] < lowerBounds[band]) band--;
    if (band >= 0) sums[band] += amounts[index];
  }
  return sums;
}
