import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import type { CashCountForm } from '../../hooks/register/useCashCountForm';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { spacing } from '../../theme';
import { AmountDisplay } from '../ui/AmountDisplay';
import { CenteredHeading } from '../ui/CenteredHeading';
import { ErrorText } from '../ui/ErrorText';
import { IconTile } from '../ui/IconTile';
import { KeypadLayout } from '../ui/KeypadLayout';
import { LinkButton } from '../ui/LinkButton';
import { DenominationGrid } from './DenominationGrid';
import { OpenDrawerButton } from './OpenDrawerButton';

interface CashCountPaneProps {
  form: CashCountForm;
  icon: LucideIcon;
  title: string;
  message: string;
  /** Names the amount: "Opening float". */
  amountLabel: string;
  /** Replaces the icon and heading. */
  notice?: ReactNode;
  /** Shown above the keypad while a total is typed. */
  quickAmounts?: ReactNode;
  isBusy: boolean;
  failureMessage: string | undefined;
  submitButton: ReactNode;
}

function TypedTotal(props: CashCountPaneProps): ReactElement {
  const { form, icon, title, message, amountLabel, notice, quickAmounts } = props;
  const { isShort, isShortPhone, isVeryShort, isTablet, isLandscape } = useLayout();
  const isTabletPortrait = isTablet && !isLandscape;
  const isOffline = useAppSelector(selectIsOffline);
  // A short phone has no room for both the heading and the offline banner.
  const hasHeading = !notice && !(isShortPhone && isOffline);
  const hasRoomForTitle = !(isVeryShort && quickAmounts);
  const money = useMoney();
  const [firstDenomination] = form.denominations;

  return (
    <View style={[styles.summary, isShort && styles.shortSummary]}>
      {hasHeading && !isShort && (
        <IconTile icon={icon} size={isTabletPortrait || !quickAmounts ? 'large' : 'medium'} />
      )}
      {hasHeading && (
        <CenteredHeading
          title={hasRoomForTitle ? title : message}
          message={hasRoomForTitle ? message : undefined}
        />
      )}
      <View style={styles.amount}>
        <AmountDisplay
          label={notice && !isShortPhone ? amountLabel : undefined}
          aria-label={amountLabel}
          amount={money.format(form.total)}
          size={isTabletPortrait ? 'displayLarge' : 'display'}
          color="accentText"
        />
        <View style={styles.links}>
          <OpenDrawerButton />
          {firstDenomination !== undefined && (
            <LinkButton
              label="Count notes and coins"
              onPress={() => form.selectDenomination(firstDenomination)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

function CountedTotal({ form, amountLabel }: CashCountPaneProps): ReactElement {
  const { isShort, isLandscape, isTwoPane } = useLayout();
  const isCompact = isShort && !isTwoPane;
  const money = useMoney();

  return (
    <View style={[styles.summary, isCompact && styles.totalRow]}>
      <AmountDisplay
        label={amountLabel}
        amount={money.format(form.total)}
        size={isCompact ? 'title' : 'display'}
        align={isCompact ? 'left' : 'center'}
        color="accentText"
        style={isCompact && styles.fill}
      />
      <View style={styles.links}>
        {/* A small phone has room for one link beside the total. */}
        {(!isCompact || isLandscape) && <OpenDrawerButton />}
        <LinkButton label="Type a total instead" onPress={() => form.selectDenomination(null)} />
      </View>
    </View>
  );
}

/** The content of a `full` Screen that asks how much cash is in the drawer. */
export function CashCountPane(props: CashCountPaneProps): ReactElement {
  const { form, notice, quickAmounts, isBusy, failureMessage, submitButton } = props;

  return (
    <KeypadLayout
      onKeyPress={form.pressKey}
      isKeypadDisabled={isBusy}
      footer={
        <>
          <ErrorText message={form.errorMessage ?? failureMessage} align="center" />
          {submitButton}
        </>
      }
    >
      {form.count.selectedDenomination === null ? (
        <>
          {notice}
          <TypedTotal {...props} />
          {quickAmounts}
        </>
      ) : (
        <>
          <CountedTotal {...props} />
          <DenominationGrid form={form} />
        </>
      )}
    </KeypadLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  shortSummary: { gap: spacing.xs },
  amount: { alignSelf: 'stretch', alignItems: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  totalRow: { flexDirection: 'row' },
  fill: { flex: 1 },
});
