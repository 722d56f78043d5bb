import { randomUUID } from 'node:crypto';
import type { AuditEvent } from '../../../src/domain/audit/auditEvent';
import type { Customer, LoyaltyReward } from '../../../src/domain/customer/customer';
import type { PricingRule } from '../../../src/domain/pricing/pricingRule';
import type { CashMovement } from '../../../src/domain/register/cashMovement';
import type { StoreProfile } from '../../../src/domain/setup/storeProfile';
import * as fixtures from '../../fixtures';
import { createEventHub } from '../eventHub';
import { createCatalog } from './catalog';
import { openJournal } from './journal';
import type * as records from './records';

const DEFAULT_SESSION_LIFETIME_MS = 12 * 60 * 60 * 1000;
const DEFAULT_HEARTBEAT_INTERVAL_MS = 15_000;

export interface StateOptions {
  /** Without it, state is kept in memory only. */
  stateFile?: string;
  /** Replaces the fixture products. */
  products?: readonly fixtures.ProductFixture[];
  /** Follows the fixture products. */
  extraProducts?: readonly fixtures.ProductFixture[];
  customers?: readonly Customer[];
  rules?: readonly PricingRule[];
  rewards?: readonly LoyaltyReward[];
  /** Merged into the fixture profile, which has no `defaultPrinter`. */
  storeProfile?: Partial<StoreProfile>;
  sessionLifetimeMs?: number;
  heartbeatIntervalMs?: number;
}

function keyById<Row extends { id: string }>(rows: readonly Row[]): [string, Row][] {
  return rows.map(row => [row.id, row]);
}

export function createServerState(options: StateOptions) {
  const journal = openJournal(options.stateFile);
  const { createTable, commit } = journal;

  const identity = createTable<string>('identity');
  const serverId = identity.get('serverId') ?? randomUUID();
  identity.set('serverId', serverId);
  commit();

  // Only the changes are stored, so that each launch can supply its own `defaultPrinter`.
  const profileChanges = createTable<Partial<StoreProfile>>('profileChanges');

  return {
    serverId,
    sessionLifetimeMs: options.sessionLifetimeMs ?? DEFAULT_SESSION_LIFETIME_MS,
    events: createEventHub(options.heartbeatIntervalMs ?? DEFAULT_HEARTBEAT_INTERVAL_MS),
    commit,

    getStoreProfile: (): StoreProfile => ({
      ...fixtures.STORE_PROFILE,
      ...options.storeProfile,
      ...profileChanges.get('store'),
    }),
    updateStoreProfile(changes: Partial<StoreProfile>): void {
      profileChanges.set('store', { ...profileChanges.get('store'), ...changes });
    },

    catalog: createCatalog(journal, [
      ...(options.products ?? fixtures.PRODUCTS),
      ...(options.extraProducts ?? []),
    ]),
    customers: createTable('customers', keyById(options.customers ?? fixtures.CUSTOMERS)),
    rules: createTable('rules', keyById(options.rules ?? fixtures.PRICING_RULES)),
    rewards: createTable('rewards', keyById(options.rewards ?? fixtures.LOYALTY_REWARDS)),
    cashiers: new Map(keyById(fixtures.LOGINS)),

    devices: createTable<records.Device>('devices'),
    deviceIdsByToken: createTable<string>('deviceIdsByToken'),
    authSessionsByToken: createTable<records.AuthSession>('authSessionsByToken'),
    approvals: createTable<records.Approval>('approvals'),
    approvalIdsByRequest: createTable<string>('approvalIdsByRequest'),

    heldCarts: createTable<records.HeldCartRecord>('heldCarts'),
    deletedCartIds: createTable<true>('deletedCartIds'),

    registers: createTable<records.RegisterRecord>('registers'),
    registerIdsByAlias: createTable<string>('registerIdsByAlias'),
    openRegisterIdsByDevice: createTable<string>('openRegisterIdsByDevice'),
    movements: createTable<CashMovement>('movements'),
    movementIdsByRegister: createTable<string[]>('movementIdsByRegister'),
    auditEvents: createTable<AuditEvent>('auditEvents'),

    sales: createTable<records.SaleRecord>('sales'),
    saleIdsByNumber: createTable<string>('saleIdsByNumber'),
    saleNumbersByCart: createTable<string>('saleNumbersByCart'),
    attempts: createTable<records.AttemptOutcome>('attempts'),

    refunds: createTable<records.RefundRecord>('refunds'),
    refundIdsBySale: createTable<string[]>('refundIdsBySale'),
    refundAttempts: createTable<records.RefundOutcome>('refundAttempts'),
  };
}

export type ServerState = ReturnType<typeof createServerState>;
