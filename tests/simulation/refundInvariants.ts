import type { FakeServer } from '../../dev/server/fakeServer';
import { sumAmounts } from '../../src/domain/money/money';
import type { Sale } from '../../src/domain/sale/sale';
import { compareValues } from './compareValues';
import type { Ledger } from './ledger';

function checkRefundRecords(ledger: Ledger, server: FakeServer): string[] {
  const refunds = server.listRefunds();
  return ledger.refunds.entries.flatMap(({ reason, outcome, registerSessionId, content }) =>
    compareValues(
      `list of [session, card, cash] of "${reason}", which the cashier saw as ${outcome},`,
      refunds
        .filter(refund => refund.reason === reason)
        .map(refund => [refund.registerSessionId, refund.card, refund.cash]),
      outcome === 'recorded' ? [[registerSessionId, content.card, content.cash]] : [],
    ),
  );
}

/** No line is refunded beyond its quantity, and a whole refund returns what each method paid. */
function checkRefundedSale(ledger: Ledger, sale: Sale): string[] {
  const entries = ledger.refunds.listRecorded(entry => entry.saleAttemptId === sale.attemptId);
  const refundedLines = entries.flatMap(entry => entry.content.lines);
  const violations = sale.lines.flatMap(({ id, productId, qty }) => {
    const refundedQty = sumAmounts(
      refundedLines.filter(line => line.id === id).map(line => line.qty),
    );
    return refundedQty > qty
      ? [`sale ${sale.number} sold ${qty} of ${productId}, and refunded ${refundedQty}`]
      : [];
  });
  if (!entries.some(entry => entry.isLast)) {
    return violations;
  }
  const methodViolations = (['card', 'cash'] as const).flatMap(method =>
    compareValues(
      `${method} refunded of sale ${sale.number}`,
      sumAmounts(entries.map(entry => entry.content[method])),
      sumAmounts(
        sale.tenders.filter(tender => tender.method === method).map(({ amount }) => amount),
      ),
    ),
  );
  return [...violations, ...methodViolations];
}

export function findRefundViolations(ledger: Ledger, server: FakeServer): string[] {
  return [
    ...checkRefundRecords(ledger, server),
    ...server.listSales().flatMap(sale => checkRefundedSale(ledger, sale)),
  ];
}
