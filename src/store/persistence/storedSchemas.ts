import { z } from 'zod';
import type { CashMovementRequest } from '../../api/schemas/cashMovements';
import type { RefundRequest } from '../../api/schemas/refunds';
import type { SaleRequest } from '../../api/schemas/sales';
import type { Cashier } from '../../domain/auth/cashier';
import type { LineDetails } from '../../domain/cart/lineDetails';
import type { LoyaltyReward } from '../../domain/customer/customer';
import type { Tender } from '../../domain/payment/tender';
import type { PricingRule } from '../../domain/pricing/pricingRule';
import { DELIVERIES } from '../../domain/receipt/delivery';
import type { Refund, RefundContent } from '../../domain/refund/refund';
import type { RegisterSession } from '../../domain/register/registerSession';
import type { ShiftReport } from '../../domain/register/shiftReport';
import type { Sale } from '../../domain/sale/sale';
import { APPEARANCE_SETTINGS } from '../../domain/setup/appearanceSetting';
import { PRINTER_MAKES } from '../../domain/setup/printerSettings';
import type { StoreProfile } from '../../domain/setup/storeProfile';
import { SERVER_ERROR_CODES } from '../../utils/errorCodes';

/*
 * The stored shape of each slice in the current format. It shares no schema with the admin API, so
 * that a change to the contract cannot make stored data unreadable.
 */

/**
 * A server's record, or a request for the server, which is recognized by its `key`. It was validated
 * before it was stored, and is read back unchanged, so that a resent request is the same request.
 */
function createOpaqueSchema<Value>(key: keyof Value & string): z.ZodType<Value> {
  return z.custom<Value>(value => typeof value === 'object' && value !== null && key in value);
}

const priceSchema = z.object({ unitPrice: z.int(), taxRate: z.number() });

const cartFieldsSchema = z.object({
  id: z.string(),
  lines: z.array(
    priceSchema.extend({
      id: z.string(),
      productId: z.string(),
      nameSnapshot: z.string(),
      qty: z.int(),
      declinedPrice: priceSchema.optional(),
      isExemptFromRules: z.boolean().nullish(),
      minimumAge: z.int().nullish(),
      details: z.custom<LineDetails>().nullish(),
    }),
  ),
  customerId: z.string().nullish(),
  customerName: z.string().nullish(),
  appliedRuleIds: z.array(z.string()),
  approvals: z.array(
    z.object({ ruleId: z.string(), approvalId: z.string(), approvedSubtotal: z.int().nullish() }),
  ),
  redeemedRewardId: z.string().nullish(),
  label: z.string().nullish(),
  note: z.string().nullish(),
  checkedAge: z.int().nullish(),
  revision: z.int(),
  createdAt: z.string(),
  updatedAt: z.string(),
  tenders: z.array(createOpaqueSchema<Tender>('method')),
  claimedRevision: z.int().nullable(),
  claimSessionId: z.string().optional(),
  acknowledgedTotal: z.int().optional(),
});

const rejectionCodeSchema = z.enum([...SERVER_ERROR_CODES, 'storage_failed', 'unrecognized']);

const unfinishedCartSchema = z.discriminatedUnion('status', [
  cartFieldsSchema.extend({
    status: z.literal('active'),
    rejection: z
      .object({ code: rejectionCodeSchema.catch('unrecognized'), message: z.string() })
      .nullable(),
  }),
  cartFieldsSchema.extend({
    status: z.literal('submitting'),
    request: createOpaqueSchema<SaleRequest>('attemptId'),
  }),
]);

const cartRevisionSchema = z.object({ id: z.string(), revision: z.int() });

