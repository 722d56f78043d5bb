import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import type { QueryStatus } from '../../api/apiError';
import { useGetShiftReportQuery } from '../../api/registerSessionsApi';
import type { ShiftReport } from '../../domain/register/shiftReport';
import { selectQueuedEvents } from '../../store/slices/auditSlice';
import { selectRegisterSession } from '../../store/slices/registerSlice';
import { flushAuditEvents } from '../../store/thunks/register/auditThunks';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';

interface ShiftReportState {
  /** Figures that could not be refreshed are withheld, so that stale ones are never printed. */
  report: ShiftReport | undefined;
  query: QueryStatus;
  /** This register's audit events that the report cannot include yet. */
  unsentEventCount: number;
}

/** Sends the queued audit events, and then fetches the report of the open register session. */
export function useShiftReport(approvalId: string | undefined): ShiftReportState {
  const dispatch = useAppDispatch();
  const id = useAppSelector(state => selectRegisterSession(state)?.id);
  const unsentEventCount = useAppSelector(state => selectQueuedEvents(state).length);
  const [isFlushed, setIsFlushed] = useState(false);
  const query = useGetShiftReportQuery(id && isFlushed ? { id, approvalId } : skipToken, {
    refetchOnMountOrArgChange: true,
  });

  useEffect(() => {
    dispatch(flushAuditEvents()).then(() => setIsFlushed(true));
  }, [dispatch]);

  return { report: query.error ? undefined : query.data, query, unsentEventCount };
}
