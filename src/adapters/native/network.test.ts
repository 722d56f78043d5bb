import NetInfo from '@react-native-community/netinfo';
import { createNetworkAdapter } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  NetInfoStateType: { wifi: 'wifi', ethernet: 'ethernet', cellular: 'cellular', none: 'none' },
}));

beforeEach(() => {
  jest.resetAllMocks();
});

test('disables the internet reachability poll on creation', () => {
  createNetworkAdapter();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['wifi', 'wifi'],
  ['ethernet', 'ethernet'],
  ['cellular', 'cellular'],
  ['none', 'none'],
  ['vpn', 'other'],
  ['unknown', 'other'],
])('reports the connection type %s as %s', async (type, expectedType) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue({ type });

  expect(await createNetworkAdapter().getNetworkType()).toBe(expectedType);
});
