import Calculator from 'lucide-react-native/icons/calculator';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Product } from '../../domain/catalog/product';
import { applyDigitKey, type KeypadKey } from '../../domain/money/amountEntry';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import {
  enterTypedCode,
  findProductsByTypedCode,
} from '../../store/thunks/scanning/typedCodeThunks';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { EntryDialog } from './EntryDialog';

/** A GTIN-14 has 14 digits, and a store's own codes can be longer. */
const MAX_CODE_LENGTH = 20;

function describeMatches(products: Product[]): string | undefined {
  return products.length > 1 ? `${products.length} products` : products[0]?.name;
}

/** The keypad for a PLU, or for a barcode that does not scan. It names the match while typing. */
export function CodeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [matchName, setMatchName] = useState<string>();
  const [error, setError] = useState<string | null>(null);
  useAnnouncement(matchName);

  function pressKey(key: KeypadKey): void {
    const nextCode = applyDigitKey(code, key, MAX_CODE_LENGTH);
    setCode(nextCode);
    setMatchName(describeMatches(dispatch(findProductsByTypedCode(nextCode))));
    setError(null);
  }

  function enterCode(): void {
    const result = dispatch(enterTypedCode(code));
    if (result.ok) {
      onClose();
    } else {
      setError(result.error.message);
    }
  }

  return (
    <EntryDialog
      icon={Calculator}
      title="Enter a code"
      keypad={{ variant: 'pin', onKeyPress: pressKey }}
      error={error}
      onConfirm={enterCode}
      onCancel={onClose}
    >
      <Card style={styles.card}>
        <AmountDisplay
          aria-label="Code"
          size="title"
          amount={code || '–'}
          color={code ? 'text' : 'textSecondary'}
        />
        <Text
          weight={matchName ? 'medium' : undefined}
          color={matchName ? 'accentText' : 'textSecondary'}
          align="center"
          numberOfLines={1}
        >
          {matchName ?? 'PLU, SKU or barcode'}
        </Text>
      </Card>
    </EntryDialog>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 10 } });
