import type { ProductFixture } from '../../../dev/fixtures';
import { isDepositLine, type Line } from '../../../src/domain/cart/cart';
import { createOpenPriceEntry, createWeightEntry } from '../../../src/domain/cart/lineEntries';
import { applyPercentOff, getListPrice } from '../../../src/domain/cart/priceChange';
import { selectCartLines } from '../../../src/store/selectors/cartSelectors';
import { selectAgeCheck } from '../../../src/store/selectors/lineSelectors';
import { selectFailedScans } from '../../../src/store/selectors/scanSelectors';
import { selectLineEntryRequest } from '../../../src/store/slices/cartFeedbackSlice';
import { failedScansSkipped } from '../../../src/store/slices/cartsSlice';
import { confirmAgeCheck } from '../../../src/store/thunks/cart/ageCheckThunks';
import {
  addProduct,
  changeCartLineQty,
  sellProduct,
} from '../../../src/store/thunks/cart/cartThunks';
import { completeLineEntry } from '../../../src/store/thunks/cart/lineEntryThunks';
import { saveOrderNote } from '../../../src/store/thunks/cart/noteThunks';
import { changeLinePrice } from '../../../src/store/thunks/cart/priceChangeThunks';
import { scanBarcode } from '../../../src/store/thunks/scanning/scanThunks';
import { approveAsManager } from '../../support/registerActions';
import type { Order } from '../scenario';
import type { Context } from './context';

/** Taps a product, and answers its weight or price dialog with `typedValue`. */
function pickProduct(
  { app }: Context,
  { id, unit, price }: ProductFixture,
  typedValue: number,
): void {
  app.dispatch(sellProduct(id));
  const request = selectLineEntryRequest(app.getState());
  if (request) {
    const entry = unit
      ? createWeightEntry({ thousandths: typedValue, unit, pricePerUnit: price })
      : createOpenPriceEntry(typedValue);
    app.dispatch(completeLineEntry(request, entry));
  }
}

async function changeLastPrice(
  { app }: Context,
  { percent, scope }: NonNullable<Order['priceChange']>,
): Promise<void> {
  const line = selectCartLines(app.getState()).findLast(candidate => !isDepositLine(candidate));
  if (line) {
    const unitPrice = applyPercentOff(getListPrice(line), percent);
    await app.dispatchAsync(
      approveAsManager(changeLinePrice({ lineId: line.id, unitPrice, reason: 'Damaged', scope })),
    );
  }
}

/** Adds one unit too many, and takes it off with the stepper. */
function correctQty({ app, register }: Context, productId: string): void {
  app.dispatch(addProduct(productId));
  app.dispatch(addProduct(productId));
  const line = selectCartLines(app.getState()).find(
    candidate => candidate.productId === productId && candidate.qty > 1 && !candidate.details,
  );
  if (line) {
    const endAction = register.ledger.audit.beginAction(app, 'qty_reduced', line.unitPrice);
    endAction(app.dispatch(changeCartLineQty(line.id, line.qty - 1)).ok);
  }
}

export async function enterLines(context: Context, order: Order): Promise<void> {
  order.products.forEach(product => pickProduct(context, product, order.typedValue));
  if (order.doubledProduct) {
    correctQty(context, order.doubledProduct.id);
  }
  if (order.scannedCode) {
    await context.app.dispatchAsync(scanBarcode(order.scannedCode));
  }
  if (order.priceChange) {
    await changeLastPrice(context, order.priceChange);
  }
  if (order.note) {
    context.app.dispatch(saveOrderNote(order.note));
  }
}

/** Skips every entry of Not added. A restart can bring one back, and skipping it again is one event. */
export function skipFailedScans({ app, register }: Context): void {
  for (const { id } of selectFailedScans(app.getState())) {
    register.ledger.audit.beginAction(app, 'scan_skipped', 0, id)(true);
    app.dispatch(failedScansSkipped([id]));
  }
}

/** Left until payment, so that orders are also held with the question open. */
export function answerAgeCheck({ app }: Context): void {
  const check = selectAgeCheck(app.getState());
  if (check) {
    app.dispatch(confirmAgeCheck(check));
  }
}

const LINE_KINDS: Record<string, (line: Line) => unknown> = {
  'weighed lines': line => line.details?.weight && !line.details.labelCode,
  'label lines': line => line.details?.labelCode,
  'open-price lines': line => line.details?.openPrice,
  'age-checked lines': line => line.minimumAge,
  'deposit lines': isDepositLine,
  'changed prices': line => line.details?.priceChange,
  'approved prices': line => line.details?.priceChange?.approvalId,
};

export const LINE_KIND_NAMES = Object.keys(LINE_KINDS);

export function listLineKinds(lines: readonly Line[]): string[] {
  return lines.flatMap(line => LINE_KIND_NAMES.filter(name => LINE_KINDS[name](line)));
}
