import EncryptedStorage from 'react-native-encrypted-storage';
import {nativeSecureStore} from '../../src/services/secure-store/nativeSecureStore';

jest.mock('react-native-encrypted-storage', () => ({getItem: jest.fn(), setItem: jest.fn()}));

it.each([
  ['ab12', 'ab12'],
  [null, null],
  [undefined, null],
])('reads the library result %s as %s', async (result, expected) => {
  jest.mocked(EncryptedStorage.getItem).mockResolvedValue(result);

  expect(await nativeSecureStore.readSecret('database-key')).toBe(expected);
});

it('rejects when the keychain refuses a write', async () => {
  jest.mocked(EncryptedStorage.setItem).mockRejectedValue(new Error('Keychain error'));

  await expect(nativeSecureStore.writeSecret('database-key', 'ab12')).rejects.toThrow(
    'Keychain error',
  );
});
