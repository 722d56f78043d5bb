import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPaidOutAmount } from '../../domain/refund/calculateRefund';
import type { RefundDraft } from '../../domain/refund/refundDraft';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useMoney } from '../../hooks/app/useMoney';
import type { RefundForm } from '../../hooks/refund/useRefundForm';
import { useRightEdgeStyle } from '../../hooks/ui/useEdgeToEdgeStyle';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { centeredColumn, sizes, spacing } from '../../theme';
import { useExcessCashWarning } from '../cashDrawer/useExcessCashWarning';
import { StatusBanner } from '../status/StatusBanner';
import { Button } from '../ui/Button';
import { CardRow } from '../ui/CardRow';
import { ErrorText } from '../ui/ErrorText';
import { Footer } from '../ui/Footer';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { VirtualList } from '../ui/VirtualList';
import { RefundAmountRows, RefundMethodRows } from './RefundAmountRows';
import { RefundReasons } from './RefundReasons';
import { RestockToggle } from './RestockToggle';

const SIDE_COLUMN_WIDTH = '42%';

interface RefundFormLayoutProps<Item> {
  title: string;
  headerAction?: ReactNode;
  form: RefundForm;
  draft: RefundDraft;
  /** What can be refunded. */
  items: Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Shown above the items. */
  children: ReactNode;
}

/** A refund before it is sent. In landscape, its reason and amounts move beside the items. */
export function RefundFormLayout<Item>({
  title,
  headerAction,
  form,
  draft,
  items,
  getItemKey,
  renderItem,
  children,
}: RefundFormLayoutProps<Item>): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const money = useMoney();
  const { isPhoneLandscape, isTwoPane, isVeryShort } = useLayout();
  const isOffline = useAppSelector(selectIsOffline);
  const listRef = useRef<FlashListRef<Item>>(null);
  const { content } = draft;
  const isSideBySide = isPhoneLandscape || isTwoPane;
  // In a low window the error would otherwise push the reasons out of view.
  const areAmountsShown = !(isPhoneLandscape && form.isReasonMissing);
  const excessCashWarning = useExcessCashWarning();
  const rightEdgeStyle = useRightEdgeStyle();
  const reasons = <RefundReasons form={form} hasSale={draft.source.type === 'sale'} />;

  useEffect(() => {
    if (form.isReasonMissing && !isSideBySide) {
      listRef.current?.scrollToEnd();
    }
  }, [form.isReasonMissing, isSideBySide]);

  return (
    <Screen
      layout="full"
      header={
        <Header
          title={title}
          onBack={navigation.goBack}
          isBackDisabled={form.isBusy}
          trailing={headerAction}
        />
      }
      banner={<StatusBanner offlineMessage="A refund needs the store server." />}
      contentStyle={isSideBySide && styles.columns}
    >
      <View style={[styles.fill, !isSideBySide && centeredColumn, form.isBusy && styles.inert]}>
        <VirtualList
          ref={listRef}
          data={items}
          keyExtractor={getItemKey}
          renderItem={({ item, index }) => (
            <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
              {renderItem(item)}
            </CardRow>
          )}
          ListHeaderComponent={<View style={styles.listHeader}>{children}</View>}
          ListFooterComponent={
            <View style={styles.listFooter}>
              {!isSideBySide && reasons}
              {!isTwoPane && <RestockToggle form={form} />}
            </View>
          }
          contentContainerStyle={styles.list}
        />
      </View>
      <View
        style={[
          isSideBySide && styles.sideColumn,
          isPhoneLandscape && [styles.white, rightEdgeStyle],
        ]}
      >
        {isSideBySide && (
          <ScrollArea>
            {reasons}
            {isTwoPane && <RestockToggle form={form} />}
          </ScrollArea>
        )}
        <Footer variant={isPhoneLandscape ? 'plain' : 'bar'}>
          {areAmountsShown && (
            <View style={styles.amounts}>
              {isVeryShort ? (
                <RefundMethodRows amounts={content} />
              ) : (
                <RefundAmountRows content={content} />
              )}
            </View>
          )}
          <ErrorText
            message={form.isReasonMissing ? 'Choose a reason.' : form.failure?.message}
            align="center"
          />
          <Button
            label="Refund"
            amount={money.format(getPaidOutAmount(content))}
            disabled={isOffline || content.lines.length + content.fees.length === 0}
            busy={form.isBusy}
            onPress={() => form.submitDraft(draft, excessCashWarning.confirmPayout)}
          />
        </Footer>
      </View>
      {excessCashWarning.dialog}
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  fill: { flex: 1 },
  list: { padding: spacing.lg },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  listFooter: { gap: spacing.md, paddingTop: spacing.md },
  inert: { pointerEvents: 'none' },
  columns: { flexDirection: 'row' },
  sideColumn: {
    justifyContent: 'flex-end',
    width: SIDE_COLUMN_WIDTH,
    maxWidth: sizes.sidePaneWidth,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  white: { backgroundColor: colors.surface },
  amounts: { gap: spacing.xs },
}));
