import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { Text } from './Text';

interface ErrorTextProps {
  message: string | null | undefined;
  align?: 'center';
}

/** A short error beside the control that it concerns. Renders nothing without a message. */
export function ErrorText({ message, align }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="caption" weight="medium" color="error" align={align}>
      {message}
    </Text>
  );
}
