import {getAddressKey, isUnnumbered, splitSequence} from '../../src/domain/addresses';
import {buildProperty} from '../../test/factories';

describe('getAddressKey', () => {
  it('ignores case, accents and repeated spaces', () => {
    expect(getAddressKey(buildProperty({street: 'RUA  SAO JOAO'}))).toBe(
      getAddressKey(buildProperty({street: 'Rua São João'})),
    );
  });

  it('matches a block whose leading zeros a spreadsheet program removed', () => {
    expect(getAddressKey(buildProperty({block: '7'}))).toBe(
      getAddressKey(buildProperty({block: '007'})),
    );
  });

  it('distinguishes two complements at one number', () => {
    expect(getAddressKey(buildProperty({complement: 'Fundos'}))).not.toBe(
      getAddressKey(buildProperty()),
    );
  });
});

describe('isUnnumbered', () => {
  it.each([
    ['s/n', true],
    ['S/Nº', true],
    ['SN', true],
    ['sem número', true],
    ['5N', false],
  ])('classifies %s as %s', (number, expected) => {
    expect(isUnnumbered(number)).toBe(expected);
  });
});

describe('splitSequence', () => {
  it.each([
    ['12/1', '12', '1'],
    ['40A/2', '40A', '2'],
    ['s/n', 's/n', ''],
    ['007', '007', ''],
  ])('splits %s into "%s" and "%s"', (text, base, sequence) => {
    expect(splitSequence(text)).toEqual({base, sequence});
  });
});
