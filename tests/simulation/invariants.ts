import { EscPosDecoder } from '../../dev/printer/escPosDecoder';
import type { FakePrinter } from '../../dev/printer/fakePrinter';
import type { FakeServer } from '../../dev/server/fakeServer';
import type { Sale } from '../../src/domain/sale/sale';
import { CATALOG } from './catalog';
import { listLineKinds } from './commands/lineCommands';
import { compareValues } from './compareValues';
import { listReceivedAmounts, type Ledger, type Payment } from './ledger';
import { findRefundViolations } from './refundInvariants';

/* Each check returns its violations. */

function checkSaleCounts(ledger: Ledger, server: FakeServer): string[] {
  const sales = server.listSales();
  return Array.from(ledger.paymentsByAttemptId).flatMap(([attemptId, { outcome }]) =>
    compareValues(
      `sale count of attempt ${attemptId}, which the cashier saw as ${outcome},`,
      sales.filter(sale => sale.attemptId === attemptId).length,
      outcome === 'completed' ? 1 : 0,
    ),
  );
}

function summarizeSale(sale: Sale | Payment, receivedAmounts: Payment['receivedAmounts']) {
  const { cartId, registerSessionId, cashierName, total } = sale;
  const lines = sale.lines.map(line => [
    line.productId,
    line.qty,
    line.unitPrice,
    line.taxRate,
    ...listLineKinds([line]),
  ]);
  return { cartId, registerSessionId, cashierName, total, lines, receivedAmounts };
}

function checkSaleContents(ledger: Ledger, server: FakeServer): string[] {
  return server.listSales().flatMap(sale => {
    const payment = ledger.getPayment(sale.attemptId);
    return compareValues(
      `sale ${sale.number}`,
      summarizeSale(sale, listReceivedAmounts(sale.tenders)),
      summarizeSale(payment, payment.receivedAmounts),
    );
  });
}

function checkOrdersSoldOnce(server: FakeServer): string[] {
  return server
    .listSales()
    .map(sale => sale.cartId)
    .filter((cartId, index, cartIds) => cartIds.indexOf(cartId) !== index)
    .map(cartId => `order ${cartId} was sold twice`);
}

function checkAges(server: FakeServer): string[] {
  return server
    .listSales()
    .filter(({ lines, checkedAge }) =>
      lines.some(line => (line.minimumAge ?? 0) > (checkedAge ?? 0)),
    )
    .map(({ number }) => `sale ${number} has an item whose age was not checked`);
}

function checkBalances(ledger: Ledger, server: FakeServer): string[] {
  return [
    ...CATALOG.products.flatMap(({ id, stockQty, trackStock, unit }) =>
      compareValues(
        `stock of ${id}`,
        server.getProduct(id)?.stockQty,
        trackStock && !unit
          ? stockQty - ledger.countSoldUnits(id) + ledger.refunds.countRestockedUnits(id)
          : stockQty,
      ),
    ),
    ...CATALOG.customers.flatMap(({ id, loyaltyPoints }) => {
      const { revoked, returned } = ledger.sumRefundPoints(id);
      return compareValues(
        `points balance of ${id}`,
        server.getCustomer(id)?.loyaltyPoints,
        loyaltyPoints + ledger.calculatePointsDelta(id) - revoked + returned,
      );
    }),
    ...server
      .listCustomers()
      // Only a refund of points that were already spent may leave a negative balance.
      .filter(({ id, loyaltyPoints }) => loyaltyPoints + ledger.sumRefundPoints(id).revoked < 0)
      .map(({ id }) => `points of ${id} were spent twice`),
    ...server
      .listRegisterSessions()
      .flatMap(({ id, expectedCash }) =>
        compareValues(
          `expected cash of register session ${id}`,
          expectedCash,
          ledger.calculateExpectedCash(id),
        ),
      ),
  ];
}

