import { toWireTotals } from '../../../src/api/mappers';
import type { WireHeldCart } from '../../../src/api/schemas/heldCarts';
import type { SaleRequest } from '../../../src/api/schemas/sales';
import { createCashTender } from '../../../src/domain/payment/tender';
import { calculateTotals } from '../../../src/domain/pricing/pricing';
import { CASHIER, PAIRING_CODE, TEN_DOLLAR_PRODUCT, type Login } from '../../fixtures';
import type { FakeServer } from '../fakeServer';
import { API_PREFIX } from '../routes/routePlugin';

const { id: productId, name: nameSnapshot, price: unitPrice, taxRate } = TEN_DOLLAR_PRODUCT;
const LINES = [{ productId, nameSnapshot, unitPrice, taxRate, qty: 2 }];

function buildHeldCart(overrides: Partial<WireHeldCart> = {}): WireHeldCart {
  return {
    id: 'cart',
    status: 'held',
    revision: 1,
    lines: LINES,
    appliedRuleIds: [],
    approvals: [],
    cashierName: CASHIER.name,
    total: 2200,
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-04T09:00:00.000Z',
    ...overrides,
  };
}

/** Defaults to 2 × 10.00 at 10% tax, paid in exact cash. */
function buildSaleRequest(registerSessionId: string, overrides: Partial<SaleRequest>): SaleRequest {
  const { lines = LINES, rules = [], reward } = overrides;
  const totals = toWireTotals(calculateTotals({ lines, rules, reward }));
  const tenders = [createCashTender(totals.total)];
  const ids = { attemptId: 'attempt', cashierId: CASHIER.id, registerSessionId };
  return { ...ids, lines, rules, approvals: [], totals, tenders, ...overrides };
}

/** Pairs `deviceId`, signs `login` in and opens a register session with a float of 100.00. */
export async function connectClient(server: FakeServer, deviceId = 'a', login: Login = CASHIER) {
  const headers: Record<string, string> = {};

  function sendRaw(method: string, path: string, body?: unknown, extraHeaders = {}) {
    const contentType = body === undefined ? undefined : { 'content-type': 'application/json' };
    return fetch(`${server.url}${API_PREFIX}${path}`, {
      method,
      // A pooled connection would outlive a restart of the server.
      headers: { connection: 'close', ...headers, ...contentType, ...extraHeaders },
      body: JSON.stringify(body),
    });
  }

  async function sendRequest(...args: Parameters<typeof sendRaw>) {
    const response = await sendRaw(...args);
    return { status: response.status, body: await response.json() };
  }

  const pairing = await sendRequest('POST', '/pair', {
    pairingCode: PAIRING_CODE,
    deviceId,
    deviceName: deviceId,
  });
  headers.authorization = `Bearer ${pairing.body.deviceToken}`;
  const session = await sendRequest('POST', '/sign-in', { pin: login.pin });
  headers['x-session-token'] = session.body.sessionToken;
  const registerId = `register-${deviceId}`;
  const registerPath = `/register-sessions/${registerId}`;
  await sendRequest('PUT', registerPath, { openingFloat: 10_000 });

  return {
    deviceToken: String(pairing.body.deviceToken),
    registerId,
    registerPath,
    sendRequest,
    sendRaw,
    submitSale: (overrides: Partial<SaleRequest> = {}, cartId = 'cart') =>
      sendRequest('POST', '/sales', buildSaleRequest(registerId, overrides), {
        'idempotency-key': cartId,
      }),
    holdCart: (overrides: Partial<WireHeldCart> = {}) =>
      sendRequest('PUT', '/held-carts/cart', buildHeldCart(overrides)),
    claimCart: (revision: number) => sendRequest('POST', '/held-carts/cart/claim', { revision }),
  };
}

export type TestClient = Awaited<ReturnType<typeof connectClient>>;
