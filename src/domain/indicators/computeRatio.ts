/** Returns `numerator ÷ divisor` rounded half up to one decimal, or null when `divisor` is 0. */
export function computeRatio(numerator: number, divisor: number): number | null {
  // Scaling the integer numerator before the division keeps an exact half exact.
  return divisor === 0 ? null : Math.round((numerator * 10) / divisor) / 10;
}

export function computePercentage(numerator: number, divisor: number): number | null {
  return computeRatio(numerator * 100, divisor);
}
