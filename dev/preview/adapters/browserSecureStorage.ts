import type {SecureStorage} from '../../../src/platform/SecureStorage';

export const browserSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};