export const storedCartsSchema = z.object({
  current: z.discriminatedUnion('status', [
    unfinishedCartSchema,
    cartFieldsSchema.extend({
      status: z.literal('completed'),
      sale: createOpaqueSchema<Sale>('number'),
      drawerPulse: z.enum(DELIVERIES),
    }),
    cartFieldsSchema.extend({
      status: z.literal('already_sold'),
      saleNumber: z.string().nullable(),
    }),
  ]),
  holds: z.array(
    z.object({
      cart: unfinishedCartSchema,
      cashierName: z.string(),
      total: z.int(),
      uploadStarted: z.boolean(),
      isUnchanged: z.boolean().optional(),
    }),
  ),
  pendingDeletions: z.array(cartRevisionSchema),
  pendingClaims: z.array(cartRevisionSchema),
  receiptDeliveries: z.array(z.object({ saleId: z.string(), delivery: z.enum(DELIVERIES) })),
  failedScans: z.array(
    z.object({
      id: z.string(),
      cartId: z.string(),
      barcode: z.string(),
      kind: z.enum(['unknown', 'refused', 'deferred']),
      message: z.string(),
      previousItemName: z.string().nullable(),
      scanCount: z.int(),
    }),
  ),
  keptPrices: z.array(
    z.object({
      cartId: z.string(),
      productId: z.string(),
      unitPrice: z.int(),
      declinedPrice: priceSchema,
    }),
  ),
});

export const storedAuthSchema = z.object({
  session: z
    .object({ cashier: createOpaqueSchema<Cashier>('id'), expiresAt: z.string() })
    .nullable(),
  hasExpired: z.boolean(),
  isLocked: z.boolean(),
  backgroundIdleSinceMs: z.number().optional(),
  failedAttemptTimesMs: z.array(z.number()),
  lockedUntilMs: z.number(),
});

export const storedCatalogSchema = z.object({
  pricingRules: z.array(createOpaqueSchema<PricingRule>('id')),
  loyaltyRewards: z.array(createOpaqueSchema<LoyaltyReward>('id')),
  storeProfile: createOpaqueSchema<StoreProfile>('name').nullable(),
  syncedAt: z.string().nullable(),
});

export const storedPairingSchema = z.object({
  deviceId: z.string(),
  server: z
    .object({
      protocol: z.enum(['http', 'https']),
      host: z.string(),
      port: z.int(),
      serverId: z.string(),
      storeName: z.string(),
      deviceName: z.string(),
      pairedAt: z.string(),
    })
    .nullable(),
  isRevoked: z.boolean(),
});

export const storedPrinterSettingsSchema = z.object({
  config: z
    .object({
      ip: z.string(),
      port: z.int(),
      paperWidthMm: z.literal([58, 80]),
      autoOpenDrawer: z.boolean(),
      make: z.enum(PRINTER_MAKES),
      columnCount: z.literal([30, 32, 42, 48]),
      receiptPrinting: z.enum(['always', 'on_request']),
    })
    .or(z.literal('removed'))
    .nullable(),
});

export const storedRegisterSchema = z.object({
  session: createOpaqueSchema<RegisterSession>('id').nullable(),
  pendingSessionId: z.string().nullable(),
  closingSessionId: z.string().nullable(),
  lastOpeningFloat: z.int().optional(),
  closingReports: z.array(
    z.object({
      registerSessionId: z.string(),
      openedAt: z.string(),
      report: createOpaqueSchema<ShiftReport>('id').nullable(),
      mayHavePrinted: z.boolean().optional(),
    }),
  ),
  pendingMovement: z
    .object({ id: z.string(), request: createOpaqueSchema<CashMovementRequest>('type') })
    .nullable(),
});

const refundFieldsSchema = z.object({ ruleIds: z.array(z.string()) });

export const storedRefundSchema = z.object({
  current: z
    .discriminatedUnion('status', [
      refundFieldsSchema.extend({
        status: z.literal('submitting'),
        request: createOpaqueSchema<RefundRequest>('attemptId'),
        content: createOpaqueSchema<RefundContent>('total'),
        saleNumber: z.string().nullable(),
      }),
      refundFieldsSchema.extend({
        status: z.literal('recorded'),
        refund: createOpaqueSchema<Refund>('number'),
        slip: z.enum(DELIVERIES),
        drawerPulse: z.enum(DELIVERIES),
      }),
    ])
    .nullable(),
});

export const storedDisplaySettingsSchema = z.object({
  appearance: z.enum(APPEARANCE_SETTINGS),
  defaultPaymentMethod: z.enum(['cash', 'card']),
});
