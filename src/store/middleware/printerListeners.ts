import type { PrinterSettings } from '../../domain/setup/printerSettings';
import { selectPrinterSettings } from '../selectors/printerSelectors';
import { selectAppStatus } from '../slices/appSlice';
import { printerStatusChanged } from '../slices/printerSlice';
import { probePrinter } from '../thunks/printing/printThunks';
import type { RootState, StartAppListening } from '../types';

function selectActivePrinter(state: RootState): PrinterSettings | null {
  return selectAppStatus(state) === 'ready' ? selectPrinterSettings(state) : null;
}

/** Checks the printer at launch and whenever its settings change. */
export function addPrinterListeners(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectActivePrinter(state) !== selectActivePrinter(previousState),
    effect: async (_action, { dispatch }) => {
      dispatch(printerStatusChanged('checking'));
      await dispatch(probePrinter());
    },
  });
}
