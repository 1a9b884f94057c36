import {screen} from '@testing-library/react-native';
import {editFirstVisit, renderBulletins} from '../../test/bulletinScreens';
import {pressButton} from '../../test/interactions';

it('flags a bulletin as outdated when one of its visits is edited', async () => {
  await renderBulletins();
  await pressButton('Generate FAD-01 PDF');

  await editFirstVisit();

  expect(await screen.findByText('Outdated')).toBeOnTheScreen();
});

it('clears the flag when the bulletin is generated again', async () => {
  await renderBulletins();
  await pressButton('Generate FAD-01 PDF');
  await editFirstVisit();

  await pressButton('Generate FAD-01 PDF');

  expect(await screen.findByText('Generated 9 Mar, 09:42')).toBeOnTheScreen();
  expect(screen.queryByText(/Outdated/)).not.toBeOnTheScreen();
});
