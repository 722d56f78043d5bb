import { useState } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { applyDigitKey, type KeypadKey } from '../../domain/money/amountEntry';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/auth/cashier';
import type { Failure, Result } from '../../utils/result';
import { useAsyncAction } from '../app/useAsyncAction';
import { useLockout } from './useLockout';

interface PinEntry {
  digitCount: number;
  pressKey(key: KeypadKey): void;
  canSubmit: boolean;
  submit(): void;
  isBusy: boolean;
  failure: Failure | null;
  /** Increases with each rejected PIN. */
  rejectionCount: number;
  lockoutSeconds: number;
}

/** The state of a PIN keypad. The PIN is cleared after every try, and is never submitted by itself. */
export function usePinEntry(verifyPin: (pin: string) => Promise<Result<unknown>>): PinEntry {
  const { haptics } = useAdapters();
  const lockoutSeconds = useLockout();
  const [pin, setPin] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const verification = useAsyncAction(async () => {
    const result = await verifyPin(pin);
    setPin('');
    if (!result.ok && result.error.code === 'invalid_credentials') {
      haptics.triggerHaptic('failure');
      setRejectionCount(count => count + 1);
    }
    return result;
  });

  return {
    digitCount: pin.length,
    pressKey(key) {
      verification.clearFailure();
      setPin(digits => applyDigitKey(digits, key, MAX_PIN_LENGTH));
    },
    canSubmit: pin.length >= MIN_PIN_LENGTH && lockoutSeconds === 0,
    submit: verification.runAction,
    isBusy: verification.isBusy,
    failure: verification.failure,
    rejectionCount,
    lockoutSeconds,
  };
}
