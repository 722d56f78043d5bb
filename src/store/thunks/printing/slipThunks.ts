import type { HeldCart } from '../../../domain/cart/cart';
import { buildHeldOrderSlip } from '../../../domain/receipt/heldOrderSlip';
import type { PrintOutcome } from '../../slices/printerSlice';
import type { AppThunk } from '../../types';
import { runPrintJob } from './runPrintJob';

export function printHeldOrderSlip(cart: HeldCart): AppThunk<Promise<PrintOutcome>> {
  return runPrintJob({
    buildDocument: ({ storeProfile, labelLine }) =>
      buildHeldOrderSlip({ ...cart, lines: cart.lines.map(labelLine) }, storeProfile),
  });
}
