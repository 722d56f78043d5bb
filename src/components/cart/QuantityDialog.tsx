import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyAmountKey, type KeypadKey } from '../../domain/money/amountEntry';
import { MAX_QTY, type CartLine } from '../../domain/cart/cart';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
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
  onClose: () => void;
}

export function QuantityDialog({ line, onClose }: QuantityDialogProps): ReactElement {
  const { setQty } = useLineActions(line.id);
  // Null until the first key, so that the first digit replaces the old quantity.
  const [typedQty, setTypedQty] = useState<number | null>(null);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const qty = typedQty ?? line.qty;
  useAnnouncement(typedQty === null ? null : `Quantity ${typedQty}`);

  function pressKey(key: KeypadKey): void {
    const nextQty = applyAmountKey(key === 'backspace' ? qty : (typedQty ?? 0), key);
    setIsOverLimit(nextQty > MAX_QTY);
    if (nextQty <= MAX_QTY) {
      setTypedQty(nextQty);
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
          {line.nameSnapshot}
        </Text>
        <Text
          variant="display"
          color={typedQty === null ? 'textSecondary' : 'accentText'}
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
