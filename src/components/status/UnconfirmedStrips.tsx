import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CASH_MOVEMENT_LABELS } from '../../domain/register/cashMovement';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { selectLocalRefund } from '../../store/slices/refundSlice';
import { selectPendingMovement } from '../../store/slices/registerSlice';
import { NoticeStrip } from '../ui/NoticeStrip';

interface StripProps {
  icon: LucideIcon;
  subject: string;
  screen: 'Refund' | 'CashDrawer';
}

function Strip({ icon, subject, screen }: StripProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <NoticeStrip
        tone="warning"
        icon={icon}
        title={`${subject} is not confirmed`}
        onPress={() => navigation.navigate(screen)}
      />
    </View>
  );
}

/** Leads to a refund and to a cash movement that have no known outcome. */
export function UnconfirmedStrips(): ReactElement | null {
  const isScreenFocused = useIsScreenFocused();
  const hasRefund = useAppSelector(state => selectLocalRefund(state)?.status === 'submitting');
  const movementType = useAppSelector(state => selectPendingMovement(state)?.request.type);

  // Both are also pending during their first send, which a covered strip would announce.
  return isScreenFocused ? (
    <>
      {hasRefund && <Strip icon={Undo2} subject="A refund" screen="Refund" />}
      {movementType && (
        <Strip icon={Banknote} subject={CASH_MOVEMENT_LABELS[movementType]} screen="CashDrawer" />
      )}
    </>
  ) : null;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
