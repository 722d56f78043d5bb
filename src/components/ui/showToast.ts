import Toast from 'react-native-toast-message';
import type { Tone } from '../../theme';

const VISIBILITY_MS = 3_000;
const LONG_VISIBILITY_MS = 6_000;

export const TOAST_TYPE = 'message';

export interface ToastOptions {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** Shows a toast, replacing the current one. A toast to act on or a failure stays longer. */
export function showToast({ message, tone = 'success', action }: ToastOptions): void {
  Toast.show({
    type: TOAST_TYPE,
    props: { message, tone, action },
    visibilityTime: action || tone !== 'success' ? LONG_VISIBILITY_MS : VISIBILITY_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
