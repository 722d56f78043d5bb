import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { scanFailureDismissed, type ScanFailure } from '../../store/slices/cartFeedbackSlice';
import { Notice } from '../ui/Notice';

/** A QR code or a product name can run to hundreds of characters. */
const MAX_TITLE_LENGTH = 90;

export function ScanFailureNotice({ failure }: { failure: ScanFailure }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { code, message, barcode } = failure;
  const halfLength = MAX_TITLE_LENGTH / 2;
  const characters = Array.from(message);
  const title =
    characters.length > MAX_TITLE_LENGTH
      ? `${characters.slice(0, halfLength).join('')}…${characters.slice(-halfLength).join('')}`
      : message;

  function dismissFailure(): void {
    dispatch(scanFailureDismissed());
  }

  function searchBarcode(): void {
    dismissFailure();
    navigation.popTo('Sell', { searchText: barcode });
  }

  return code === 'unknown_barcode' ? (
    <Notice
      tone="warning"
      icon={SearchX}
      title={title}
      action={{ label: 'Search', onPress: searchBarcode }}
    />
  ) : (
    <Notice tone="warning" title={title} action={{ label: 'Dismiss', onPress: dismissFailure }} />
  );
}
