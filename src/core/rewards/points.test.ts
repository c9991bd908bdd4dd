import { findRedeemBlocker } from './points';

test('reports the points that are missing', () => {
  expect(findRedeemBlocker({ points_cost: 500, stock: 1 }, 300)).toEqual({
    reason: 'missing_points',
    missingPoints: 200,
  });
});

test('allows a balance equal to the cost', () => {
  expect(findRedeemBlocker({ points_cost: 500, stock: 1 }, 500)).toBeNull();
});

test('reports an empty stock before missing points', () => {
  expect(findRedeemBlocker({ points_cost: 500, stock: 0 }, 0)).toEqual({ reason: 'out_of_stock' });
});
