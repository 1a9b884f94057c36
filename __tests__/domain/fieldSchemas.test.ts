import {
  createCountSchema,
  createQuantitySchema,
  requiredTextSchema,
} from '../../src/domain/fieldSchemas';

describe('a quantity field', () => {
  it.each([
    ['0,5', 0.5],
    ['0.5', 0.5],
    [' 12 ', 12],
    ['', 0],
  ])('reads "%s" as %d', (text, expected) => {
    expect(createQuantitySchema(100).parse(text)).toBe(expected);
  });

  it.each(['1.2,3', '1.234', '-1', 'abc', ',', '101'])('rejects "%s"', text => {
    expect(createQuantitySchema(100).safeParse(text).success).toBe(false);
  });
});

describe('a count field', () => {
  it.each(['1,5', '-2', '1e3', '10000'])('rejects "%s" instead of clamping it', text => {
    expect(createCountSchema(9999).safeParse(text).success).toBe(false);
  });
});

describe('a required text field', () => {
  it.each([
    [0, false],
    [200, true],
    [201, false],
  ])('with %i characters has validity %s', (length, expected) => {
    expect(requiredTextSchema.safeParse(` ${'a'.repeat(length)} `).success).toBe(expected);
  });
});
