import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { secureStorageAdapter } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-auth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
});

test('stores a value for this device only, without a biometric prompt', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({ service: 'deviceToken' });

  await secureStorageAdapter.setItem('deviceToken', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('deviceToken', 'secret', {
    service: 'deviceToken',
    accessible: 'this-device-only',
    storage: 'no-auth',
  });
});

test('rejects when a write fails', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(secureStorageAdapter.setItem('deviceToken', 'secret')).rejects.toThrow(
    'setGenericPassword failed for service "deviceToken"',
  );
});

test('returns the password of the service named by the key', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({ password: 'secret' });

  const value = await secureStorageAdapter.getItem('deviceToken');

  expect(value).toBe('secret');
  expect(getGenericPassword).toHaveBeenCalledWith({ service: 'deviceToken' });
});

test('returns null for a missing key', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await secureStorageAdapter.getItem('deviceToken')).toBeNull();
});

test('removes only the service named by the key', async () => {
  jest.mocked(resetGenericPassword).mockResolvedValue(true);

  await secureStorageAdapter.removeItem('deviceToken');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'deviceToken' });
});

test('rejects when a removal fails', async () => {
  jest.mocked(resetGenericPassword).mockResolvedValue(false);

  await expect(secureStorageAdapter.removeItem('deviceToken')).rejects.toThrow(
    'resetGenericPassword failed for service "deviceToken"',
  );
});
