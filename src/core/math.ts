export type Point = readonly [x: number, y: number];

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the first item with the lowest value. */
export function findMinBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  let minItem: Item | undefined;
  let minValue = Infinity;

  for (const item of items) {
    const value = getValue(item);
    if (value < minValue) {
      minItem = item;
      minValue = value;
    }
  }

  return minItem;
}

export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();

  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }

  return groups;
}

/** Scales `weights` so that they add up to `total`. */
export function distributeByWeight(total: number, weights: readonly number[]): number[] {
  const weightSum = sumBy(weights, (weight) => weight);

  return weights.map((weight) => (total * weight) / weightSum);
}

/** Returns `values[index]` of a table whose length is fixed, such as one value per month. */
export function getAt<Value>(values: readonly Value[], index: number): Value {
  const value = values[index];
  if (value === undefined) {
    throw new RangeError(`index ${index} is outside a table of length ${values.length}`);
  }

  return value;
}

/** Interpolates linearly between `points`, sorted by x. The result is constant outside them. */
export function interpolateLinearly(points: readonly Point[], x: number): number {
  const upperIndex = points.findIndex((point) => point[0] >= x);
  if (upperIndex === 0) {
    return getAt(points, 0)[1];
  }
  if (upperIndex === -1) {
    return getAt(points, points.length - 1)[1];
  }

  const [lowerX, lowerY] = getAt(points, upperIndex - 1);
  const [upperX, upperY] = getAt(points, upperIndex);
  return lowerY + ((upperY - lowerY) * (x - lowerX)) / (upperX - lowerX);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;

  return Math.round(value * scale) / scale;
}
