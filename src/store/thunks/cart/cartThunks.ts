import { findRepeatedLine, isPackageLine, type CartLine } from '../../../domain/cart/cart';
import {
  addLine,
  createLine,
  removeLine,
  setLineQty,
  type acceptPrice,
} from '../../../domain/cart/cartLines';
import type { LineEntry } from '../../../domain/cart/lineDetails';
import { findDeposit } from '../../../domain/cart/lineGroups';
import { getApprovedQty } from '../../../domain/cart/priceChange';
import { describeUnavailability } from '../../../domain/catalog/describeUnavailability';
import { needsEntry } from '../../../domain/catalog/product';
import { createId } from '../../../utils/createId';
import { formatCount } from '../../../utils/formatCount';
import { createFailure, createSuccess, SUCCESS, type Result } from '../../../utils/result';
import { selectCartLine, selectCartLines, type PriceUpdate } from '../../selectors/cartSelectors';
import { selectIsForSale } from '../../selectors/lineSelectors';
import { lineChanged, lineEntryRequested, type ResolvedScan } from '../../slices/cartFeedbackSlice';
import { cartReplaced, createNewCart, selectCart } from '../../slices/cartsSlice';
import { selectHasFeature } from '../../slices/catalogSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import { selectProductById } from '../../slices/productsSlice';
import type { AppThunk } from '../../types';
import { CART_LOCKED } from '../failures';
import { resolveFailedScan, takeSearchedScan } from '../scanning/failedScanThunks';
import { editCart } from './editCart';

export const LINE_NOT_FOUND = createFailure(
  'line_not_found',
  'That item is no longer in the cart.',
);

/** What Undo needs to put a line back. */
export interface RemovedLine {
  cartId: string;
  line: CartLine;
  deposit?: CartLine;
  index: number;
}

/** Replaces the lines, and highlights the one that differs. */
export function saveLines(lines: CartLine[]): AppThunk<Result> {
  return (dispatch, getState) => {
    const previousLines = selectCartLines(getState());
    const canRepeatProducts = selectHasFeature(getState(), 'sale_details');
    const repeatedLine =
      !canRepeatProducts && lines.length > previousLines.length && findRepeatedLine(lines);
    if (repeatedLine) {
      return createFailure(
        'repeated_product',
        `${repeatedLine.nameSnapshot} is already in the cart. Sell this one in a separate sale.`,
      );
    }
    const changedLine = lines.find((line, index) => line !== previousLines[index]);
    const result = dispatch(editCart({ lines }));
    if (result.ok && changedLine) {
      dispatch(lineChanged({ lineId: changedLine.id }));
    }
    return result;
  };
}

/** Adds one unit with its deposit. An existing line keeps the price that it was added at. */
export function addProduct(productId: string, entry?: LineEntry): AppThunk<Result> {
  return (dispatch, getState) => {
    const product = selectProductById(getState(), productId);
    if (!product?.active) {
      return createFailure(
        'not_for_sale',
        describeUnavailability(product?.name ?? 'That product', product),
      );
    }
    const { name, depositProductId } = product;
    // A deposit product may be inactive, which keeps it from being sold alone.
    const depositProduct = depositProductId
      ? selectProductById(getState(), depositProductId)
      : null;
    if (depositProduct === undefined || depositProduct?.isUnreadable) {
      return createFailure('not_for_sale', `The deposit for ${name} is missing from the catalog`);
    }
    const lines = selectCartLines(getState());
    const line = { ...createLine(createId(), product), ...entry };
    const deposit = depositProduct ? createLine(createId(), depositProduct) : undefined;
    return dispatch(saveLines(addLine(lines, line, lines.length, deposit)));
  };
}

/**
 * Adds a product as a tap on it does: at once, or through the dialog for its weight or its price.
 * `scan` is the entry of Not added that the line resolves.
 */
