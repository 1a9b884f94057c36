/** Returns a sum for every one of `codes`. By default it counts the items. A null code is skipped. */
export function sumByCode<Code extends string, Item>(
  codes: readonly Code[],
  items: readonly Item[],
  getCode: (item: Item) => Code | null,
  getValue: (item: Item) => number = () => 1,
): Record<Code, number> {
  const sums = Object.fromEntries(codes.map(code => [code, 0])) as Record<Code, number>;
  for (const item of items) {
    const code = getCode(item);
    if (code !== null) {
      sums[code] += getValue(item);
    }
  }
  return sums;
}
