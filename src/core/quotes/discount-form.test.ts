import { buildDiscountSchema } from './discount-form';

const schema = buildDiscountSchema(49_999);

test.each([
  ['pln', '1 500,50', 1500.5],
  ['pln', '', 0],
  ['percent', '2,5', 1249.98],
  ['percent', '100', 49_999],
])('reads %s "%s" as %d PLN', (unit, value, discountPln) => {
  expect(schema.parse({ unit, value })).toEqual({ discountPln });
});

test.each([
  ['pln', '50000', 'outOfRange min=0 max=49999'],
  ['pln', '-1', 'outOfRange min=0 max=49999'],
  ['percent', '101', 'outOfRange min=0 max=100'],
  ['pln', '1.500', 'ambiguousNumber'],
])('refuses %s "%s"', (unit, value, message) => {
  expect(schema.safeParse({ unit, value }).error?.issues).toMatchObject([
    { path: ['value'], message },
  ]);
});
