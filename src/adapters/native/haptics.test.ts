import { trigger } from 'react-native-haptic-feedback';
import { hapticsAdapter } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['tap', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['failure', 'notificationError'],
] as const)('triggers %s as %s', (name, expectedType) => {
  hapticsAdapter.triggerHaptic(name);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
