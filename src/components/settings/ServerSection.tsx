import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { selectStoreName } from '../../store/selectors/storeSelectors';
import { selectCatalogSyncedAt } from '../../store/slices/catalogSlice';
import {
  selectCatalogFailureMessage,
  selectSkippedProductCount,
} from '../../store/slices/catalogSyncSlice';
import { selectServerPairing } from '../../store/slices/pairingSlice';
import { selectProductCount } from '../../store/slices/productsSlice';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { formatDayAndTime } from '../../utils/formatTime';
import { truncateText } from '../../utils/truncateText';
import { ConnectionBadge } from '../status/ConnectionBadge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SectionHeading } from '../ui/SectionHeading';
import { SummaryRow } from '../ui/SummaryRow';
import { UnpairDialog } from './UnpairDialog';

export function ServerSection(): ReactElement {
  const locale = useLocale();
  const storeName = useAppSelector(selectStoreName);
  const server = useAppSelector(selectServerPairing);
  const productCount = useAppSelector(selectProductCount);
  const skippedCount = useAppSelector(selectSkippedProductCount);
  const syncedAt = useAppSelector(selectCatalogSyncedAt);
  const catalogFailureMessage = useAppSelector(selectCatalogFailureMessage);
  const [isConfirmingUnpair, setIsConfirmingUnpair] = useState(false);

  return (
    <>
      <SectionHeading title="Store server" trailing={<ConnectionBadge />} />
      <Card>
        <SummaryRow label="Store" value={truncateText(storeName)} />
        {server && <SummaryRow label="Address" value={`${server.host}:${server.port}`} />}
        <SummaryRow label="Catalog" value={formatCount(productCount, 'product', locale)} />
        <SummaryRow
          label="Last sync"
          value={syncedAt ? formatDayAndTime(syncedAt, locale) : 'Not yet'}
        />
        {skippedCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(skippedCount, 'product', locale)} skipped`}
            message="The details could not be read. Check the catalog on the admin server."
          />
        )}
        {catalogFailureMessage !== null && (
          <Notice tone="warning" title="Catalog not up to date" message={catalogFailureMessage} />
        )}
        <Button
          variant="destructive"
          size="small"
          icon={Unlink}
          label="Unpair this device"
          onPress={() => setIsConfirmingUnpair(true)}
          style={styles.unpair}
        />
      </Card>
      {isConfirmingUnpair && <UnpairDialog onCancel={() => setIsConfirmingUnpair(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ unpair: { marginTop: spacing.sm } });
