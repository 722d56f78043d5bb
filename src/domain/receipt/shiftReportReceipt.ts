import { formatInteger } from '../../utils/formatCount';
import { formatHour } from '../../utils/formatTime';
import type { Locale } from '../../utils/locale';
import {
  FIGURE_LABELS,
  FIGURE_NAMES,
  formatFigure,
  type CashierFigures,
} from '../register/cashierFigures';
import { CASH_MOVEMENT_LABELS, getCashDelta, type CashMovement } from '../register/cashMovement';
import {
  getAverageSale,
  listDrawerRows,
  listIncludedRows,
  listPaymentRows,
  listSalesRows,
  type ReportRow,
} from '../register/shiftFigures';
import type { ShiftReport } from '../register/shiftReport';
import { getLocale, type StoreProfile } from '../setup/storeProfile';
import type { Receipt, ReceiptRow } from './receipt';
import {
  buildAmountRow,
  buildDetailRow,
  buildTextRow,
  buildValueRow,
  DIVIDER_ROW,
  formatReceiptTime,
  SPACER_ROW,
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
    ...(report.closedByName ? [buildValueRow('Closed by', report.closedByName)] : []),
  ];
}

function buildMovementRows(movement: CashMovement, locale: Locale): ReceiptRow[] {
  const label = CASH_MOVEMENT_LABELS[movement.type];
  return [
    movement.type === 'drawer_open'
      ? buildValueRow(label, 'No sale')
      : buildAmountRow(label, getCashDelta(movement), locale),
    buildDetailRow(movement.reason),
    buildDetailRow(formatReceiptTime(movement.createdAt, locale)),
    buildDetailRow(`By ${movement.cashierName}`),
    ...(movement.managerName ? [buildDetailRow(`Approved by ${movement.managerName}`)] : []),
  ];
}

function buildDifferenceRows({ differenceNote, differenceManagerName }: ShiftReport): ReceiptRow[] {
  return [
    ...(differenceNote ? [buildDetailRow(differenceNote)] : []),
    ...(differenceManagerName ? [buildDetailRow(`Approved by ${differenceManagerName}`)] : []),
  ];
}

function buildCashierRows(cashier: CashierFigures, locale: Locale): ReceiptRow[] {
  const figureRows = FIGURE_NAMES.flatMap(name => {
    const figure = cashier[name];
    return figure ? [buildValueRow(FIGURE_LABELS[name], formatFigure(figure, locale))] : [];
  });
  return [buildValueRow(cashier.cashierName, '', 'bold'), ...figureRows];
}

export function buildShiftReportReceipt({
  report,
  storeProfile,
}: ShiftReportReceiptInput): Receipt {
  const locale = getLocale(storeProfile);
  const buildRows = (rows: ReportRow[]): ReceiptRow[] =>
    rows.map(({ label, amount, isTotal }) =>
      buildAmountRow(label, amount, locale, isTotal ? 'bold' : 'normal'),
    );
  const { salesByHour, cashiers, earlierCounts, movements, refundCount } = report;
  return {
    rows: [
      buildTextRow(storeProfile.name, 'large'),
      ...buildSessionRows(report, locale),
      ...buildSection('SALES', [
        buildValueRow('Number of sales', formatInteger(report.saleCount, locale)),
        buildAmountRow('Average sale', getAverageSale(report), locale),
        ...(refundCount
          ? [buildValueRow('Number of refunds', formatInteger(refundCount, locale))]
          : []),
        ...buildRows(listSalesRows(report, storeProfile)),
      ]),
      ...buildSection('PAYMENTS', [
        ...buildRows(listPaymentRows(report)),
        SPACER_ROW,
        ...buildRows(listIncludedRows(report)),
      ]),
      ...buildSection(
        'SALES BY HOUR',
        (salesByHour ?? []).map(({ startsAt, total }) =>
          buildAmountRow(formatHour(startsAt, locale), total, locale),
        ),
      ),
      ...buildSection(
        'BY CASHIER',
        (cashiers ?? []).flatMap(cashier => buildCashierRows(cashier, locale)),
      ),
      ...buildSection(
        'CASH MOVEMENTS',
        movements.flatMap(movement => buildMovementRows(movement, locale)),
      ),
      ...buildSection(
        'EARLIER COUNTS',
        (earlierCounts ?? []).flatMap(({ amount, cashierName, createdAt }) => [
          buildAmountRow(formatReceiptTime(createdAt, locale), amount, locale),
          buildDetailRow(`By ${cashierName}`),
        ]),
      ),
      ...buildSection('CASH DRAWER', [
        ...buildRows(listDrawerRows(report)),
        ...buildDifferenceRows(report),
      ]),
    ],
  };
}
