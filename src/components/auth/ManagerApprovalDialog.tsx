import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ApprovalSubject } from '../../domain/auth/approvalSubject';
import { CASH_MOVEMENT_LABELS } from '../../domain/register/cashMovement';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useMoney, type MoneyFormatter } from '../../hooks/app/useMoney';
import { usePinEntry } from '../../hooks/auth/usePinEntry';
import { approvalEnded } from '../../store/slices/approvalSlice';
import { submitApprovalPin } from '../../store/thunks/approvalThunks';
import { spacing } from '../../theme';
import { truncateText } from '../../utils/truncateText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { ErrorText } from '../ui/ErrorText';
import { Keypad } from '../ui/Keypad';
import { PinDots } from '../ui/PinDots';
import { LockoutNotice } from './LockoutNotice';

/** Completes "Enter a manager PIN for …". */
function describeSubject(subject: ApprovalSubject, money: MoneyFormatter): string {
  switch (subject.type) {
    case 'settings':
      return 'Settings';
    case 'shift_report':
      return 'the shift report';
    case 'rule':
      return truncateText(subject.rule.name);
    case 'price_change': {
      const { qty, nameSnapshot, unitPrice } = subject.line;
      return `${qty} × ${truncateText(nameSnapshot)} at ${money.format(unitPrice)} instead of ${money.format(subject.listPrice)}`;
    }
    case 'refund':
      return `a refund of ${money.format(subject.amount)}`;
    case 'cash_movement':
      return CASH_MOVEMENT_LABELS[subject.movement.type];
  }
}

/** The dialog behind `requestApproval`. */
export function ManagerApprovalDialog({ subject }: { subject: ApprovalSubject }): ReactElement {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const entry = usePinEntry(pin => dispatch(submitApprovalPin(subject, pin)));
  const cancelApproval = () => dispatch(approvalEnded(null));
  const wrongPinMessage =
    subject.type === 'rule'
      ? `Wrong PIN. The ${subject.rule.kind === 'discount' ? 'discount' : 'fee'} is still off.`
      : 'Wrong PIN. Try again.';
  const isLockedOut = entry.lockoutSeconds > 0;
  const failureMessage =
    entry.failure?.code === 'invalid_credentials' ? wrongPinMessage : entry.failure?.message;

  return (
    <Dialog
      icon={ShieldCheck}
      title="Manager approval"
      message={`Enter a manager PIN for ${describeSubject(subject, money)}.`}
      onDismiss={() => !entry.isBusy && cancelApproval()}
      keypad={
        <Keypad
          variant="pin"
          sizing="fixed"
          disabled={isLockedOut || entry.isBusy}
          onKeyPress={entry.pressKey}
        />
      }
      actions={
        <ButtonRow>
          <Button
            variant="outline"
            label="Cancel"
            disabled={entry.isBusy}
            onPress={cancelApproval}
          />
          <Button
            label="Approve"
            disabled={!entry.canSubmit}
            busy={entry.isBusy}
            onPress={entry.submit}
          />
        </ButtonRow>
      }
    >
      {isLockedOut ? (
        <LockoutNotice seconds={entry.lockoutSeconds} />
      ) : (
        <View style={styles.status}>
          <PinDots length={entry.digitCount} rejectionCount={entry.rejectionCount} />
          <ErrorText message={failureMessage ?? null} align="center" />
        </View>
      )}
    </Dialog>
  );
}

// The minimum height keeps the keys in place when the message appears.
const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.sm, minHeight: 42 },
});
