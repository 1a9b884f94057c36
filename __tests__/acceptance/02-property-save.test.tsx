import {screen} from '@testing-library/react-native';
import {enterText, pressButton} from '../../test/interactions';
import {renderProperties} from '../../test/renderProperties';

it('lists a property saved in block 12 with its coordinates and accuracy', async () => {
  await renderProperties();

  await pressButton('Register property');
  await enterText('Street', 'Rua das Acácias');
  await enterText('Number', '148');
  await enterText('Neighbourhood', 'Jardim Aurora');
  await enterText('Block', '12');
  await pressButton('Save');

  expect(await screen.findByText('Jardim Aurora · Block 12')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Rua das Acácias, 148/})).toHaveTextContent(
    /−19\.91852 −43\.93871 · ±8 m/,
  );
});
