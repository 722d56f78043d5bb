import { MAX_LINE_COUNT, MAX_QTY, type CartLine } from '../../domain/cart/cart';
import type { CartChanges } from '../../domain/cart/localCart';
import { MAX_AMOUNT } from '../../domain/money/money';
import { formatInteger } from '../../utils/formatCount';
import { createFailure, createSuccess, SUCCESS, type Result } from '../../utils/result';
import {
  selectCartLine,
  selectCartLines,
  selectCartTotals,
  selectPriceChanges,
  selectTotalsOfCart,
} from '../selectors/cartSelectors';
import { lineChanged } from '../slices/cartFeedbackSlice';
import { cartEdited, cartReplaced, createNewCart, selectCart } from '../slices/cartsSlice';
import { selectIsOffline } from '../slices/connectionSlice';
import { selectProductById } from '../slices/productsSlice';
import type { AppThunk } from '../types';
import { CART_LOCKED, TOTAL_TOO_LARGE } from './failures';

const INVALID_QTY = createFailure('invalid_qty', `A line can have 1 to ${MAX_QTY} units.`);
const TOO_MANY_LINES = createFailure(
  'too_many_lines',
  `A cart can have at most ${formatInteger(MAX_LINE_COUNT)} lines.`,
);
const LINE_NOT_FOUND = createFailure('line_not_found', 'That item is no longer in the cart.');

/** What Undo needs to put a line back. */
export interface RemovedLine {
  cartId: string;
  line: CartLine;
  index: number;
}

/** The one way to change the current cart. It enforces the status and the limits. */
export function editCart(changes: CartChanges): AppThunk<Result> {
  return (dispatch, getState) => {
    const state = getState();
    const cart = selectCart(state);
    if (cart.status !== 'active') {
      return CART_LOCKED;
    }
    const editedCart = { ...cart, ...changes };
    if (editedCart.lines.length > MAX_LINE_COUNT) {
      return TOO_MANY_LINES;
    }
    const previousTotal = selectCartTotals(state).total;
    if (selectTotalsOfCart(state, editedCart).total > Math.max(MAX_AMOUNT, previousTotal)) {
      return TOTAL_TOO_LARGE;
    }
    dispatch(cartEdited({ ...changes, updatedAt: new Date().toISOString() }));
    return SUCCESS;
  };
}

/** Replaces the line of the same product with `line`, or else inserts it at `index`. */
function saveLine(line: CartLine, index = Infinity): AppThunk<Result> {
  return (dispatch, getState) => {
    if (!Number.isInteger(line.qty) || line.qty < 1 || line.qty > MAX_QTY) {
      return INVALID_QTY;
    }
    const lines = [...selectCartLines(getState())];
    const existingIndex = lines.findIndex(({ productId }) => productId === line.productId);
    if (existingIndex === -1) {
      lines.splice(index, 0, line);
    } else {
      lines[existingIndex] = line;
    }
    const result = dispatch(editCart({ lines }));
    if (result.ok) {
      dispatch(lineChanged({ productId: line.productId }));
    }
    return result;
  };
}

/** Adds one unit. An existing line keeps the price that it was added at. */
export function addProduct(productId: string): AppThunk<Result> {
  return (dispatch, getState) => {
    const product = selectProductById(getState(), productId);
    if (!product?.active) {
      return createFailure('not_for_sale', `${product?.name ?? 'That product'} is not for sale.`);
    }
    const line = selectCartLine(getState(), productId) ?? {
      productId,
      nameSnapshot: product.name,
      unitPrice: product.price,
      taxRate: product.taxRate,
      qty: 0,
    };
    return dispatch(saveLine({ ...line, qty: line.qty + 1 }));
  };
}

export function setLineQty(productId: string, qty: number): AppThunk<Result> {
  return (dispatch, getState) => {
    const line = selectCartLine(getState(), productId);
    if (!line) {
      return LINE_NOT_FOUND;
    }
    if (qty > line.qty && selectProductById(getState(), productId)?.active === false) {
      return createFailure('not_for_sale', `${line.nameSnapshot} is not for sale.`);
    }
    return dispatch(saveLine({ ...line, qty }));
  };
}

export function removeLine(productId: string): AppThunk<Result<RemovedLine>> {
  return (dispatch, getState) => {
    const { id, lines } = selectCart(getState());
    const line = selectCartLine(getState(), productId);
    if (!line) {
      return LINE_NOT_FOUND;
    }
    const result = dispatch(editCart({ lines: lines.filter(other => other !== line) }));
    return result.ok ? createSuccess({ cartId: id, line, index: lines.indexOf(line) }) : result;
  };
}

/** Undoes `removeLine`. Units of the same product that were added since are kept. */
export function restoreLine({ cartId, line, index }: RemovedLine): AppThunk<Result> {
  return (dispatch, getState) => {
    if (selectCart(getState()).id !== cartId) {
      return createFailure('cart_changed', 'That item was removed from another cart.');
    }
    const addedQty = selectCartLine(getState(), line.productId)?.qty ?? 0;
    return dispatch(saveLine({ ...line, qty: line.qty + addedQty }, index));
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

/** Update: moves every line with a price change to the catalog's price and tax rate. */
export function acceptPriceChanges(): AppThunk<Result> {
  return (dispatch, getState) => {
    const productByLine = new Map(
      selectPriceChanges(getState()).map(({ line, product }) => [line, product]),
    );
    const lines = selectCartLines(getState()).map(line => {
      const product = productByLine.get(line);
      return product ? { ...line, unitPrice: product.price, taxRate: product.taxRate } : line;
    });
    return dispatch(editCart({ lines }));
  };
}

/** Keep: leaves the lines as they are until their products change again. */
export function declinePriceChanges(): AppThunk<Result> {
  return (dispatch, getState) => {
    const newlyDeclined = selectPriceChanges(getState()).map(({ product }) => ({
      productId: product.id,
      price: product.price,
      taxRate: product.taxRate,
    }));
    const declinedPrices = [...selectCart(getState()).declinedPrices, ...newlyDeclined];
    return dispatch(editCart({ declinedPrices }));
  };
}
