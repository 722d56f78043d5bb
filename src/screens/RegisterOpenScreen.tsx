import SettingsIcon from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, type ReactElement } from 'react';
import { CashCountPane } from '../components/register/CashCountPane';
import { ClosingNotice } from '../components/register/ClosingNotice';
import { StatusBanner } from '../components/status/StatusBanner';
import { Button } from '../components/ui/Button';
import { ChoiceButtons } from '../components/ui/ChoiceButtons';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { LinkButton } from '../components/ui/LinkButton';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { showToast } from '../components/ui/showToast';
import type { Cents } from '../domain/money/money';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useAsyncAction } from '../hooks/app/useAsyncAction';
import { useMoney } from '../hooks/app/useMoney';
import { useOpenSettings } from '../hooks/auth/useOpenSettings';
import { useCashCountForm } from '../hooks/register/useCashCountForm';
import { useQuickFloats } from '../hooks/register/useQuickFloats';
import { useLayout } from '../hooks/ui/useLayout';
import {
  selectHasClosingNotice,
  selectWasClosedDuringSale,
} from '../store/selectors/registerSelectors';
import { selectCashier } from '../store/slices/authSlice';
import { selectIsOffline } from '../store/slices/connectionSlice';
import { signOut } from '../store/thunks/auth/authThunks';
import { resolveInterruptedCount } from '../store/thunks/register/closingCountThunks';
import { openRegister } from '../store/thunks/register/openingThunks';
import { getFirstName } from '../utils/getFirstName';

export function RegisterOpenScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const cashierName = useAppSelector(state => selectCashier(state)?.name ?? '');
  const isOffline = useAppSelector(selectIsOffline);
  const wasClosedDuringSale = useAppSelector(selectWasClosedDuringSale);
  const hasClosingNotice = useAppSelector(selectHasClosingNotice);
  const hasRoomForQuickFloats = !(
    useLayout().isShortPhone &&
    (wasClosedDuringSale || hasClosingNotice)
  );
  const quickFloats = useQuickFloats();
  const openSettings = useOpenSettings();
  const opening = useAsyncAction(async (openingFloat: Cents) => {
    const result = await dispatch(openRegister(openingFloat));
    if (result.ok && result.value.openingFloat !== openingFloat) {
      const recordedFloat = money.format(result.value.openingFloat);
      showToast({
        tone: 'warning',
        message: `The register was already open, with a float of ${recordedFloat}.`,
      });
    }
    return result;
  });
  const form = useCashCountForm(opening.runAction);

  useEffect(() => {
    dispatch(resolveInterruptedCount());
  }, [dispatch]);

  return (
    <Screen
      layout="full"
      header={
        <Header
          title="Open register"
          trailing={
            <>
              <IconButton
                icon={SettingsIcon}
                label="Settings"
                disabled={opening.isBusy}
                onPress={openSettings}
              />
              <LinkButton
                label="Sign out"
                disabled={opening.isBusy}
                onPress={() => dispatch(signOut())}
              />
            </>
          }
        />
      }
      banner={<StatusBanner offlineMessage="Opening needs the store server." />}
    >
      <CashCountPane
        form={form}
        icon={Wallet}
        title={`Hello, ${getFirstName(cashierName)}`}
        message="How much cash is in the drawer?"
        amountLabel="Opening float"
        notice={
          wasClosedDuringSale ? (
            <Notice
              tone="warning"
              title="The register was closed"
              message="The sale was not recorded. Count the float, then finish it."
            />
          ) : (
            hasClosingNotice && <ClosingNotice />
          )
        }
        quickAmounts={
          hasRoomForQuickFloats && (
            <ChoiceButtons
              label="Quick floats"
              options={quickFloats}
              value={form.total}
              disabled={opening.isBusy}
              onChange={form.setTotal}
            />
          )
        }
        isBusy={opening.isBusy}
        failureMessage={opening.failure?.message}
        submitButton={
          <Button
            label="Open register"
            disabled={isOffline}
            busy={opening.isBusy}
            onPress={form.submit}
          />
        }
      />
    </Screen>
  );
}
