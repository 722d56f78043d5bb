import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import type { SignInBanner } from '../../hooks/auth/useSignInBanner';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { startNewSale } from '../../store/thunks/sale/saleThunks';
import { ClosingNotice } from '../register/ClosingNotice';
import { ActionPair } from '../ui/ActionPair';
import { BannerLayout } from '../ui/BannerLayout';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const PRESENTATIONS = {
  revoked: {
    icon: Unlink,
    tone: 'warning',
    title: 'This device is no longer paired',
    message:
      'It was removed on the admin server. Pair it again with a new code. Your cart and held orders are kept.',
  },
  offline: {
    icon: WifiOff,
    tone: 'error',
    title: 'The store server is not answering',
    message:
      'Check the Wi-Fi and the admin server. You can sign in as soon as it is back. If its address changed, pair again.',
  },
  locked_offline: {
    icon: WifiOff,
    tone: 'error',
    title: 'Locked and offline',
    message: 'Unlocking needs the store server. Until it is back, you can build and hold orders.',
  },
} as const;

interface SignInUnavailableProps extends SignInBanner {
  reason: keyof typeof PRESENTATIONS;
}

function SellOfflineButton(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function openSell(): void {
    // The register may have locked on Receipt Done.
    dispatch(startNewSale());
    navigation.navigate('Sell');
  }

  return <Button label="Build and hold orders" onPress={openSell} />;
}

export function SignInUnavailable({ reason, ...banner }: SignInUnavailableProps): ReactElement {
  const navigation = useAppNavigation();
  useAnnouncement(PRESENTATIONS[reason].title);

  const pairAgainButton = (
    <Button
      label="Pair again"
      variant={reason === 'revoked' ? 'primary' : 'outline'}
      onPress={() => navigation.navigate('PairAgain')}
    />
  );

  return (
    <BannerLayout
      {...banner}
      footer={
        reason === 'locked_offline' ? (
          <ActionPair mainAction={<SellOfflineButton />} secondaryAction={pairAgainButton} />
        ) : (
          pairAgainButton
        )
      }
    >
      <ClosingNotice />
      <EmptyState {...PRESENTATIONS[reason]} />
    </BannerLayout>
  );
}
