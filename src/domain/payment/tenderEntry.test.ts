import { createCardTender, createCashTender, settleTenders } from './tender';
import {
  getEntryAmount,
  getPaymentAction,
  INITIAL_TENDER_ENTRY,
  reduceTenderEntry,
  type TenderEntry,
  type TenderEntryAction,
} from './tenderEntry';

const UNPAID = settleTenders(1_980, []);

function applyActions(...actions: TenderEntryAction[]): TenderEntry {
  return actions.reduce(reduceTenderEntry, INITIAL_TENDER_ENTRY);
}

function buildEntry(value: number, overrides: Partial<TenderEntry> = {}): TenderEntry {
  return { ...INITIAL_TENDER_ENTRY, amount: { source: 'keypad', value }, ...overrides };
}

describe('the entered amount', () => {
  test('follows the remaining amount until one is chosen', () => {
    expect(getEntryAmount(INITIAL_TENDER_ENTRY, 1_480)).toBe(1_480);
  });

  test('starts again with the first key after a quick amount', () => {
    const entry = applyActions(
      { type: 'quickAmountSelected', amount: 2_000 },
      { type: 'keyPressed', key: '5' },
      { type: 'keyPressed', key: '00' },
    );

    expect(getEntryAmount(entry, 1_980)).toBe(500);
  });

  test('returns to the full amount when Split is turned off', () => {
    const entry = applyActions(
      { type: 'splitStarted' },
      { type: 'keyPressed', key: '5' },
      { type: 'splitEnded' },
    );

    expect(getEntryAmount(entry, 1_980)).toBe(1_980);
  });

  test('returns to the full amount when the method changes', () => {
    const entry = applyActions(
      { type: 'quickAmountSelected', amount: 5_000 },
      { type: 'methodSelected', method: 'card' },
    );

    expect(getEntryAmount(entry, 1_980)).toBe(1_980);
  });

  test('is kept when the payment becomes a split', () => {
    const entry = applyActions({ type: 'keyPressed', key: '7' }, { type: 'splitStarted' });

    expect(getEntryAmount(entry, 1_980)).toBe(7);
  });
});

describe('the payment step', () => {
  test('confirms cash above the remaining amount', () => {
    expect(getPaymentAction(buildEntry(2_000), UNPAID)).toEqual({
      type: 'confirm',
      tender: { method: 'cash', amount: 2_000, tendered: 2_000 },
    });
  });

  test('blocks cash that is short outside a split', () => {
    expect(getPaymentAction(buildEntry(1_979), UNPAID)).toEqual({ type: 'blocked' });
  });

  test('adds a partial card tender with its trimmed reference', () => {
    const entry = buildEntry(1_000, { method: 'card', isSplit: true, reference: ' 004417 ' });

    expect(getPaymentAction(entry, UNPAID)).toEqual({
      type: 'add',
      tender: { method: 'card', amount: 1_000, reference: '004417' },
    });
  });

  test('blocks a card above the remaining amount', () => {
    const entry = buildEntry(1_981, { method: 'card', isSplit: true });

    expect(getPaymentAction(entry, UNPAID)).toEqual({ type: 'blocked' });
  });

  test('blocks a tender of zero', () => {
    expect(getPaymentAction(buildEntry(0, { isSplit: true }), UNPAID)).toEqual({ type: 'blocked' });
  });

  test('confirms with no tender when the recorded ones cover the total', () => {
    const settlement = settleTenders(1_980, [createCashTender(2_000)]);

    expect(getPaymentAction(buildEntry(500), settlement)).toEqual({
      type: 'confirm',
      tender: null,
    });
  });

  test('blocks while the recorded cards exceed the total', () => {
    const settlement = settleTenders(900, [createCardTender(1_000)]);

    expect(getPaymentAction(INITIAL_TENDER_ENTRY, settlement)).toEqual({ type: 'blocked' });
  });
});
