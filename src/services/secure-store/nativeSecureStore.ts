import EncryptedStorage from 'react-native-encrypted-storage';
import type {SecureStore} from './SecureStore';

export const nativeSecureStore: SecureStore = {
  // Despite its type, getItem resolves undefined for a missing name on iOS.
  readSecret: async name => (await EncryptedStorage.getItem(name)) ?? null,
  async writeSecret(name, value) {
    await EncryptedStorage.setItem(name, value);
  },
};
