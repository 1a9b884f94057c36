/** Odd and even numbers are on opposite sides of a street. */
const DEFAULT_STEP = 2;

function parseNumbers(numbers: readonly string[]): number[] {
  return numbers.map(number => Number.parseInt(number, 10)).filter(Number.isSafeInteger);
}

/**
 * Repeats the last step of `visitedNumbers`, which is in visiting order, past any of
 * `registeredNumbers`. Returns an empty text when there is no positive number to offer.
 */
export function predictHouseNumber(
  visitedNumbers: readonly string[],
  registeredNumbers: readonly string[],
): string {
  const [lastNumber, ...earlierNumbers] = parseNumbers(visitedNumbers).reverse();
  if (lastNumber === undefined) {
    return '';
  }
  const previousNumber = earlierNumbers.find(number => number !== lastNumber);
  const step = previousNumber === undefined ? DEFAULT_STEP : lastNumber - previousNumber;
  const usedNumbers = new Set(parseNumbers(registeredNumbers));
  let nextNumber = lastNumber + step;
  while (usedNumbers.has(nextNumber)) {
    nextNumber += step;
  }
  return nextNumber > 0 ? String(nextNumber) : '';
}
