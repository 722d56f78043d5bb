import { formatInteger } from '../../utils/formatCount';
import type { Locale } from '../../utils/locale';
import type { Cents } from '../money/money';
import { CASH_MOVEMENT_LABELS, getCashDelta, type CashMovement } from '../register/cashMovement';
import type { ShiftReport } from '../register/shiftReport';
import { getLocale, type StoreProfile } from '../setup/storeProfile';
import type { Receipt, ReceiptRow } from './receipt';
import {
  buildDetailRow,
  buildTaxRows,
  buildTextRow,
  buildValueRow,
  createAmountRowBuilder,
  DIVIDER_ROW,
  formatReceiptTime,
  SPACER_ROW,
  type AmountRowBuilder,
} from './receiptRows';

interface ShiftReportReceiptInput {
  report: ShiftReport;
  storeProfile: StoreProfile;
}

/** Returns `rows` under a heading, or nothing when `rows` is empty. */
function buildSection(title: string, rows: ReceiptRow[]): ReceiptRow[] {
  return rows.length > 0 ? [SPACER_ROW, buildTextRow(title, 'bold'), DIVIDER_ROW, ...rows] : [];
}

function buildSessionRows(report: ShiftReport, locale: Locale): ReceiptRow[] {
  const isOpen = report.status === 'open';
  return [
    buildTextRow('SHIFT REPORT', 'bold'),
    ...(isOpen ? [buildTextRow('Mid-shift: register still open')] : []),
    SPACER_ROW,
    buildValueRow('Register', report.deviceName),
    buildValueRow('Opened by', report.cashierName),
    buildValueRow('Opened', formatReceiptTime(report.openedAt, locale)),
    buildValueRow(
      isOpen ? 'As of' : 'Closed',
      formatReceiptTime(report.closedAt ?? report.generatedAt, locale),
    ),
  ];
}

function buildSalesRows(
  report: ShiftReport,
  buildAmountRow: AmountRowBuilder,
  locale: Locale,
): ReceiptRow[] {
  return [
    buildValueRow('Number of sales', formatInteger(report.saleCount, locale)),
    buildAmountRow('Gross sales', report.subtotal),
    buildAmountRow('Discounts', -report.discountTotal),
    buildAmountRow('Fees', report.feeTotal),
    ...buildTaxRows(report.taxes, locale),
    buildAmountRow('Total sales', report.total, 'bold'),
  ];
}

function buildMovementRows(
  movement: CashMovement,
  buildAmountRow: AmountRowBuilder,
  locale: Locale,
): ReceiptRow[] {
  const label = CASH_MOVEMENT_LABELS[movement.type];
  return [
    movement.type === 'drawer_open'
      ? buildValueRow(label, 'No sale')
      : buildAmountRow(label, getCashDelta(movement)),
    buildDetailRow(movement.reason),
    buildDetailRow(formatReceiptTime(movement.createdAt, locale)),
    buildDetailRow(`By ${movement.cashierName}`),
    ...(movement.managerName ? [buildDetailRow(`Approved by ${movement.managerName}`)] : []),
  ];
}

export function getCashSales(report: ShiftReport): Cents {
  return report.cashReceived - report.changeGiven;
}

function getDifferenceLabel(difference: Cents): string {
  if (difference === 0) {
    return 'Difference';
  }
  return difference > 0 ? 'Difference (over)' : 'Difference (short)';
}

function buildDrawerRows(report: ShiftReport, buildAmountRow: AmountRowBuilder): ReceiptRow[] {
  const rows = [
    buildAmountRow('Opening float', report.openingFloat),
    buildAmountRow('Cash sales', getCashSales(report)),
    ...(report.cashInTotal ? [buildAmountRow('Cash in', report.cashInTotal)] : []),
    ...(report.cashOutTotal ? [buildAmountRow('Cash out', -report.cashOutTotal)] : []),
    buildAmountRow('Expected cash', report.expectedCash, 'bold'),
  ];
  if (report.status === 'closed' && typeof report.countedCash === 'number') {
    const difference = report.countedCash - report.expectedCash;
    rows.push(
      buildAmountRow('Counted cash', report.countedCash),
      buildAmountRow(getDifferenceLabel(difference), difference, 'bold'),
    );
  }
  return rows;
}

export function buildShiftReportReceipt({
  report,
  storeProfile,
}: ShiftReportReceiptInput): Receipt {
  const locale = getLocale(storeProfile);
  const buildAmountRow = createAmountRowBuilder(storeProfile);
  return {
    rows: [
      buildTextRow(storeProfile.name, 'large'),
      ...buildSessionRows(report, locale),
      ...buildSection('SALES', buildSalesRows(report, buildAmountRow, locale)),
      ...buildSection('PAYMENTS', [
        buildAmountRow('Cash', getCashSales(report)),
        buildAmountRow('Card', report.cardTotal),
      ]),
      ...buildSection(
        'CASH MOVEMENTS',
        report.movements.flatMap(movement => buildMovementRows(movement, buildAmountRow, locale)),
      ),
      ...buildSection('CASH DRAWER', buildDrawerRows(report, buildAmountRow)),
    ],
  };
}
