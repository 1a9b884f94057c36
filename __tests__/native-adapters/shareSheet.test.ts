import Share from 'react-native-share';
import {nativeShareSheet} from '../../src/services/share/nativeShareSheet';

jest.mock('react-native-fs', () => require('../../test/createFsLibraryMock').createFsLibraryMock());
jest.mock('react-native-share', () => ({open: jest.fn()}));

beforeEach(() => {
  jest.mocked(Share.open).mockReset().mockResolvedValue({success: true, message: 'OK'});
});

it('shares one file as a single attachment', async () => {
  await nativeShareSheet.shareFiles(['/app/cache/a.csv'], 'text/csv');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///app/cache/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('shares several files together', async () => {
  await nativeShareSheet.shareFiles(['/a.csv', '/b.csv'], 'text/csv');

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({urls: ['file:///a.csv', 'file:///b.csv']}),
  );
});

it('resolves false when the user dismisses the share sheet', async () => {
  jest
    .mocked(Share.open)
    .mockResolvedValue({dismissedAction: true, success: false, message: 'CANCELED'});

  expect(await nativeShareSheet.shareFiles(['/a.csv'], 'text/csv')).toBe(false);
});
