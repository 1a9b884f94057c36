import {buildFileName} from '../../src/shared/utils/fileNames';
import {compareNaturally, normalizeText} from '../../src/shared/utils/text';

describe('normalizeText', () => {
  it.each(['  SÃO  João ', 'Sa\u0303o Joa\u0303o', 'São\u00a0João'])('folds %j', text => {
    expect(normalizeText(text)).toBe('sao joao');
  });
});

describe('compareNaturally', () => {
  it('orders numbers by value', () => {
    expect(['408.1', '10A', '2', '408', '10'].sort(compareNaturally)).toEqual([
      '2',
      '10',
      '10A',
      '408',
      '408.1',
    ]);
  });
});

describe('buildFileName', () => {
  it.each([
    ['São José', 'FAD-01_Sao-Jose.pdf'],
    ['../../etc/"x"\n', 'FAD-01_etc-x.pdf'],
    ['🦟', 'FAD-01.pdf'],
  ])('turns %j into %s', (text, expected) => {
    expect(buildFileName(['FAD-01', text], 'pdf')).toBe(expected);
  });
});
