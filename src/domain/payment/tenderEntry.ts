import { applyAmountKey, type KeypadKey } from '../money/amountEntry';
import type { Cents } from '../money/money';
import {
  createCardTender,
  createCashTender,
  getRemaining,
  type Settlement,
  type Tender,
} from './tender';

/** The tender that the cashier is entering on Payment. */
export interface TenderEntry {
  method: Tender['method'];
  /** Whether the tender may pay less than what remains. */
  isSplit: boolean;
  /** `exact` follows the remaining amount. A key press replaces any amount that was not typed. */
  amount: { source: 'exact' } | { source: 'quick' | 'keypad'; value: Cents };
  reference: string;
}

export type TenderEntryAction =
  | { type: 'methodSelected'; method: Tender['method'] }
  | { type: 'splitStarted' }
  | { type: 'splitEnded' }
  | { type: 'quickAmountSelected'; amount: Cents | 'exact' }
  | { type: 'keyPressed'; key: KeypadKey }
  | { type: 'referenceChanged'; reference: string }
  | { type: 'reset' };

/** What Payment's main button does. A `confirm` has no tender when nothing remains. */
export type PaymentAction =
  | { type: 'confirm'; tender: Tender | null }
  | { type: 'add'; tender: Tender }
  | { type: 'blocked' };

/** More change than this is probably a typing error, so Payment asks first. */
export const MAX_USUAL_CHANGE: Cents = 20_000;

export const INITIAL_TENDER_ENTRY: TenderEntry = {
  method: 'cash',
  isSplit: false,
  amount: { source: 'exact' },
  reference: '',
};

export function reduceTenderEntry(entry: TenderEntry, action: TenderEntryAction): TenderEntry {
  switch (action.type) {
    case 'methodSelected':
      return action.method === entry.method
        ? entry
        : { ...entry, method: action.method, amount: { source: 'exact' } };
    case 'splitStarted':
      return { ...entry, isSplit: true };
    case 'splitEnded':
      return { ...entry, isSplit: false, amount: { source: 'exact' } };
    case 'quickAmountSelected':
      return action.amount === 'exact'
        ? { ...entry, amount: { source: 'exact' } }
        : { ...entry, amount: { source: 'quick', value: action.amount } };
    case 'keyPressed': {
      const typedAmount = entry.amount.source === 'keypad' ? entry.amount.value : 0;
      const value = applyAmountKey(typedAmount, action.key);
      return { ...entry, amount: { source: 'keypad', value } };
    }
    case 'referenceChanged':
      return { ...entry, reference: action.reference };
    case 'reset':
      return { ...INITIAL_TENDER_ENTRY, method: entry.method };
  }
}

export function getEntryAmount({ amount }: TenderEntry, remaining: Cents): Cents {
  return amount.source === 'exact' ? remaining : amount.value;
}

/** `settlement` covers the recorded tenders, without `entry`. */
export function getPaymentAction(entry: TenderEntry, settlement: Settlement): PaymentAction {
  const remaining = getRemaining(settlement, entry.method);
  if (remaining === 0) {
    return settlement.cardExcess > 0 ? { type: 'blocked' } : { type: 'confirm', tender: null };
  }
  const amount = getEntryAmount(entry, remaining);
  if (amount === 0 || (entry.method === 'card' && amount > remaining)) {
    return { type: 'blocked' };
  }
  const tender =
    entry.method === 'cash' ? createCashTender(amount) : createCardTender(amount, entry.reference);
  if (amount >= remaining) {
    return { type: 'confirm', tender };
  }
  return entry.isSplit ? { type: 'add', tender } : { type: 'blocked' };
}
