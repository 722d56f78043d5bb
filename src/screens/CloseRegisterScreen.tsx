import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { DiscardChangesGuard } from '../components/forms/DiscardChangesGuard';
import { TWO_COLUMN_MAX_WIDTH } from '../components/layout/Columns';
import { CashCountPane } from '../components/register/CashCountPane';
import { CloseActions } from '../components/register/CloseActions';
import { CloseBlockerState } from '../components/register/CloseBlockerState';
import { CountReview } from '../components/register/CountReview';
import { DifferenceLimitNotice } from '../components/register/DifferenceLimitNotice';
import { HoldBeforeClosingDialog } from '../components/register/HoldBeforeClosingDialog';
import { StatusScreen } from '../components/status/StatusScreen';
import { Button } from '../components/ui/Button';
import { hasQuantities } from '../domain/register/cashCount';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { useAppNavigation } from '../hooks/app/useAppNavigation';
import { useClosingCount, type ClosingCount } from '../hooks/register/useClosingCount';
import { useLayout } from '../hooks/ui/useLayout';
import { selectCloseBlocker } from '../store/selectors/registerSelectors';

function ClosingStep({
  form,
  summary,
  isBusy,
  failure,
  countAgain,
  exceededLimit,
  closing,
}: ClosingCount): ReactElement {
  const navigation = useAppNavigation();
  const { isTwoPane } = useLayout();
  const blocker = useAppSelector(selectCloseBlocker);

  if (blocker !== null && !closing.isBusy) {
    return (
      <StatusScreen title="Close register">
        <CloseBlockerState blocker={blocker} />
      </StatusScreen>
    );
  }
  if (summary !== null) {
    return (
      <StatusScreen
        title="Close register"
        isBackDisabled={closing.isBusy}
        contentStyle={isTwoPane && { maxWidth: TWO_COLUMN_MAX_WIDTH }}
        footer={
          <CloseActions
            closing={closing}
            isAlreadyClosed={summary.status === 'closed'}
            needsNote={exceededLimit !== null}
            onCountAgain={countAgain}
          />
        }
      >
        {exceededLimit !== null && <DifferenceLimitNotice limit={exceededLimit} />}
        <CountReview summary={summary} enteredCash={form.total} />
      </StatusScreen>
    );
  }
  return (
    <StatusScreen title="Close register" layout="full">
      <CashCountPane
        form={form}
        icon={Calculator}
        title="Count the drawer"
        message="Enter all the cash in it, float included."
        amountLabel="Counted cash"
        isBusy={isBusy}
        failureMessage={failure?.message}
        submitButton={<Button label="Continue" busy={isBusy} onPress={form.submit} />}
      />
      <HoldBeforeClosingDialog onCancel={navigation.goBack} />
    </StatusScreen>
  );
}

export function CloseRegisterScreen(): ReactElement {
  const closingCount = useClosingCount();
  const { form, closing } = closingCount;

  return (
    <>
      <ClosingStep {...closingCount} />
      <DiscardChangesGuard
        hasChanges={hasQuantities(form.count) || closing.isBusy}
        isSaving={closing.isBusy}
        title="Discard this count?"
        message="The notes and coins that you counted are not kept."
      />
    </>
  );
}
