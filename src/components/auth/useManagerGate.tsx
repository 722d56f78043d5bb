import { useState, type ReactNode } from 'react';
import type { ApprovalRequest } from '../../api/schemas/auth';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectIsManager } from '../../store/slices/authSlice';
import { requestApproval } from '../../store/thunks/authThunks';
import { ManagerApprovalDialog } from './ManagerApprovalDialog';

interface GatedAction {
  /** Completes "Enter a manager PIN for …". */
  subject: string;
  request: ApprovalRequest;
  /** `approvalId` is undefined for a signed-in manager. */
  onGranted(approvalId?: string): void;
}

interface ManagerGate {
  requireManager(action: GatedAction): void;
  approvalDialog: ReactNode;
}

/** Lets a signed-in manager through at once, even offline, and asks anyone else for a manager PIN. */
export function useManagerGate(): ManagerGate {
  const dispatch = useAppDispatch();
  const isManager = useAppSelector(selectIsManager);
  const [pendingAction, setPendingAction] = useState<GatedAction | null>(null);

  return {
    requireManager: action => (isManager ? action.onGranted() : setPendingAction(action)),
    approvalDialog: pendingAction && (
      <ManagerApprovalDialog
        subject={pendingAction.subject}
        onSubmit={pin => dispatch(requestApproval({ ...pendingAction.request, pin }))}
        onApproved={({ approvalId }) => {
          setPendingAction(null);
          pendingAction.onGranted(approvalId);
        }}
        onCancel={() => setPendingAction(null)}
      />
    ),
  };
}
