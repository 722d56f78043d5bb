import type { Locale } from '../../utils/locale';
import { formatRate, type Cents } from '../money/money';
import { getLocale, type StoreProfile } from '../setup/storeProfile';
import type { ShiftReport } from './shiftReport';

/* The screen and the printed report both show these rows, so they cannot disagree. */

export interface ReportRow {
  label: string;
  amount: Cents;
  isTotal?: boolean;
}

/** Returns no row for an amount that is absent or 0. */
function listOptionalRow(label: string, amount: Cents | null | undefined, sign = 1): ReportRow[] {
  return amount ? [{ label, amount: sign * amount }] : [];
}

function getCashSales(report: ShiftReport): Cents {
  return report.cashReceived - report.changeGiven;
}

export function getNetSales(report: ShiftReport): Cents {
  return report.total - (report.refundTotal ?? 0);
}

export function getAverageSale({ total, saleCount }: ShiftReport): Cents {
  return saleCount > 0 ? Math.round(total / saleCount) : 0;
}

/** The tax follows the mode of the sales, which the store can have changed during or after the shift. */
function listTaxRows(report: ShiftReport, locale: Locale): ReportRow[] {
  const { subtotal, discountTotal, feeTotal, taxTotal, total } = report;
  const includedTax = subtotal - discountTotal + feeTotal + taxTotal - total;
  const isAllIncluded = taxTotal > 0 && includedTax === taxTotal;
  const rows = report.taxes.map(({ rate, amount }) => ({
    label: `${isAllIncluded ? 'Included tax' : 'Tax'} ${formatRate(rate, locale)}`,
    amount,
  }));
  return isAllIncluded
    ? rows
    : [...rows, ...listOptionalRow('Tax already in prices', includedTax, -1)];
}

export function listSalesRows(report: ShiftReport, storeProfile: StoreProfile): ReportRow[] {
  const refundRows = report.refundTotal
    ? [
        { label: 'Refunds', amount: -report.refundTotal },
        { label: 'Net sales', amount: getNetSales(report), isTotal: true },
      ]
    : [];
  return [
    { label: 'Gross sales', amount: report.subtotal },
    { label: 'Discounts', amount: -report.discountTotal },
    { label: 'Fees', amount: report.feeTotal },
    ...listTaxRows(report, getLocale(storeProfile)),
    { label: 'Total sales', amount: report.total, isTotal: true },
    ...refundRows,
  ];
}

/** What each method took, less what it refunded. */
export function listPaymentRows(report: ShiftReport): [cash: ReportRow, card: ReportRow] {
  return [
    { label: 'Cash', amount: getCashSales(report) - (report.cashRefunded ?? 0) },
    { label: 'Card', amount: report.cardTotal - (report.cardRefunded ?? 0) },
  ];
}

/** What rounding the refunds left in the drawer. Negative when they paid out more than their total. */
function getRefundRounding({ refundTotal, cashRefunded, cardRefunded }: ShiftReport): Cents {
  return refundTotal && typeof cashRefunded === 'number' && typeof cardRefunded === 'number'
    ? refundTotal - cashRefunded - cardRefunded
    : 0;
}

/** Amounts that the payments already reflect. */
export function listIncludedRows(report: ShiftReport): ReportRow[] {
  return [
    { label: 'Tax collected', amount: report.taxTotal },
    ...listOptionalRow('Tax refunded', report.refundTaxTotal, -1),
    ...listOptionalRow('Price changes', report.priceChanges?.amount, -1),
    ...listOptionalRow('Cash rounding', report.cashRounding),
    ...listOptionalRow('Refund rounding', getRefundRounding(report)),
  ];
}

function getDifferenceLabel(difference: Cents): string {
  if (difference === 0) {
    return 'Difference';
  }
  return difference > 0 ? 'Difference (over)' : 'Difference (short)';
}

function listCountRows({ status, countedCash, expectedCash }: ShiftReport): ReportRow[] {
  if (status !== 'closed' || typeof countedCash !== 'number') {
    return [];
  }
  const difference = countedCash - expectedCash;
  return [
    { label: 'Counted cash', amount: countedCash },
    { label: getDifferenceLabel(difference), amount: difference, isTotal: true },
  ];
}

export function listDrawerRows(report: ShiftReport): ReportRow[] {
  return [
    { label: 'Opening float', amount: report.openingFloat },
    { label: 'Cash sales', amount: getCashSales(report) },
    ...listOptionalRow('Cash refunds', report.cashRefunded, -1),
    ...listOptionalRow('Cash in', report.cashInTotal),
    ...listOptionalRow('Cash out', report.cashOutTotal, -1),
    { label: 'Expected cash', amount: report.expectedCash, isTotal: true },
    ...listCountRows(report),
  ];
}
