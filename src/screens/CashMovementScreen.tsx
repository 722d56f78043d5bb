import type { ReactElement } from 'react';
import { MovementFields } from '../components/cashDrawer/MovementFields';
import { MOVEMENT_PRESENTATIONS } from '../components/cashDrawer/movementPresentations';
import { reportRecordedMovement } from '../components/cashDrawer/reportRecordedMovement';
import { useExcessCashWarning } from '../components/cashDrawer/useExcessCashWarning';
import { DiscardChangesGuard } from '../components/forms/DiscardChangesGuard';
import { StatusScreen } from '../components/status/StatusScreen';
import { Button } from '../components/ui/Button';
import { ErrorText } from '../components/ui/ErrorText';
import { KeypadLayout } from '../components/ui/KeypadLayout';
import { showFailure } from '../components/ui/showFailure';
import { CASH_MOVEMENT_LABELS, hasAmount } from '../domain/register/cashMovement';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { useGoBackWhen } from '../hooks/app/useGoBackWhen';
import { useCashMovementForm } from '../hooks/register/useCashMovementForm';
import { useLayout } from '../hooks/ui/useLayout';
import type { ScreenProps } from '../navigation/types';
import { selectIsOffline } from '../store/slices/connectionSlice';

export function CashMovementScreen({ route }: ScreenProps<'CashMovement'>): ReactElement {
  const { type } = route.params;
  const title = CASH_MOVEMENT_LABELS[type];
  const isOffline = useAppSelector(selectIsOffline);
  const { isPhoneLandscape } = useLayout();
  const excessCashWarning = useExcessCashWarning();
  const form = useCashMovementForm(type, {
    confirmPayout: excessCashWarning.confirmPayout,
    onRecorded: reportRecordedMovement,
    onRegisterClosed: showFailure,
  });

  useGoBackWhen(form.isFinished);

  return (
    <StatusScreen layout="full" title={title} offlineMessage="Recording needs the store server.">
      <KeypadLayout
        onKeyPress={hasAmount(type) ? form.pressAmountKey : undefined}
        isKeypadDisabled={form.isBusy}
        hasTextField
        footer={
          <>
            <ErrorText message={form.failure?.message} align="center" />
            <Button
              label={MOVEMENT_PRESENTATIONS[type].submitLabel}
              size={isPhoneLandscape ? 'medium' : 'large'}
              disabled={isOffline}
              busy={form.isBusy}
              onPress={form.submit}
            />
          </>
        }
      >
        <MovementFields type={type} control={form.control} disabled={form.isBusy} />
      </KeypadLayout>

      {excessCashWarning.dialog}
      <DiscardChangesGuard
        hasChanges={form.isDirty && !form.isFinished}
        isSaving={form.isBusy}
        title="Discard this entry?"
        message="It has not been recorded."
      />
    </StatusScreen>
  );
}
