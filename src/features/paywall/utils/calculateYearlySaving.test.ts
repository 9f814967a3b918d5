import { calculateYearlySaving } from './calculateYearlySaving';

test.each([
  [19.99, 2.99, 44],
  [3000, 480, 47],
  [48, 5, 20],
  [36, 3, null],
  [40, 3, null],
])('with %d a year and %d a month, the saving is %s', (yearlyPrice, monthlyPrice, expected) => {
  const products = [
    { id: 'yearly', price: yearlyPrice },
    { id: 'monthly', price: monthlyPrice },
  ];

  expect(calculateYearlySaving(products)).toBe(expected);
});

test('claims no saving in a storefront without Monthly', () => {
  expect(calculateYearlySaving([{ id: 'yearly', price: 19.99 }])).toBeNull();
});
