import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import type { Cents } from '../../domain/money/money';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { checkExceedsExpectedCash } from '../../store/thunks/register/summaryThunks';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Warning {
  amount: Cents;
  resolve(isConfirmed: boolean): void;
}

interface ExcessCashWarning {
  /** Resolves with whether to pay out `amount`. Above the expected cash, it waits for `dialog`. */
  confirmPayout(amount: Cents): Promise<boolean>;
  dialog: ReactElement | null;
}

/** Warns before more cash leaves the drawer than it should hold, without naming the expected cash. */
export function useExcessCashWarning(): ExcessCashWarning {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const [warning, setWarning] = useState<Warning | null>(null);

  // Closing the dialog or its screen declines, unless the warning has been confirmed.
  useEffect(() => () => warning?.resolve(false), [warning]);

  async function confirmPayout(amount: Cents): Promise<boolean> {
    if (!(await dispatch(checkExceedsExpectedCash(amount)))) {
      return true;
    }
    return new Promise(resolve => setWarning({ amount, resolve }));
  }

  const dialog = warning && (
    <ConfirmDialog
      icon={TriangleAlert}
      tone="warning"
      title="More than the drawer should hold"
      message={`${money.format(warning.amount)} is more cash than this register has on record. Check the amount first.`}
      confirmLabel="Continue anyway"
      onConfirm={() => {
        warning.resolve(true);
        setWarning(null);
      }}
      onCancel={() => setWarning(null)}
    />
  );
  return { confirmPayout, dialog };
}
