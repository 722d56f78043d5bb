import { formatTime } from '../../utils/formatTime';
import type { Locale } from '../../utils/locale';
import { truncateText } from '../../utils/truncateText';
import { MAX_HOLD_LABEL_LENGTH, type Cart, type HeldCart } from './cart';
import { createClaimedCart, type LocalCart, type LocalHold } from './localCart';
import { omitPriceApproval } from './priceChange';

/** What fits in the storage value that the holds share with a current cart of the largest size. */
export const MAX_LOCAL_HOLD_COUNT = 100;
const MAX_LOCAL_HOLD_BYTES = 900_000;

/** The mark is in the label, which every server stores and every register shows. */
const COPY_SUFFIX = ' (changed copy)';

/** Only a typed label is kept in the cart, so the automatic title follows its customer. */
export function getHeldCartTitle(cart: Cart, locale: Locale): string {
  return cart.label || cart.customerName || formatTime(cart.updatedAt, locale);
}

export function exceedsHoldLimit(holds: readonly LocalHold[]): boolean {
  // redux-persist encodes each field of a slice as JSON twice.
  const storedBytes = new TextEncoder().encode(JSON.stringify(JSON.stringify(holds))).length;
  return holds.length > MAX_LOCAL_HOLD_COUNT || storedBytes > MAX_LOCAL_HOLD_BYTES;
}

/**
 * The revision under which `cart` is uploaded. A recalled cart exceeds its claim by exactly 1, so
 * that it can never overwrite the work of a register that claimed it later.
 */
export function getHoldRevision(cart: LocalCart): number {
  return (cart.claimedRevision ?? cart.revision) + 1;
}

/** The hold whose upload releases the claim on `heldCart`, and changes nothing else. */
export function createReleasingHold(
  heldCart: HeldCart,
  claimSessionId: string | undefined,
): LocalHold {
  const cart = createClaimedCart(heldCart, claimSessionId);
  const { cashierName, total } = heldCart;
  return {
    cart: { ...cart, revision: getHoldRevision(cart) },
    cashierName,
    total,
    uploadStarted: false,
    isUnchanged: true,
  };
}

export function isChangedCopy(cart: Cart): boolean {
  return cart.label?.endsWith(COPY_SUFFIX) ?? false;
}

/** Returns `hold` as a new, marked order. An approval is valid only for the old cart id. */
export function createChangedCopy(hold: LocalHold, id: string, locale: Locale): LocalHold {
  const title = getHeldCartTitle(hold.cart, locale);
  const label = isChangedCopy(hold.cart)
    ? title
    : truncateText(title, MAX_HOLD_LABEL_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  const unapprovedFields = { approvals: [], lines: hold.cart.lines.map(omitPriceApproval) };
  const cart = { ...hold.cart, ...unapprovedFields, id, label, revision: 1, claimedRevision: null };
  return { ...hold, cart, uploadStarted: false };
}
