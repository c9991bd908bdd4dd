const MIN_BAR_HEIGHT = 2;

type Bar = { y: number; height: number; isNegative: boolean };

/** Positions signed bars in a plot `plotHeight` tall, with `y` measured from the top. */
export function calculateBarLayout(
  values: number[],
  plotHeight: number,
): { bars: Bar[]; baselineY: number } {
  const max = Math.max(0, ...values);
  const min = Math.min(0, ...values);
  const scale = max === min ? 0 : plotHeight / (max - min);
  const baselineY = max === min ? plotHeight : max * scale;

  const bars = values.map((value) => {
    const height = Math.max(Math.abs(value) * scale, MIN_BAR_HEIGHT);
    const isNegative = value < 0;

    return { y: isNegative ? baselineY : Math.max(baselineY - height, 0), height, isNegative };
  });

  return { bars, baselineY };
}
