import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { toApiError } from '../../api/apiError';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { Notice } from '../ui/Notice';
import type { RequestErrorState } from './RequestErrorState';

/** The compact form of RequestErrorState, shown above the content that this device still has. */
export function RequestErrorNotice({
  subject,
  query,
}: ComponentProps<typeof RequestErrorState>): ReactElement {
  return useAppSelector(selectIsOffline) ? (
    <Notice
      tone="neutral"
      icon={WifiOff}
      title="Waiting for the store server"
      message={`${subject} will load when it is back.`}
    />
  ) : (
    <Notice
      tone="error"
      title={`${subject} did not load`}
      message={toApiError(query.error).message}
      action={{ label: 'Try again', onPress: query.refetch, busy: query.isFetching }}
    />
  );
}
