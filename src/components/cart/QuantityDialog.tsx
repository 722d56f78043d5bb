import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_QTY, type CartLine } from '../../domain/cart/cart';
import { getLineTitle } from '../../domain/cart/describeLine';
import { applyAmountKey, type KeypadKey } from '../../domain/money/amountEntry';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { cartDialogOpened } from '../../store/slices/cartFeedbackSlice';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { ErrorText } from '../ui/ErrorText';
import { Keypad } from '../ui/Keypad';
import { Text } from '../ui/Text';
import { useLineActions } from './useLineActions';

interface QuantityDialogProps {
  line: CartLine;
  typedQty: number | undefined;
  onClose: () => void;
}

export function QuantityDialog({ line, typedQty, onClose }: QuantityDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { setQty } = useLineActions(line.id);

  const [isOverLimit, setIsOverLimit] = useState(false);
  const qty = typedQty ?? line.qty;
  useAnnouncement(typedQty === undefined ? null : `Quantity ${typedQty}`);

  function pressKey(key: KeypadKey): void {
    const nextQty = applyAmountKey(key === 'backspace' ? qty : (typedQty ?? 0), key);
    setIsOverLimit(nextQty > MAX_QTY);
    if (nextQty <= MAX_QTY) {
      dispatch(cartDialogOpened({ type: 'quantity', lineId: line.id, typedQty: nextQty }));
    }
  }

  function confirmQty(): void {
    onClose();
    setQty(qty);
  }

  return (
    <Dialog
      title="Quantity"
      onDismiss={onClose}
      keypad={<Keypad variant="pin" sizing="fixed" onKeyPress={pressKey} />}
      actions={
        <ButtonRow>
          <Button variant="outline" label="Cancel" onPress={onClose} />
          <Button label={qty === 0 ? 'Remove' : 'Done'} onPress={confirmQty} />
        </ButtonRow>
      }
    >
      <View style={styles.summary}>
        <Text color="textSecondary" align="center" numberOfLines={1}>
          {getLineTitle(line)}
        </Text>
        <Text
          variant="display"
          color={typedQty === undefined ? 'textSecondary' : 'accentText'}
          align="center"
        >
          {qty}
        </Text>
        <ErrorText
          message={isOverLimit ? `A line can have at most ${MAX_QTY} units.` : null}
          align="center"
        />
      </View>
    </Dialog>
  );
}

// The minimum height keeps the keys in position when the message appears.
const styles = StyleSheet.create({ summary: { minHeight: 94, marginTop: -spacing.md } });
