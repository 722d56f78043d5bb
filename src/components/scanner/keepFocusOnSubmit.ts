import type { TextInputProps } from 'react-native';

/** For an input that receives scans: by default Enter blurs it, and the next scan is lost. */
export const KEEP_FOCUS_ON_SUBMIT = {
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const satisfies TextInputProps;