export function sellProduct(productId: string, scan?: ResolvedScan): AppThunk<Result> {
  return (dispatch, getState) => {
    const product = selectProductById(getState(), productId);
    if (!product?.active || !needsEntry(product)) {
      const result = dispatch(addProduct(productId));
      if (result.ok && scan) {
        dispatch(resolveFailedScan(scan.barcode));
      }
      return result;
    }
    if (selectCart(getState()).status !== 'active') {
      return CART_LOCKED;
    }
    dispatch(
      lineEntryRequested({ id: createId(), productId, scan: scan ?? dispatch(takeSearchedScan()) }),
    );
    return SUCCESS;
  };
}

export function changeCartLineQty(lineId: string, qty: number): AppThunk<Result> {
  return (dispatch, getState) => {
    const line = selectCartLine(getState(), lineId);
    if (!line) {
      return LINE_NOT_FOUND;
    }
    if (isPackageLine(line) && qty !== line.qty) {
      return createFailure('invalid_qty', 'Weigh or scan each package separately.');
    }
    if (qty > line.qty && !selectIsForSale(getState(), line.productId)) {
      const product = selectProductById(getState(), line.productId);
      return createFailure('not_for_sale', describeUnavailability(line.nameSnapshot, product));
    }
    if (qty > getApprovedQty(line)) {
      return createFailure(
        'invalid_qty',
        `A manager approved this price for ${formatCount(getApprovedQty(line), 'unit')}. Scan to add more.`,
      );
    }
    return dispatch(saveLines(setLineQty(selectCartLines(getState()), lineId, qty)));
  };
}

export function removeCartLine(lineId: string): AppThunk<Result<RemovedLine>> {
  return (dispatch, getState) => {
    const { id, lines, checkedAge } = selectCart(getState());
    const line = selectCartLine(getState(), lineId);
    if (!line) {
      return LINE_NOT_FOUND;
    }
    const deposit = findDeposit(lines, lineId);
    const remainingLines = removeLine(lines, lineId);
    // An emptied cart may serve the next customer, whose ID has not been checked.
    const result = dispatch(
      editCart({
        lines: remainingLines,
        checkedAge: remainingLines.length > 0 ? checkedAge : undefined,
      }),
    );
    return result.ok
      ? createSuccess({ cartId: id, line, deposit, index: lines.indexOf(line) })
      : result;
  };
}

/** Undoes `removeCartLine`. Units of the same product that were added since are kept. */
export function restoreCartLine({ cartId, line, deposit, index }: RemovedLine): AppThunk<Result> {
  return (dispatch, getState) => {
    if (selectCart(getState()).id !== cartId) {
      return createFailure('cart_changed', 'That item was removed from another cart.');
    }
    return dispatch(saveLines(addLine(selectCartLines(getState()), line, index, deposit)));
  };
}

/** Starts a new cart. Clearing a recalled order also deletes it on the server. */
export function clearCart(): AppThunk<Result> {
  return (dispatch, getState) => {
    const cart = selectCart(getState());
    if (cart.status !== 'active') {
      return CART_LOCKED;
    }
    if (cart.tenders.length > 0) {
      return createFailure('has_tenders', 'Remove the payments from this cart before clearing it.');
    }
    if (cart.claimedRevision !== null && selectIsOffline(getState())) {
      return createFailure('offline', 'Deleting a recalled order needs the store server.');
    }
    dispatch(cartReplaced(createNewCart()));
    return SUCCESS;
  };
}

/** Applies `answer`, which is `acceptPrice` or `declinePrice`, to the `updates` that the cashier saw. */
export function answerPriceUpdates(
  updates: readonly PriceUpdate[],
  answer: typeof acceptPrice,
): AppThunk<Result> {
  return (dispatch, getState) => {
    const productByLineId = new Map(updates.map(({ line, product }) => [line.id, product]));
    const lines = selectCartLines(getState()).map(line => {
      const product = productByLineId.get(line.id);
      return product ? answer(line, product) : line;
    });
    return dispatch(editCart({ lines }));
  };
}
