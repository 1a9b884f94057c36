import {act, screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {editFirstVisit, renderBulletins} from '../../test/bulletinScreens';
import {pressButton, setAppState} from '../../test/interactions';

const GENERATE_FAD01 = 'Generate FAD-01 PDF';

afterEach(() => jest.useRealTimers());

it.each([
  ['PDF_FAILURE', /^Something unexpected happened/],
  ['FULL_DISK', /^This phone is out of storage/],
] as const)('reports %s and leaves the bulletin not generated', async (fault, expectedMessage) => {
  const {services, database} = await renderBulletins();
  services.faults.add(fault);

  await pressButton(GENERATE_FAD01);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await database.selectFrom('bulletins').selectAll().execute()).toEqual([]);
  expect(services.shareSheet.shareFiles).not.toHaveBeenCalled();
});

it('keeps a bulletin outdated after a failed render', async () => {
  const {services} = await renderBulletins();
  await pressButton(GENERATE_FAD01);
  await editFirstVisit();
  services.faults.add('PDF_FAILURE');

  await pressButton(GENERATE_FAD01);
  await pressButton('OK');
  await pressButton('Back');

  expect(await screen.findByText('1 outdated')).toBeOnTheScreen();
});

it('reports a render timeout and enables the button again', async () => {
  const {services} = await renderBulletins();
  jest.spyOn(services.pdfRenderer, 'renderHtml').mockReturnValueOnce(new Promise(() => {}));
  jest.useFakeTimers({doNotFake: ['queueMicrotask', 'setImmediate']});

  await pressButton(GENERATE_FAD01);
  await act(() => jest.advanceTimersByTimeAsync(40_000));

  expect(screen.getByText(/^The PDF took too long/)).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.getByRole('button', {name: GENERATE_FAD01})).not.toBeBusy();
});

it('counts a bulletin as generated when the share sheet is dismissed', async () => {
  const {services} = await renderBulletins();
  services.shareSheet.shareFiles.mockResolvedValueOnce(false);

  await pressButton(GENERATE_FAD01);

  expect(await screen.findByText('Generated 9 Mar, 09:42')).toBeOnTheScreen();
});

it('reports that the share sheet did not open', async () => {
  const {services} = await renderBulletins();
  services.shareSheet.shareFiles.mockRejectedValueOnce(new Error('No activity found'));

  await pressButton(GENERATE_FAD01);

  expect(await screen.findByText(/the share sheet did not open/)).toBeOnTheScreen();
});

it.each([
  ['back a day', -millisecondsInDay],
  ['ahead a year', 365 * millisecondsInDay],
])('flags an edit made after the clock moved %s', async (_description, offsetMs) => {
  const {services} = await renderBulletins();
  await pressButton(GENERATE_FAD01);

  services.clock.shiftWallClock(offsetMs);
  await setAppState('active');
  await editFirstVisit();

  expect(await screen.findByText('Outdated')).toBeOnTheScreen();
});
