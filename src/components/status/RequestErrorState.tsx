import type { SerializedError } from '@reduxjs/toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { toApiError, type ApiError } from '../../api/apiError';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { EmptyState } from '../ui/EmptyState';

interface RequestErrorStateProps {
  /** What failed to load, capitalized: "Recent sales". */
  subject: string;
  error: ApiError | SerializedError | undefined;
  isRetrying: boolean;
  onRetry: () => void;
}

/** The error or offline state of content that comes from the server. */
export function RequestErrorState({
  subject,
  error,
  isRetrying,
  onRetry,
}: RequestErrorStateProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const title = isOffline ? 'The register is offline' : `${subject} did not load`;
  useAnnouncement(title);

  return isOffline ? (
    <EmptyState
      icon={WifiOff}
      tone="error"
      title={title}
      message={`${subject} will load when the store server is back.`}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={title}
      message={toApiError(error).message}
      action={{ label: 'Try again', onPress: onRetry, busy: isRetrying }}
    />
  );
}
