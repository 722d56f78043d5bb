import { useRoute } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { useLocale } from '../../hooks/app/useLocale';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useEdgeToEdgeStyle } from '../../hooks/ui/useEdgeToEdgeStyle';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectIsWriteHealthy } from '../../store/slices/appSlice';
import {
  selectIsOffline,
  selectIsOtherServer,
  selectOfflineSince,
} from '../../store/slices/connectionSlice';
import { selectIsCloseUnconfirmed } from '../../store/slices/registerSlice';
import { spacing } from '../../theme';
import { formatInlineDayAndTime } from '../../utils/formatTime';
import { Icon } from '../ui/Icon';
import { LinkButton } from '../ui/LinkButton';
import { Text } from '../ui/Text';
import { UnconfirmedStrips } from './UnconfirmedStrips';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

function Banner({ icon, title, message, children }: BannerProps): ReactElement {
  const styles = useStyles();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const { isPhoneLandscape } = useLayout();

  return (
    <View style={[styles.banner, edgeToEdgeStyle]}>
      <View style={styles.row}>
        <Icon icon={icon} color="onFill" />
        <View accessible role="alert" style={[styles.text, isPhoneLandscape && styles.inlineText]}>
          <Text weight="semibold" color="onFill">
            {title}
          </Text>
          <Text variant="caption" color="onFill" style={styles.message}>
            {message}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

function WriteFailureBanner(): ReactElement {
  const title = 'This device cannot save';
  // Covered screens keep their banners mounted.
  useAnnouncement(useIsScreenFocused() ? title : null);
  return <Banner icon={HardDrive} title={title} message="Keep the app open and free up storage." />;
}

function UnconfirmedCloseBanner(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Banner icon={Lock} title="Closing is not confirmed" message="Finish it before taking payment.">
      <LinkButton
        label="Finish closing"
        color="onFill"
        weight="semibold"
        onPress={() => navigation.navigate('CloseRegister')}
      />
    </Banner>
  );
}

/** The red strip that says why the register cannot take payment. */
export function StatusBanner({
  offlineMessage = 'You can build and hold orders, but not take payment.',
}: {
  offlineMessage?: string;
}): ReactElement | null {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const routeName = useRoute().name;
  const isCloseUnconfirmed = useAppSelector(selectIsCloseUnconfirmed);
  const isOffline = useAppSelector(selectIsOffline);
  const offlineSince = useAppSelector(selectOfflineSince);
  const isOtherServer = useAppSelector(selectIsOtherServer);
  const isWriteHealthy = useAppSelector(selectIsWriteHealthy);

  if (!isWriteHealthy) {
    return <WriteFailureBanner />;
  }
  if (!isOffline && isCloseUnconfirmed && routeName !== 'CloseRegister') {
    return <UnconfirmedCloseBanner />;
  }
  if (!isOffline) {
    return routeName === 'Sell' ? <UnconfirmedStrips /> : null;
  }
  return (
    <Banner
      icon={WifiOff}
      title={
        offlineSince ? `Offline since ${formatInlineDayAndTime(offlineSince, locale)}` : 'Offline'
      }
      message={isOtherServer ? "Another server is at the store server's address." : offlineMessage}
    >
      <LinkButton
        label="Pair again"
        color="onFill"
        weight="semibold"
        onPress={() => navigation.navigate('PairAgain')}
      />
    </Banner>
  );
}

const useStyles = createStyleHook(colors => ({
  banner: { backgroundColor: colors.errorFill },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  inlineText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  message: { flexShrink: 1 },
}));
