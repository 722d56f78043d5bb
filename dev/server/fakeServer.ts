import type { FastifyInstance } from 'fastify';
import type { AuditEvent } from '../../src/domain/audit/auditEvent';
import type { Product } from '../../src/domain/catalog/product';
import type { Customer } from '../../src/domain/customer/customer';
import type { Refund } from '../../src/domain/refund/refund';
import type { CashMovement } from '../../src/domain/register/cashMovement';
import type { Sale } from '../../src/domain/sale/sale';
import type { StoreProfile } from '../../src/domain/setup/storeProfile';
import { createAdminActions, type AdminActions } from './adminActions';
import { addRoutes, createApp } from './app';
import { createFaultPlan, type FaultPlan } from './faults/fault';
import { addFaultHooks, type LoggedRequest } from './faults/faultHooks';
import { createLateRequests } from './faults/lateRequests';
import type { Catalog } from './state/catalog';
import type {
  AttemptOutcome,
  Device,
  HeldCartRecord,
  RegisterRecord,
  SaleRecord,
} from './state/records';
import { createServerState, type StateOptions } from './state/serverState';

export interface FakeServerOptions extends StateOptions {
  /** Defaults to 127.0.0.1. */
  host?: string;
  /** Defaults to an ephemeral port. */
  port?: number;
}

export interface FakeServer extends AdminActions, Omit<FaultPlan, 'takeFault'> {
  host: string;
  port: number;
  /** The origin, without the API prefix. */
  url: string;
  serverId: string;

  isRunning(): boolean;
  /** Closes every connection and discards late requests. State and faults are kept. */
  stop(): Promise<void>;
  /** Listens again on the same port. */
  start(): Promise<void>;

  /** Oldest first. */
  listSales(): Sale[];
  /** Each sale with its device and the request that created it, oldest first. */
  listSaleRecords(): SaleRecord[];
  getAttempt(attemptId: string): AttemptOutcome | undefined;
  /** Oldest first. */
  listRefunds(): Refund[];
  listHeldCarts(): HeldCartRecord[];
  listProducts(): Product[];
  getProduct(id: string): Product | undefined;
  /** Like `GET /catalog`, but with no fault and no entry in `listRequests`. */
  readCatalogPage: Catalog['readPage'];
  listCustomers(): Customer[];
  getCustomer(id: string): Customer | undefined;
  listRegisterSessions(): RegisterRecord[];
  listCashMovements(): CashMovement[];
  listAuditEvents(): AuditEvent[];
  listDevices(): Device[];
  getStoreProfile(): StoreProfile;
  /** The last 1,000 requests, oldest first. */
  listRequests(): LoggedRequest[];
  clearRequests(): void;

  expireCursors(): void;
  countEventStreams(): number;
  cutEventStreams(): void;
  /** Disabling cuts the open streams and answers 503 to new ones. */
  setEventStreamsEnabled(isEnabled: boolean): void;
  /** Writes `text` to every open stream as it is. */
  sendEventText(text: string): void;
  /** Handles every request that a `deliver_late` fault is holding. */
  deliverLateRequests(): Promise<void>;
}

export async function startFakeServer(options: FakeServerOptions = {}): Promise<FakeServer> {
  const host = options.host ?? '127.0.0.1';
  let port = options.port ?? 0;
  const state = createServerState(options);
  const plan = createFaultPlan();
  const lateRequests = createLateRequests();
  const requestLog: LoggedRequest[] = [];
  let runningApp: FastifyInstance | undefined;

  async function startServer(): Promise<void> {
    if (runningApp) {
      return;
    }
    // A closed Fastify instance cannot listen again.
    const app = createApp(state);
    addFaultHooks(app, { state, plan, lateRequests, requestLog });
    addRoutes(app, state);
    port = Number(new URL(await app.listen({ host, port })).port || port);
    runningApp = app;
  }

  async function stopServer(): Promise<void> {
    const app = runningApp;
    runningApp = undefined;
    lateRequests.discardAll();
    await app?.close();
    state.events.closeStreams();
  }

  await startServer();

  return {
    ...createAdminActions(state),
    ...plan,
    host,
    port,
    url: `http://${host}:${port}`,
    serverId: state.serverId,
    isRunning: () => runningApp !== undefined,
    stop: stopServer,
    start: startServer,
    listSales: () => state.sales.list().map(record => record.sale),
    listSaleRecords: state.sales.list,
    listRefunds: () => state.refunds.list().map(record => record.refund),
    getAttempt: state.attempts.get,
    listHeldCarts: state.heldCarts.list,
    listProducts: state.catalog.listProducts,
    getProduct: state.catalog.getProduct,
    readCatalogPage: state.catalog.readPage,
    listCustomers: state.customers.list,
    getCustomer: state.customers.get,
    listRegisterSessions: state.registers.list,
    listCashMovements: state.movements.list,
    listAuditEvents: state.auditEvents.list,
    listDevices: state.devices.list,
    getStoreProfile: state.getStoreProfile,
    listRequests: () => [...requestLog],
    clearRequests: () => {
      requestLog.length = 0;
    },
    expireCursors: state.catalog.expireCursors,
    countEventStreams: state.events.countStreams,
    cutEventStreams: () => state.events.closeStreams(),
    setEventStreamsEnabled: state.events.setEnabled,
    sendEventText: state.events.writeText,
    deliverLateRequests: lateRequests.deliverAll,
  };
}
