import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { toApiError, type QueryStatus } from '../../api/apiError';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { EmptyState } from '../ui/EmptyState';
import { OfflineState } from './OfflineState';

interface RequestErrorStateProps {
  /** What failed to load, capitalized: "Recent sales". */
  subject: string;
  query: QueryStatus;
}

/** The error or offline state of content that comes from the server. */
export function RequestErrorState({ subject, query }: RequestErrorStateProps): ReactElement {
  const isOffline = useAppSelector(selectIsOffline);
  const title = isOffline ? 'The register is offline' : `${subject} did not load`;
  useAnnouncement(title);

  return isOffline ? (
    <OfflineState message={`${subject} will load when the store server is back.`} />
  ) : (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={title}
      message={toApiError(query.error).message}
      action={{ label: 'Try again', onPress: query.refetch, busy: query.isFetching }}
    />
  );
}
