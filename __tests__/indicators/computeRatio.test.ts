import {computePercentage} from '../../src/domain/indicators/computeRatio';

it.each([
  [1, 16, 6.3],
  [3, 2000, 0.2],
  [19, 2000, 1],
  [29, 2000, 1.5],
])('rounds %d of %d half up to %d percent', (numerator, divisor, expectedPercentage) => {
  expect(computePercentage(numerator, divisor)).toBe(expectedPercentage);
});
