import { formatInteger } from '../../utils/formatCount';
import type { Locale } from '../../utils/locale';
import type { Line } from '../cart/cart';
import { formatLineQuantity, getLineTitle } from '../cart/describeLine';
import { formatMoney } from '../money/money';
import { getPaidOutAmount } from '../refund/calculateRefund';
import type { Refund } from '../refund/refund';
import { getLocale, type StoreProfile } from '../setup/storeProfile';
import { buildIncludedTaxRows } from './includedTaxRows';
import type { Receipt, ReceiptRow } from './receipt';
import {
  buildDetailRow,
  buildStoreHeaderRows,
  buildTaxRows,
  buildTextRow,
  buildValueRow,
  createAmountRowBuilder,
  DIVIDER_ROW,
  formatReceiptTime,
  SPACER_ROW,
  type AmountRowBuilder,
} from './receiptRows';

interface RefundSlipInput {
  refund: Refund;
  storeProfile: StoreProfile;
  isCopy: boolean;
}

function describeRefundedLine(line: Line, locale: Locale): string {
  return `${formatLineQuantity(line, locale)} x ${getLineTitle(line)}`;
}

function buildRefundedItemRows({ lines, fees }: Refund, storeProfile: StoreProfile): ReceiptRow[] {
  const locale = getLocale(storeProfile);
  const buildAmountRow = createAmountRowBuilder(storeProfile);
  return [
    ...lines.map(line => buildAmountRow(describeRefundedLine(line, locale), line.net)),
    ...fees.map(fee => buildAmountRow(fee.name, fee.amount)),
  ];
}

function buildMethodRows({ card, cash }: Refund, buildAmountRow: AmountRowBuilder): ReceiptRow[] {
  return [
    ...(card > 0 ? [buildAmountRow('Refunded to card', card, 'bold')] : []),
    ...(cash > 0 ? [buildAmountRow('Refunded in cash', cash, 'bold')] : []),
  ];
}

function buildRefundDetailRows(refund: Refund, locale: Locale): ReceiptRow[] {
  return [
    buildValueRow('Refund', `#${refund.number}`, 'bold'),
    buildValueRow('Sale', refund.saleNumber ? `#${refund.saleNumber}` : 'No receipt'),
    buildValueRow('Date', formatReceiptTime(refund.createdAt, locale)),
    buildValueRow('Cashier', refund.cashierName),
    buildValueRow('Approved by', refund.managerName),
    ...(refund.customerName ? [buildValueRow('Customer', refund.customerName)] : []),
    buildValueRow('Reason', refund.reason),
  ];
}

function buildRefundTotalRows(refund: Refund, storeProfile: StoreProfile): ReceiptRow[] {
  const locale = getLocale(storeProfile);
  const buildAmountRow = createAmountRowBuilder(storeProfile);
  const cashRounding = getPaidOutAmount(refund) - refund.total;
  return [
    ...(refund.pricesIncludeTax ? [] : buildTaxRows(refund.taxes, locale)),
    buildAmountRow('TOTAL', refund.total, 'large'),
    ...(cashRounding === 0 ? [] : [buildAmountRow('Cash rounding', cashRounding)]),
    SPACER_ROW,
    ...buildMethodRows(refund, buildAmountRow),
    ...(refund.pricesIncludeTax ? [SPACER_ROW, ...buildIncludedTaxRows(refund, locale)] : []),
  ];
}

function buildPointsRows({ pointsRevoked, pointsReturned }: Refund, locale: Locale): ReceiptRow[] {
  const rows = [
    ...(pointsRevoked
      ? [buildTextRow(`Points taken back: ${formatInteger(pointsRevoked, locale)}`)]
      : []),
    ...(pointsReturned
      ? [buildTextRow(`Points returned: ${formatInteger(pointsReturned, locale)}`)]
      : []),
  ];
  return rows.length > 0 ? [SPACER_ROW, ...rows] : [];
}

export function buildRefundSlip({ refund, storeProfile, isCopy }: RefundSlipInput): Receipt {
  const locale = getLocale(storeProfile);
  return {
    rows: [
      ...buildStoreHeaderRows(storeProfile),
      buildTextRow(isCopy ? '*** REFUND, COPY ***' : '*** REFUND ***', 'bold'),
      SPACER_ROW,
      ...buildRefundDetailRows(refund, locale),
      DIVIDER_ROW,
      ...buildRefundedItemRows(refund, storeProfile),
      DIVIDER_ROW,
      ...buildRefundTotalRows(refund, storeProfile),
      ...buildPointsRows(refund, locale),
    ],
  };
}

/** The section of a sale's receipt that lists what was refunded since. */
export function buildRefundHistoryRows(
  refunds: readonly Refund[],
  storeProfile: StoreProfile,
): ReceiptRow[] {
  const locale = getLocale(storeProfile);
  return refunds.flatMap(refund => [
    DIVIDER_ROW,
    buildValueRow(
      `REFUND #${refund.number}`,
      formatMoney(-getPaidOutAmount(refund), locale),
      'bold',
    ),
    buildDetailRow(formatReceiptTime(refund.createdAt, locale)),
    ...refund.lines.map(line => buildDetailRow(describeRefundedLine(line, locale))),
    ...refund.fees.map(fee => buildDetailRow(fee.name)),
  ]);
}
