import { calculateBarLayout } from './bar-layout';

test('hangs negative bars from the baseline and stands positive bars on it', () => {
  const layout = calculateBarLayout([-10, 30], 100);

  expect(layout).toEqual({
    baselineY: 75,
    bars: [
      { y: 75, height: 25, isNegative: true },
      { y: 0, height: 75, isNegative: false },
    ],
  });
});

test('draws a visible bar when every value is zero', () => {
  const layout = calculateBarLayout([0], 100);

  expect(layout.bars).toEqual([{ y: 98, height: 2, isNegative: false }]);
});
