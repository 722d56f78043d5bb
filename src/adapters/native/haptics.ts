import { trigger } from 'react-native-haptic-feedback';
import type { HapticsAdapter } from '../types';

const FEEDBACK_TYPES = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  failure: 'notificationError',
} as const;

export const hapticsAdapter: HapticsAdapter = {
  triggerHaptic: name => trigger(FEEDBACK_TYPES[name]),
};
