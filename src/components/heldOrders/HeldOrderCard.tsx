import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { isChangedCopy } from '../../domain/cart/localHold';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLocale } from '../../hooks/app/useLocale';
import { useMoney } from '../../hooks/app/useMoney';
import { createStyleHook, useColors } from '../../hooks/ui/useTheme';
import type { HeldOrder } from '../../store/selectors/heldOrderSelectors';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { sizes, spacing } from '../../theme';
import { formatInteger } from '../../utils/formatCount';
import { NoteText } from '../note/NoteText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { summarizeHeldCart } from './heldCartSummary';
import { PrintSlipButton } from './PrintSlipButton';

type Badge = ComponentProps<typeof StatusBadge>;

const STATE_BADGES: Record<HeldOrder['state'], Badge | null> = {
  on_server: null,
  unsent: { label: 'Not sent yet', tone: 'warning', icon: RefreshCw },
  partly_paid: { label: 'Partly paid', tone: 'info', icon: HandCoins },
  paid: { label: 'Paid, not finished', tone: 'warning', icon: HandCoins },
  unconfirmed: { label: 'Payment not confirmed', tone: 'error', icon: CircleAlert },
};

const COPY_BADGE: Badge = { label: 'Check for a duplicate', tone: 'warning', icon: Copy };
const NEEDS_SERVER_BADGE: Badge = { label: 'Needs the server', icon: WifiOff };

interface HeldOrderCardProps {
  order: HeldOrder;
  isRecalling: boolean;
  /** True while any order is being recalled. */
  disabled: boolean;
  onRecall: (order: HeldOrder) => void;
  onDelete: (order: HeldOrder) => void;
}

export function HeldOrderCard({
  order,
  isRecalling,
  disabled,
  onRecall,
  onDelete,
}: HeldOrderCardProps): ReactElement {
  const locale = useLocale();
  const styles = useStyles();
  const colors = useColors();
  const total = useMoney().format(order.cart.total);
  const isUnavailable = useAppSelector(selectIsOffline) && order.needsServer;
  const { title, lineNames, unnamedLineCount, details } = summarizeHeldCart(order.cart, locale);
  const stateBadge = STATE_BADGES[order.state] ?? (isChangedCopy(order.cart) ? COPY_BADGE : null);
  const badge = isUnavailable ? NEEDS_SERVER_BADGE : stateBadge;
  const isDeletable = order.state === 'on_server' || order.state === 'unsent';

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[`Recall ${title}`, total, badge?.label].filter(Boolean).join(', ')}
        accessibilityHint={[lineNames, order.cart.note, details].filter(Boolean).join('. ')}
        aria-busy={isRecalling}
        disabled={disabled || isUnavailable}
        onPress={() => onRecall(order)}
        style={[styles.content, isRecalling && styles.recalling]}
        pressedStyle={styles.pressed}
      >
        <View style={styles.heading}>
          <Text
            variant="subheading"
            color={isUnavailable ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="subheading" color={isUnavailable ? 'textSecondary' : 'accentText'}>
            {total}
          </Text>
        </View>
        <View style={styles.lines}>
          <Text color="textSecondary" numberOfLines={1} style={styles.shrinking}>
            {lineNames || 'No items'}
          </Text>
          {unnamedLineCount > 0 && (
            <Text
              color="textSecondary"
              style={styles.lineCount}
            >{`, +${formatInteger(unnamedLineCount, locale)}`}</Text>
          )}
        </View>
        {order.cart.note ? <NoteText note={order.cart.note} /> : null}
        <View style={[styles.details, isDeletable && styles.detailsBesideAction]}>
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.shrinking}>
            {details}
          </Text>
          {badge && <StatusBadge {...badge} />}
        </View>
      </Touchable>
      {/* A sibling, because a button inside a button is hidden from screen readers. */}
      {isDeletable && (
        <View style={styles.printAction}>
          <PrintSlipButton
            key={order.cart.id}
            cart={order.cart}
            title={title}
            disabled={disabled}
          />
        </View>
      )}
      {isDeletable && (
        <View style={styles.action}>
          {isRecalling ? (
            <ActivityIndicator aria-label={`Recalling ${title}`} color={colors.accentText} />
          ) : (
            <IconButton
              icon={Trash2}
              iconSize={sizes.iconSmall}
              color="textSecondary"
              label={`Delete ${title}`}
              disabled={disabled || isUnavailable}
              onPress={() => onDelete(order)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { padding: 0, gap: 0, marginBottom: spacing.md, overflow: 'hidden' },
  content: { gap: 6, padding: spacing.lg, paddingBottom: spacing.md },
  pressed: { backgroundColor: colors.neutralSurface },
  recalling: { backgroundColor: colors.accentSurface },
  heading: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1, minWidth: 0 },
  lines: { flexDirection: 'row' },
  lineCount: { flexShrink: 0 },
  shrinking: { flexShrink: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 6,
    minHeight: 28,
  },
  detailsBesideAction: { paddingRight: 28 + sizes.touchTarget },
  printAction: { position: 'absolute', right: spacing.xs + sizes.touchTarget, bottom: spacing.xs },
  action: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
  },
}));
