import { sumAmounts } from '../../src/domain/money/money';
import type { RefundContent } from '../../src/domain/refund/refund';
import type { Sale } from '../../src/domain/sale/sale';
import type { Payment } from './ledger';

/** What the Refund screen showed when the cashier pressed Refund. */
export interface RefundEntry {
  /** Unique, so that it identifies the refund on a screen. */
  reason: string;
  /** That of the sale. Null for a return without a receipt. */
  saleAttemptId: string | null;
  registerSessionId: string;
  content: RefundContent;
  isRestocked: boolean;
  /** Whether it was everything that the sale had left. */
  isLast: boolean;
  /** Stays `unknown` if the cashier saw neither a rejection nor the recorded refund. */
  outcome: 'unknown' | 'declined' | 'recorded';
}

/** The refunds that cashiers asked for, and which of them they paid out. */
export class RefundLedger {
  readonly entries: RefundEntry[] = [];
  /** The sales whose receipts customers have, oldest first. */
  readonly saleIds = new Set<string>();

  /** The sale that Refund last showed on any register, as it was then. */
  lastOpenedSale: Sale | null = null;

  constructor(private readonly violations: string[]) {}

  recordOutcome(reason: string, outcome: 'declined' | 'recorded'): void {
    const entry = this.entries.find(candidate => candidate.reason === reason);
    if (!entry) {
      throw new Error(`the app shows "${reason}", which no cashier asked for`);
    }
    if (entry.outcome !== 'unknown' && entry.outcome !== outcome) {
      this.violations.push(`"${reason}" was shown as ${entry.outcome}, then ${outcome}`);
    }
    entry.outcome = outcome;
  }

  listRecorded(isMatch: (entry: RefundEntry) => boolean): RefundEntry[] {
    return this.entries.filter(entry => entry.outcome === 'recorded' && isMatch(entry));
  }

  countRestockedUnits(productId: string): number {
    const lines = this.listRecorded(entry => entry.isRestocked).flatMap(
      entry => entry.content.lines,
    );
    return sumAmounts(lines.filter(line => line.productId === productId).map(line => line.qty));
  }

  sumCash(registerSessionId: string): number {
    const entries = this.listRecorded(entry => entry.registerSessionId === registerSessionId);
    return sumAmounts(entries.map(entry => entry.content.cash));
  }

  /** The earned points in proportion to the refunded nets, and the reward's after the last refund. */
  calculatePoints(saleAttemptId: string, { discountedSubtotal, pointsCost }: Payment) {
    const entries = this.listRecorded(entry => entry.saleAttemptId === saleAttemptId);
    const net = sumAmounts(entries.flatMap(entry => entry.content.lines.map(line => line.net)));
    const pointsEarned = Math.floor(discountedSubtotal / 100);
    return {
      revoked: net === 0 ? 0 : Math.round((pointsEarned * net) / discountedSubtotal),
      returned: entries.some(entry => entry.isLast) ? pointsCost : 0,
    };
  }
}
