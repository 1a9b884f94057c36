import {parseSearchedAddress} from '../../src/domain/properties/searchText';

it.each([
  ['Rua Nova, 7', {street: 'Rua Nova', number: '7', complement: ''}],
  ['Rua Nova 7A', {street: 'Rua Nova', number: '7A', complement: ''}],
  ['Rua Nova,', {street: 'Rua Nova', number: '', complement: ''}],
  ['Rua 7 de Setembro', {street: 'Rua 7 de Setembro', number: '', complement: ''}],
  ['Rua 7 de Setembro s/n', {street: 'Rua 7 de Setembro', number: 's/n', complement: ''}],
  ['Rua 3, 20, Casa 2', {street: 'Rua 3', number: '20', complement: 'Casa 2'}],
  ['Rua Nova 7, quarteirão 12', {street: 'Rua Nova', number: '7', complement: '', block: '12'}],
  ['164', {number: '164', complement: ''}],
])('reads the address in "%s"', (searchText, expectedFields) => {
  expect(parseSearchedAddress(searchText)).toEqual(expectedFields);
});
