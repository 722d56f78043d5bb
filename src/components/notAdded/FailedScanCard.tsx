import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FailedScan } from '../../domain/scanning/failedScan';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { selectOpenPriceProducts } from '../../store/selectors/lineSelectors';
import { selectFailedScanTitle } from '../../store/selectors/scanSelectors';
import { scanSearchStarted } from '../../store/slices/cartFeedbackSlice';
import { failedScansSkipped } from '../../store/slices/cartsSlice';
import { sellProduct } from '../../store/thunks/cart/cartThunks';
import { retryFailedScan } from '../../store/thunks/scanning/scanThunks';
import { spacing } from '../../theme';
import { PayStepCard } from '../order/PayStepCard';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { CardHeading } from '../ui/CardHeading';
import { showFailure } from '../ui/showFailure';
import { Text } from '../ui/Text';

function describeFailedScan({ previousItemName, scanCount }: FailedScan): string {
  const position =
    previousItemName === null ? 'Before the first item' : `After ${previousItemName}`;
  return scanCount > 1 ? `${position} · scanned ${scanCount} times` : position;
}

export function FailedScanCard({ scan }: { scan: FailedScan }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const title = useAppSelector(state => selectFailedScanTitle(state, scan));

  const departmentId = useAppSelector(state => selectOpenPriceProducts(state)[0]?.id);

  function searchProduct(): void {
    dispatch(scanSearchStarted({ scanId: scan.id }));
    navigation.popTo('Sell');
  }

  function renderButton(
    label: string,
    variant: 'tinted' | 'outline',
    onPress: () => void,
  ): ReactElement {
    return (
      <Button
        size="small"
        variant={variant}
        label={label}
        aria-label={`${label}: ${title}`}
        onPress={onPress}
        style={styles.button}
      />
    );
  }

  return (
    <PayStepCard
      heading={
        <CardHeading icon={ScanBarcode} tone="warning">
          <Text weight="medium">{title}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {describeFailedScan(scan)}
          </Text>
        </CardHeading>
      }
    >
      <ButtonRow>
        {scan.kind === 'unknown' && renderButton('Search', 'tinted', searchProduct)}
        {scan.kind === 'unknown' &&
          departmentId !== undefined &&
          renderButton('Enter price', 'tinted', () =>
            showFailure(dispatch(sellProduct(departmentId, scan))),
          )}
        {scan.kind === 'deferred' &&
          renderButton('Add', 'tinted', async () =>
            showFailure(await dispatch(retryFailedScan(scan))),
          )}
        {renderButton('Skip', 'outline', () => dispatch(failedScansSkipped([scan.id])))}
      </ButtonRow>
    </PayStepCard>
  );
}

const styles = StyleSheet.create({
  // Three labels share the row of a small phone.
  button: { paddingHorizontal: spacing.xs },
});
