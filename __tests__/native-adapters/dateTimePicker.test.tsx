import SystemPicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../src/i18n/translation';
import {NativeDateTimePicker} from '../../src/services/date-time-picker/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');

function renderPicker() {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <NativeDateTimePicker mode="time" initialValue={new Date(0)} {...handlers} />
    </I18nextProvider>,
  );
  return {...handlers, systemPicker: screen.UNSAFE_getByType(SystemPicker)};
}

it('opens the system picker with a 24-hour clock', () => {
  expect(renderPicker().systemPicker.props).toMatchObject({mode: 'time', is24Hour: true});
});

it('confirms the picked value', () => {
  const {systemPicker, onConfirm} = renderPicker();

  fireEvent(systemPicker, 'change', {type: 'set'}, new Date(60_000));

  expect(onConfirm).toHaveBeenCalledWith(new Date(60_000));
});

it('cancels when the system picker is dismissed', () => {
  const {systemPicker, onCancel} = renderPicker();

  fireEvent(systemPicker, 'change', {type: 'dismissed'});

  expect(onCancel).toHaveBeenCalledTimes(1);
});