function checkCounts(ledger: Ledger, server: FakeServer): string[] {
  return server
    .listRegisterSessions()
    .filter(({ id }) => ledger.shownCountsBySessionId.has(id))
    .flatMap(({ id, countedCash }) =>
      compareValues(
        `count on screen for register session ${id}`,
        ledger.shownCountsBySessionId.get(id),
        countedCash ?? null,
      ),
    );
}

export function listClaimedIds(server: FakeServer, deviceId: string): string[] {
  return server
    .listHeldCarts()
    .filter(({ claimedBy }) => claimedBy === deviceId)
    .map(({ cart }) => cart.id);
}

function checkMovements(ledger: Ledger, server: FakeServer): string[] {
  const recordedMovements = server.listCashMovements();
  return ledger.movements.flatMap(({ reason, outcome }) =>
    compareValues(
      `record count of "${reason}", which the cashier saw as ${outcome},`,
      recordedMovements.filter(movement => movement.reason === reason).length,
      outcome === 'recorded' ? 1 : 0,
    ),
  );
}

/** Returns, for each pulse, the number of the receipt or refund slip that follows it in its job, or null. */
export function listDrawerPulses(printer: FakePrinter): (string | null)[] {
  const pulses: (string | null)[] = [];
  let jobPulseIndex = 0;
  const decoder = new EscPosDecoder(event => {
    if (event.type === 'drawer_pulse' || event.type === 'real_time_drawer_pulse') {
      pulses.push(null);
    } else if (event.type === 'line' && event.line.kind === 'barcode') {
      pulses.fill(event.line.value, jobPulseIndex);
    } else if (event.type === 'line' && event.line.kind === 'text') {
      const [, refundNumber] = /^Refund +#(R\d+)$/.exec(event.line.text) ?? [];
      if (refundNumber) {
        pulses.fill(refundNumber, jobPulseIndex);
      }
    } else if (event.type === 'status_query') {
      // Every job starts and ends with a status query.
      jobPulseIndex = pulses.length;
    }
  });
  decoder.decodeChunk(printer.receivedBytes);
  return pulses;
}

function checkDrawerPulses(
  ledger: Ledger,
  server: FakeServer,
  printers: readonly FakePrinter[],
): string[] {
  const pulses = printers.flatMap(listDrawerPulses);
  const records = [
    ...server.listSales().map(({ number, tenders }) => ({
      name: 'sale',
      number,
      hasCash: tenders.some(tender => tender.method === 'cash'),
    })),
    ...server
      .listRefunds()
      .map(({ number, cash }) => ({ name: 'refund', number, hasCash: cash > 0 })),
  ];
  const violations = records.flatMap(({ name, number, hasCash }) => {
    const pulseCount = pulses.filter(pulseNumber => pulseNumber === number).length;
    return pulseCount > Number(hasCash)
      ? [`${name} ${number} pulsed a drawer ${pulseCount} times`]
      : [];
  });
  const otherCount = pulses.filter(saleNumber => saleNumber === null).length;
  const openingCount = server.listCashMovements().length + ledger.drawerOpeningCount;
  return otherCount > openingCount
    ? [...violations, `${openingCount} movements and counts pulsed a drawer ${otherCount} times`]
    : violations;
}

/** Call it once the faults have ended and every register has finished its work and closed. */
export function findViolations(
  ledger: Ledger,
  server: FakeServer,
  printers: readonly FakePrinter[],
): string[] {
  ledger.holds.checkRemainingOrders(server.listHeldCarts().map(record => record.cart));
  return [
    ...ledger.violations,
    ...checkSaleCounts(ledger, server),
    ...checkSaleContents(ledger, server),
    ...checkOrdersSoldOnce(server),
    ...checkAges(server),
    ...findRefundViolations(ledger, server),
    ...checkBalances(ledger, server),
    ...checkCounts(ledger, server),
    ...checkMovements(ledger, server),
    ...ledger.audit.findViolations(server.listAuditEvents()),
    ...checkDrawerPulses(ledger, server, printers),
  ];
}
