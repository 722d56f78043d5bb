import { MAX_AMOUNT, roundCash, sumAmounts, type Cents } from '../money/money';

export const MAX_REFERENCE_LENGTH = 64;

export interface Tender {
  method: 'cash' | 'card';
  /** What this tender pays. */
  amount: Cents;
  /** The cash received, before change. */
  tendered?: Cents | null;
  reference?: string | null;
}

/** A tender of a recorded sale, which another system may have taken by a method of its own. */
export interface RecordedTender extends Omit<Tender, 'method'> {
  method: Tender['method'] | 'other';
}

export const TENDER_LABELS: Record<RecordedTender['method'], string> = {
  cash: 'Cash',
  card: 'Card',
  other: 'Other',
};

export interface Settlement {
  /** The given tenders, with each cash `amount` set to what it pays. */
  tenders: Tender[];
  /** What a card must pay to finish the sale. */
  remaining: Cents;
  /** What cash must pay to finish the sale. It is 0 exactly when `remaining` is. */
  cashRemaining: Cents;
  /** What finishing the sale in cash adds to the total. Negative when cash is rounded down. */
  cashRounding: Cents;
  changeDue: Cents;
  /** How far the card tenders exceed the total. A sale requires 0. */
  cardExcess: Cents;
}

export function createCashTender(tendered: Cents): Tender {
  return { method: 'cash', amount: tendered, tendered };
}

export function createCardTender(amount: Cents, reference = ''): Tender {
  return { method: 'card', amount, reference: reference.trim() || undefined };
}

/** Returns the amount received for `tender`, before any change. */
export function getReceivedAmount(tender: RecordedTender): Cents {
  return tender.tendered ?? tender.amount;
}

/** Sums what was received by `method`, or by every method. */
export function sumReceived(tenders: readonly RecordedTender[], method?: Tender['method']): Cents {
  return sumAmounts(
    tenders.filter(tender => !method || tender.method === method).map(getReceivedAmount),
  );
}

/**
 * Applies `tenders` to `total`. Cards count first because a charge cannot be adjusted, so a
 * total that changes after cash was recorded changes only the cash amounts and the change.
 * What the cards leave is due in cash, rounded to `cashRoundingIncrement`.
 */
export function settleTenders(
  total: Cents,
  tenders: readonly Tender[],
  cashRoundingIncrement?: Cents | null,
): Settlement {
  const cardTotal = sumReceived(tenders, 'card');
  const cashShare = Math.max(total - cardTotal, 0);
  const cashDue = roundCash(cashShare, cashRoundingIncrement);
  let cashRemaining = cashDue;
  let changeDue = 0;
  const settledTenders = tenders.map(tender => {
    if (tender.method === 'card') {
      return tender;
    }
    const tendered = getReceivedAmount(tender);
    const amount = Math.min(tendered, cashRemaining);
    cashRemaining -= amount;
    changeDue += tendered - amount;
    return { ...tender, amount, tendered };
  });
  // Cash pays whole increments only, so a card that finishes the sale also covers the odd cents.
  const cashPaid = cashDue - cashRemaining;
  const oddCents = cashPaid % (cashRoundingIncrement || 1);
  return {
    tenders: settledTenders,
    remaining: cashRemaining > 0 ? cashShare - cashPaid + oddCents : 0,
    cashRemaining,
    cashRounding: cashDue - cashShare,
    changeDue,
    cardExcess: Math.max(cardTotal - total, 0),
  };
}

export function getRemaining(settlement: Settlement, method: Tender['method']): Cents {
  return method === 'cash' ? settlement.cashRemaining : settlement.remaining;
}

export function isValidTender(tender: Tender): boolean {
  const amount = getReceivedAmount(tender);
  const isAmountValid = Number.isInteger(amount) && amount >= 0 && amount <= MAX_AMOUNT;
  return isAmountValid && (tender.reference ?? '').length <= MAX_REFERENCE_LENGTH;
}
