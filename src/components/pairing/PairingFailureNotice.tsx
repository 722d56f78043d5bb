import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import type { ErrorCode } from '../../utils/errorCodes';
import type { Failure } from '../../utils/result';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const FAILURE_TEXT: Partial<Record<ErrorCode, { title: string; message?: string }>> = {
  server_not_found: { title: 'Server not found' },
  not_on_wifi: { title: 'Not on store Wi-Fi' },
  invalid_pairing_code: { title: 'Wrong code' },
  pairing_code_expired: { title: 'Code expired', message: 'Get a new code from the admin server.' },
  too_many_attempts: { title: 'Too many tries', message: 'Wait a minute, then try again.' },
};

export function PairingFailureNotice({ failure }: { failure: Failure }): ReactElement {
  const text = FAILURE_TEXT[failure.code];
  // iOS reports a denied local network permission as an ordinary connection failure.
  const mayLackPermission = failure.code === 'server_not_found' && Platform.OS === 'ios';

  return (
    <Notice
      tone="error"
      icon={failure.code === 'not_on_wifi' ? WifiOff : undefined}
      title={text?.title ?? 'Could not pair'}
      message={text?.message ?? failure.message}
    >
      {mayLackPermission && (
        <Button
          variant="plain"
          size="small"
          label="Allow Local Network in Settings"
          onPress={() => Linking.openSettings()}
        />
      )}
    </Notice>
  );
}
