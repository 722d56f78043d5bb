import { formatInteger } from '../../utils/formatCount';
import type { Locale } from '../../utils/locale';
import type { Line } from '../cart/cart';
import { formatLineQuantity, getLineTitle } from '../cart/describeLine';
import { getPaidOutAmount } from '../refund/calculateRefund';
import type { Refund } from '../refund/refund';
import { getLocale, type StoreProfile } from '../setup/storeProfile';
import { buildIncludedTaxRows } from './includedTaxRows';
import type { Receipt, ReceiptRow } from './receipt';
import {
  buildAmountRow,
  buildDetailRow,
  buildStoreHeaderRows,
  buildTaxRows,
  buildTextRow,
  buildValueRow,
  DIVIDER_ROW,
  formatReceiptTime,
  SPACER_ROW,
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
  return [
    ...lines.map(line => buildAmountRow(describeRefundedLine(line, locale), line.net, locale)),
    ...fees.map(fee => buildAmountRow(fee.name, fee.amount, locale)),
  ];
}

function buildMethodRows({ card, cash }: Refund, locale: Locale): ReceiptRow[] {
  return [
    ...(card > 0 ? [buildAmountRow('Refunded to card', card, locale, 'bold')] : []),
    ...(cash > 0 ? [buildAmountRow('Refunded in cash', cash, locale, 'bold')] : []),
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

function buildRefundTotalRows(refund: Refund, locale: Locale): ReceiptRow[] {
  const cashRounding = getPaidOutAmount(refund) - refund.total;
  return [
    ...(refund.pricesIncludeTax ? [] : buildTaxRows(refund.taxes, locale)),
    buildAmountRow('TOTAL', refund.total, locale, 'large'),
    ...(cashRounding === 0 ? [] : [buildAmountRow('Cash rounding', cashRounding, locale)]),
    SPACER_ROW,
    ...buildMethodRows(refund, locale),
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
      ...buildRefundTotalRows(refund, locale),
      ...buildPointsRows(refund, locale),
    ],
  };
}

/** The section of a sale's receipt that lists what was refunded since. */
export function buildRefundHistoryRows(refunds: readonly Refund[], locale: Locale): ReceiptRow[] {
  return refunds.flatMap(refund => [
    DIVIDER_ROW,
    buildAmountRow(`REFUND #${refund.number}`, -getPaidOutAmount(refund), locale, 'bold'),
    buildDetailRow(formatReceiptTime(refund.createdAt, locale)),
    ...refund.lines.map(line => buildDetailRow(describeRefundedLine(line, locale))),
    ...refund.fees.map(fee => buildDetailRow(fee.name)),
  ]);
}
