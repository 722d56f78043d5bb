import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CASH_MOVEMENT_LABELS } from '../../domain/register/cashMovement';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { selectPendingMovement } from '../../store/slices/registerSlice';
import { NoticeStrip } from '../ui/NoticeStrip';

/** Leads to Cash drawer while a movement has no known outcome. */
export function UnconfirmedMovementStrip(): ReactElement | null {
  const navigation = useAppNavigation();
  const isScreenFocused = useIsScreenFocused();
  const type = useAppSelector(state => selectPendingMovement(state)?.request.type);

  // A movement is also pending during its first send, and the strip would announce that.
  if (type === undefined || !isScreenFocused) {
    return null;
  }
  return (
    <View style={styles.row}>
      <NoticeStrip
        tone="warning"
        icon={Banknote}
        title={`${CASH_MOVEMENT_LABELS[type]} is not confirmed`}
        onPress={() => navigation.navigate('CashDrawer')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
