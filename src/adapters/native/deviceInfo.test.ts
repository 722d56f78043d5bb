import { deviceInfoAdapter } from './deviceInfo';

jest.mock('react-native-device-info', () => ({
  getDeviceName: async () => 'Front counter',
  isTablet: () => true,
}));

test('returns the device name', async () => {
  expect(await deviceInfoAdapter.getDeviceName()).toBe('Front counter');
});

test('reports a tablet', () => {
  expect(deviceInfoAdapter.isTablet()).toBe(true);
});
