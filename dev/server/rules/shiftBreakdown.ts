import dayjs from 'dayjs';
import type { ShiftEventsQuery } from '../../../src/api/schemas/auditEvents';
import type { ShiftEvent, ShiftEventType } from '../../../src/domain/audit/shiftEvent';
import { sumAmounts, type Cents } from '../../../src/domain/money/money';
import {
  FIGURE_NAMES,
  type CashierFigures,
  type Figure,
  type FigureName,
} from '../../../src/domain/register/cashierFigures';
import type {
  EarlierCount,
  HourlySales,
  ShiftBreakdown,
} from '../../../src/domain/register/shiftBreakdown';
import { hasFeature, type Feature } from '../../../src/domain/setup/storeProfile';
import type { RefundRecord, RegisterRecord, SaleRecord } from '../state/records';
import type { ServerState } from '../state/serverState';

type CashierEvent = ShiftEvent & { cashierId: string; cashierName: string };

const FIGURE_BY_EVENT_TYPE: Partial<Record<ShiftEventType, FigureName>> = {
  sale: 'sales',
  refund: 'refunds',
  price_change: 'priceChanges',
  line_removed: 'removedItems',
  qty_reduced: 'removedItems',
  amount_reduced: 'removedItems',
  cart_cleared: 'clearedCarts',
  hold_deleted: 'clearedCarts',
};

const FEATURE_BY_FIGURE: Record<FigureName, Feature> = {
  sales: 'shift_report',
  refunds: 'refunds',
  priceChanges: 'price_changes',
  removedItems: 'audit_events',
  clearedCarts: 'audit_events',
  otherEvents: 'audit_events',
};

function listSaleEvents({ sale, request }: SaleRecord): CashierEvent[] {
  const { id, number, cashierName, createdAt } = sale;
  const origin = { cashierId: request.cashierId, cashierName, createdAt };
  const priceChanges = sale.lines.flatMap((line, index): CashierEvent[] => {
    const change = line.details?.priceChange;
    if (!change) {
      return [];
    }
    const amount = (change.listPrice - line.unitPrice) * line.qty;
    const description = `${line.nameSnapshot} · ${change.reason} · ${number}`;
    return [
      { ...origin, id: `${id}-${index}`, type: 'price_change', amount, qty: line.qty, description },
    ];
  });
  return [
    { ...origin, id, type: 'sale', amount: sale.total, description: number },
    ...priceChanges,
  ];
}

function toRefundEvent({ refund, request }: RefundRecord): CashierEvent {
  const { id, number, reason, total, cashierName, createdAt } = refund;
  const description = `${number} · ${reason}`;
  return {
    id,
    type: 'refund',
    amount: total,
    description,
    cashierId: request.cashierId,
    cashierName,
    createdAt,
  };
}

/** Oldest first. */
function listEvents(state: ServerState, registerId: string): CashierEvent[] {
  const isInRegister = ({ registerSessionId }: { registerSessionId: string }): boolean =>
    registerSessionId === registerId;
  return [
    ...state.sales
      .list()
      .filter(({ sale }) => isInRegister(sale))
      .flatMap(listSaleEvents),
    ...state.refunds
      .list()
      .filter(({ refund }) => isInRegister(refund))
      .map(toRefundEvent),
    ...state.auditEvents.list().filter(isInRegister),
  ].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

function filterByFigure(events: CashierEvent[], figure: FigureName): CashierEvent[] {
  return events.filter(({ type }) => (FIGURE_BY_EVENT_TYPE[type] ?? 'otherEvents') === figure);
}

/** Newest first. */
export function listFigureEvents(
  state: ServerState,
  registerId: string,
  { cashierId, figure }: ShiftEventsQuery,
): ShiftEvent[] {
  return filterByFigure(listEvents(state, registerId), figure)
    .filter(event => event.cashierId === cashierId)
    .reverse();
}

function sumFigure(state: ServerState, events: CashierEvent[], figure: FigureName): Figure | null {
  const amounts = filterByFigure(events, figure).map(({ amount }) => amount);
  return hasFeature(state.getStoreProfile(), FEATURE_BY_FIGURE[figure])
    ? { count: amounts.length, amount: figure === 'otherEvents' ? null : sumAmounts(amounts) }
    : null;
}

function sumByCashier(state: ServerState, events: CashierEvent[]): CashierFigures[] {
  const namesById = new Map(events.map(event => [event.cashierId, event.cashierName]));
  return Array.from(namesById, ([cashierId, cashierName]) => {
    const ownEvents = events.filter(event => event.cashierId === cashierId);
    const figures = FIGURE_NAMES.map(name => [name, sumFigure(state, ownEvents, name)]);
    return { cashierId, cashierName, ...Object.fromEntries(figures) };
  });
}

function sumByHour(events: CashierEvent[]): HourlySales[] {
  const totalsByHour = new Map<string, Cents>();
  for (const { createdAt, amount } of filterByFigure(events, 'sales')) {
    const startsAt = dayjs(createdAt).startOf('hour').toISOString();
    totalsByHour.set(startsAt, (totalsByHour.get(startsAt) ?? 0) + amount);
  }
  return Array.from(totalsByHour, ([startsAt, total]) => ({ startsAt, total }));
}

function listEarlierCounts(
  events: CashierEvent[],
  { countedCash }: RegisterRecord,
): EarlierCount[] {
  const counts = events.filter(({ type }) => type === 'cash_counted');
  return counts.at(-1)?.amount === countedCash ? counts.slice(0, -1) : counts;
}

export function buildShiftBreakdown(state: ServerState, register: RegisterRecord): ShiftBreakdown {
  const events = listEvents(state, register.id);
  return {
    salesByHour: sumByHour(events),
    priceChanges: sumFigure(state, events, 'priceChanges'),
    cashiers: sumByCashier(state, events),
    earlierCounts: listEarlierCounts(events, register),
  };
}
