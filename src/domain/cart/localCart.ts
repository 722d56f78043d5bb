import type { SaleRequest } from '../../api/schemas/sales';
import type { Failure } from '../../utils/result';
import type { Cents } from '../money/money';
import type { Tender } from '../payment/tender';
import type { Delivery } from '../receipt/delivery';
import type { Sale } from '../sale/sale';
import type { Cart, HeldCart } from './cart';

/** A cart on this device, with the fields that are never uploaded. */
interface LocalCartFields extends Cart {
  tenders: Tender[];
  /** The server's revision of this cart, if it was recalled from the server. */
  claimedRevision: number | null;
  /** The register session whose close releases the claim. Absent once the device was revoked. */
  claimSessionId?: string;
  /** The total that the cashier last produced or acknowledged. Absent until the first edit. */
  acknowledgedTotal?: Cents;
}

/** Editable. `rejection` is why its last sale attempt was not recorded. */
export interface ActiveCart extends LocalCartFields {
  status: 'active';
  rejection: Failure | null;
}

/** Read-only until the server states the outcome of `request.attemptId`. */
export interface SubmittingCart extends LocalCartFields {
  status: 'submitting';
  request: SaleRequest;
}

export interface CompletedCart extends LocalCartFields {
  status: 'completed';
  sale: Sale;
  /** Stored as `unconfirmed` before the pulse is sent, so that no restart can repeat it. */
  drawerPulse: Delivery;
}

/** Paid on another register. Its `tenders` are the money to return. */
interface AlreadySoldCart extends LocalCartFields {
  status: 'already_sold';
  saleNumber: string | null;
}

export type LocalCart = ActiveCart | SubmittingCart | CompletedCart | AlreadySoldCart;

/** A cart in this device's Held Orders: waiting for upload, or set aside. */
export interface LocalHold {
  cart: ActiveCart | SubmittingCart;
  cashierName: string;
  total: Cents;
  /** Once true, the server may have the cart, so only a claim can recall it. */
  uploadStarted: boolean;
  /** Its upload only releases a claim, so it has no changes to lose. */
  isUnchanged?: boolean;
}

/** The fields of an active cart that the cashier can change. */
export type CartChanges = Partial<
  Omit<ActiveCart, 'id' | 'status' | 'revision' | 'claimedRevision' | 'createdAt' | 'updatedAt'>
>;

function createActiveCart(cart: Cart, claimedRevision: number | null): ActiveCart {
  return { ...cart, status: 'active', tenders: [], claimedRevision, rejection: null };
}

export function createEmptyCart(id: string, createdAt: string): ActiveCart {
  const content = { lines: [], appliedRuleIds: [], approvals: [] };
  return createActiveCart({ id, ...content, revision: 0, createdAt, updatedAt: createdAt }, null);
}

export function createClaimedCart(
  { cashierName, total, ...cart }: HeldCart,
  claimSessionId: string | undefined,
): ActiveCart {
  return { ...createActiveCart(cart, cart.revision), claimSessionId, acknowledgedTotal: total };
}

export function toHeldCart({ cart, cashierName, total }: LocalHold): HeldCart {
  return { ...cart, cashierName, total };
}

/** Whether `cart` has a tender or a sale attempt. Such a cart is set aside instead of uploaded. */
export function hasPayment(cart: LocalCart): boolean {
  return cart.status !== 'active' || cart.tenders.length > 0;
}

/** Whether replacing `cart` would lose lines, money, a customer, a note, or a discount or fee. */
export function hasContent(cart: LocalCart): boolean {
  return (
    cart.lines.length > 0 ||
    hasPayment(cart) ||
    Boolean(cart.customerId) ||
    Boolean(cart.note) ||
    cart.appliedRuleIds.length > 0
  );
}
