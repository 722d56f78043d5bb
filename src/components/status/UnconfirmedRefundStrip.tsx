import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { selectLocalRefund } from '../../store/slices/refundSlice';
import { NoticeStrip } from '../ui/NoticeStrip';

/** Leads to a refund that has no known outcome. */
export function UnconfirmedRefundStrip(): ReactElement | null {
  const navigation = useAppNavigation();
  const isScreenFocused = useIsScreenFocused();
  const isPending = useAppSelector(state => selectLocalRefund(state)?.status === 'submitting');

  return isPending && isScreenFocused ? (
    <View style={styles.row}>
      <NoticeStrip
        tone="warning"
        icon={Undo2}
        title="A refund is not confirmed"
        onPress={() => navigation.navigate('Refund')}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
