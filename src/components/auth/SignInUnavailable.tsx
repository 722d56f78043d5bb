import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { ClosingNotice } from '../register/ClosingNotice';
import { BannerLayout } from '../ui/BannerLayout';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const APPEARANCES = {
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
} as const;

interface SignInUnavailableProps extends Pick<
  ComponentProps<typeof BannerLayout>,
  'title' | 'subtitle' | 'bannerAction'
> {
  reason: keyof typeof APPEARANCES;
}

export function SignInUnavailable({ reason, ...banner }: SignInUnavailableProps): ReactElement {
  const navigation = useAppNavigation();
  useAnnouncement(APPEARANCES[reason].title);

  return (
    <BannerLayout
      {...banner}
      footer={
        <Button
          label="Pair again"
          variant={reason === 'revoked' ? 'primary' : 'outline'}
          onPress={() => navigation.navigate('PairAgain')}
        />
      }
    >
      <ClosingNotice />
      <EmptyState {...APPEARANCES[reason]} />
    </BannerLayout>
  );
}
