import type { CartLine } from '../../src/domain/cart/cart';
import { sumAmounts, type Cents } from '../../src/domain/money/money';
import type { Tender } from '../../src/domain/payment/tender';
import { AuditLedger } from './auditLedger';
import { HoldLedger } from './holdLedger';
import { RefundLedger } from './refundLedger';

/** What Payment showed when the cashier pressed Confirm payment. */
export interface Payment {
  cartId: string;
  registerSessionId: string;
  cashierName: string;
  lines: CartLine[];
  customerId: string | null;
  pointsCost: number;
  discountedSubtotal: Cents;
  total: Cents;
  /** 1 in a store that does not round cash. */
  cashRoundingIncrement: Cents;
  /** The amounts received, before any change. */
  receivedAmounts: { method: Tender['method']; amount: Cents }[];
  /** What the cashier last saw. A killed app can leave an attempt `unknown` that it never sent. */
  outcome: 'unknown' | 'not_sent' | 'declined' | 'completed';
}

export interface Movement {
  /** Unique, so that it identifies the movement on a screen. */
  reason: string;
  registerSessionId: string;
  cashDelta: number;
  outcome: 'unknown' | 'declined' | 'recorded';
}

export function listReceivedAmounts(tenders: readonly Tender[]): Payment['receivedAmounts'] {
  return tenders.map(({ method, amount, tendered }) => ({ method, amount: tendered ?? amount }));
}

/** What the cashiers did and saw. Nothing in it is read from the server's state. */
export class Ledger {
  readonly violations: string[] = [];
  readonly paymentsByAttemptId = new Map<string, Payment>();
  readonly movements: Movement[] = [];
  readonly floatsBySessionId = new Map<string, Cents>();
  /** The count that Sign-in gave as the server's, after each close. Null stands for "no count". */
  readonly shownCountsBySessionId = new Map<string, Cents | null | undefined>();
  /** How often a cashier pressed Open drawer for a count. */
  drawerOpeningCount = 0;
  readonly holds = new HoldLedger(this.violations);
  readonly audit = new AuditLedger();
  readonly refunds = new RefundLedger(this.violations);

  getPayment(attemptId: string): Payment {
    const payment = this.paymentsByAttemptId.get(attemptId);
    if (!payment) {
      throw new Error(`the app shows attempt ${attemptId}, which no cashier confirmed`);
    }
    return payment;
  }

  recordOutcome(attemptId: string, outcome: 'not_sent' | 'declined' | 'completed'): void {
    const payment = this.getPayment(attemptId);
    const wasCompleted = payment.outcome === 'completed';
    if (payment.outcome !== 'unknown' && wasCompleted !== (outcome === 'completed')) {
      this.violations.push(`attempt ${attemptId} was shown as ${payment.outcome}, then ${outcome}`);
    }
    payment.outcome = outcome;
    if (outcome === 'completed') {
      this.holds.recordSale(payment.cartId);
    }
  }

  listCompletedPayments(): Payment[] {
    return Array.from(this.paymentsByAttemptId.values()).filter(
      payment => payment.outcome === 'completed',
    );
  }

  countSoldUnits(productId: string): number {
    return this.listCompletedPayments()
      .flatMap(payment => payment.lines)
      .filter(line => line.productId === productId)
      .reduce((sum, line) => sum + line.qty, 0);
  }

  /** One point for each whole 1.00 after discounts, less the points of each reward. */
  calculatePointsDelta(customerId: string): number {
    return this.listCompletedPayments()
      .filter(payment => payment.customerId === customerId)
      .reduce((sum, paid) => sum + Math.floor(paid.discountedSubtotal / 100) - paid.pointsCost, 0);
  }

  /** The points that refunds took from `customerId`, and gave back. */
  sumRefundPoints(customerId: string): { revoked: number; returned: number } {
    const points = Array.from(this.paymentsByAttemptId)
      .filter(([, payment]) => payment.customerId === customerId)
      .map(([attemptId, payment]) => this.refunds.calculatePoints(attemptId, payment));
    return {
      revoked: sumAmounts(points.map(({ revoked }) => revoked)),
      returned: sumAmounts(points.map(({ returned }) => returned)),
    };
  }

  /** The float, what the cards did not pay of each sale, the movements and the refunds. */
  calculateExpectedCash(registerSessionId: string): number {
    let cash = this.floatsBySessionId.get(registerSessionId) ?? NaN;
    for (const payment of this.listCompletedPayments()) {
      if (payment.registerSessionId === registerSessionId) {
        const cards = payment.receivedAmounts.filter(({ method }) => method === 'card');
        const cashShare = cards.reduce(
          (remaining, { amount }) => remaining - amount,
          payment.total,
        );
        cash +=
          Math.round(cashShare / payment.cashRoundingIncrement) * payment.cashRoundingIncrement;
      }
    }
    for (const movement of this.movements) {
      if (movement.registerSessionId === registerSessionId && movement.outcome === 'recorded') {
        cash += movement.cashDelta;
      }
    }
    return cash - this.refunds.sumCash(registerSessionId);
  }
}
