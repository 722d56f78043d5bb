import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { CashCountPane } from '../components/register/CashCountPane';
import { CloseActions } from '../components/register/CloseActions';
import { CloseBlockerState } from '../components/register/CloseBlockerState';
import { CountReview } from '../components/register/CountReview';
import { HoldBeforeClosingDialog } from '../components/register/HoldBeforeClosingDialog';
import { StatusScreen } from '../components/status/StatusScreen';
import { Button } from '../components/ui/Button';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { useClosingCount } from '../hooks/register/useClosingCount';
import type { ScreenProps } from '../navigation/types';
import { selectCloseBlocker } from '../store/selectors/registerSelectors';

export function CloseRegisterScreen({ navigation }: ScreenProps<'CloseRegister'>): ReactElement {
  const blocker = useAppSelector(selectCloseBlocker);
  const { form, summary, isBusy, failure, countAgain } = useClosingCount();

  if (blocker !== null) {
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
        footer={<CloseActions countedCash={form.total} onCountAgain={countAgain} />}
      >
        <CountReview summary={summary} countedCash={form.total} />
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
