import { z } from 'zod';
import { cartSchema, type Cart, type HeldCart } from './cart';
import { amountSchema, taxRateSchema } from '../money/money';
import { idSchema, revisionSchema } from '../primitives';
import { saleRequestSchema, saleSchema } from '../sale/sale';
import { tenderSchema } from '../payment/tender';

/** A cart on this device, with the fields that are never uploaded. */
const localCartFieldsSchema = cartSchema.extend({
  tenders: z.array(tenderSchema),
  /** The server's revision of this cart, if it was recalled from the server. */
  claimedRevision: revisionSchema.nullable(),
  /** The catalog prices that the cashier declined with Keep. */
  declinedPrices: z.array(
    z.object({ productId: idSchema, price: amountSchema, taxRate: taxRateSchema }),
  ),
});

/** Editable. `rejection` is why its last sale attempt was not recorded. */
const activeCartSchema = localCartFieldsSchema.extend({
  status: z.literal('active'),
  rejection: z.object({ code: z.string(), message: z.string() }).nullable(),
});

/** Read-only until the server states the outcome of `request.attemptId`. */
const submittingCartSchema = localCartFieldsSchema.extend({
  status: z.literal('submitting'),
  request: saleRequestSchema,
});

const completedCartSchema = localCartFieldsSchema.extend({
  status: z.literal('completed'),
  sale: saleSchema,
  /** Stored as true before the pulse is sent, so that no restart can repeat it. */
  isDrawerPulseSent: z.boolean(),
});

/** Paid on another register. Its `tenders` are the money to return. */
const alreadySoldCartSchema = localCartFieldsSchema.extend({
  status: z.literal('already_sold'),
  saleNumber: z.string().nullable(),
});

export const localCartSchema = z.discriminatedUnion('status', [
  activeCartSchema,
  submittingCartSchema,
  completedCartSchema,
  alreadySoldCartSchema,
]);

/** A cart in this device's Held Orders: waiting for upload, or set aside. */
export const localHoldSchema = z.object({
  cart: z.discriminatedUnion('status', [activeCartSchema, submittingCartSchema]),
  cashierName: z.string(),
  total: amountSchema,
  /** Once true, the server may have the cart, so only a claim can recall it. */
  uploadStarted: z.boolean(),
});

export type LocalCart = z.infer<typeof localCartSchema>;
export type ActiveCart = z.infer<typeof activeCartSchema>;
export type SubmittingCart = z.infer<typeof submittingCartSchema>;
export type CompletedCart = z.infer<typeof completedCartSchema>;
export type LocalHold = z.infer<typeof localHoldSchema>;

/** The fields of an active cart that the cashier can change. */
export type CartChanges = Partial<
  Omit<ActiveCart, 'id' | 'status' | 'revision' | 'claimedRevision' | 'createdAt' | 'updatedAt'>
>;

/** Returns the fields of `cart` that every status shares. */
export function getCartFields(cart: LocalCart): z.infer<typeof localCartFieldsSchema> {
  return localCartFieldsSchema.parse(cart);
}

function createActiveCart(cart: Cart, claimedRevision: number | null): ActiveCart {
  return {
    ...cart,
    status: 'active',
    tenders: [],
    claimedRevision,
    declinedPrices: [],
    rejection: null,
  };
}

export function createEmptyCart(id: string, createdAt: string): ActiveCart {
  const content = { lines: [], appliedRuleIds: [], approvals: [] };
  return createActiveCart({ id, ...content, revision: 0, createdAt, updatedAt: createdAt }, null);
}

export function createClaimedCart(heldCart: HeldCart): ActiveCart {
  return createActiveCart(cartSchema.parse(heldCart), heldCart.revision);
}

export function toHeldCart({ cart, cashierName, total }: LocalHold): HeldCart {
  return { ...cartSchema.parse(cart), status: 'held', cashierName, total };
}

/** Whether `cart` has a tender or a sale attempt. Such a cart is set aside instead of uploaded. */
export function hasPayment(cart: LocalCart): boolean {
  return cart.status !== 'active' || cart.tenders.length > 0;
}

/** Whether replacing `cart` would lose lines or money. */
export function hasContent(cart: LocalCart): boolean {
  return cart.lines.length > 0 || hasPayment(cart);
}
