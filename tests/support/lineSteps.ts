import { getProductByName } from '../../dev/fixtures';
import type { CartLine } from '../../src/domain/cart/cart';
import type { LineEntry } from '../../src/domain/cart/lineDetails';
import { createWeightEntry } from '../../src/domain/cart/lineEntries';
import { selectCartLines } from '../../src/store/selectors/cartSelectors';
import { selectFailedScans } from '../../src/store/selectors/scanSelectors';
import { selectLineEntryRequest } from '../../src/store/slices/cartFeedbackSlice';
import { sellProduct } from '../../src/store/thunks/cart/cartThunks';
import { completeLineEntry } from '../../src/store/thunks/cart/lineEntryThunks';
import { changeLinePrice } from '../../src/store/thunks/cart/priceChangeThunks';
import type { Result } from '../../src/utils/result';
import { unwrapResult, type HeadlessRegister } from './headlessRegister';
import { approveAsManager, getFirstLineId } from './registerActions';

export const BANANAS = getProductByName('Bananas');

export function getLines(register: HeadlessRegister): CartLine[] {
  return selectCartLines(register.getState());
}

export function listNotAddedMessages(register: HeadlessRegister): string[] {
  return selectFailedScans(register.getState()).map(scan => scan.message);
}

/** Answers the open dialog for a weight or a price. */
export function answerLineEntry(register: HeadlessRegister, entry: Result<LineEntry>): Result {
  const request = selectLineEntryRequest(register.getState());
  if (request === null) {
    throw new Error('expected a line entry request, received null');
  }
  return register.dispatch(completeLineEntry(request, entry));
}

export function enterWeight(register: HeadlessRegister, thousandths = 2_340): Result {
  return answerLineEntry(
    register,
    createWeightEntry({ thousandths, unit: 'lb', pricePerUnit: 69 }),
  );
}

export function weighBananas(register: HeadlessRegister, thousandths?: number): Result {
  register.dispatch(sellProduct(BANANAS.id));
  return enterWeight(register, thousandths);
}

/** Changes the price of every unit of the first line, with a manager's approval if it needs one. */
export async function changeFirstPrice(
  register: HeadlessRegister,
  unitPrice: number,
): Promise<void> {
  const lineId = getFirstLineId(register);
  const change = changeLinePrice({ lineId, unitPrice, reason: 'Other', scope: 'all' });
  unwrapResult(await register.dispatch(approveAsManager(change)));
}
