import {fireEvent, screen} from '@testing-library/react-native';
import {PICKER_LABEL} from '../../test/FakeDateTimePicker';
import {pressButton, setAppState} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

async function openWorkDayForm() {
  await renderApp();
  await pressButton('New visit');
}

it('closes an open date picker when the app returns from the background', async () => {
  await openWorkDayForm();
  await pressButton(/^Date:/);
  const picker = screen.getByLabelText(PICKER_LABEL);

  await setAppState('background');
  await setAppState('active');

  expect(picker).not.toBeOnTheScreen();
});

it('turns selectTextOnFocus off while the input is focused', async () => {
  await openWorkDayForm();
  const input = await screen.findByLabelText('Neighbourhood');
  expect(input).toHaveProp('selectTextOnFocus', true);

  fireEvent(input, 'focus');

  expect(input).toHaveProp('selectTextOnFocus', false);
});
