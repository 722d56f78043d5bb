import { formatCount, formatInteger } from '../../utils/formatCount';
import type { Locale } from '../../utils/locale';
import { countItems, getLineTotal, isDepositLine, type Line } from '../cart/cart';
import { getLineTitle } from '../cart/describeLine';
import { getListPrice } from '../cart/priceChange';
import { formatPricePerUnit, formatWeight } from '../cart/weight';
import { formatMoney, sumAmounts, type Cents } from '../money/money';
import { getReceivedAmount, TENDER_LABELS, type RecordedTender } from '../payment/tender';
import { getSignedAmount, isTaxIncluded } from '../pricing/totals';
import type { Sale } from '../sale/sale';
import { getLocale, hasFeature, type StoreProfile } from '../setup/storeProfile';
import { buildIncludedTaxRows } from './includedTaxRows';
import {
  buildAmountRow,
  buildDetailRow,
  buildParagraphRows,
  buildStoreHeaderRows,
  buildTaxRows,
  buildTextRow,
  buildValueRow,
  DIVIDER_ROW,
  formatReceiptTime,
  SPACER_ROW,
  type ReceiptTextStyle,
} from './receiptRows';
import { buildRefundHistoryRows } from './refundSlip';

export type ReceiptRow =
  /** Centered text. */
  | { kind: 'text'; text: string; style: ReceiptTextStyle }
  /** A label on the left and a formatted value, usually an amount, on the right. */
  | { kind: 'value'; label: string; value: string; style: ReceiptTextStyle }
  /** Indented text that belongs to the preceding row. */
  | { kind: 'detail'; text: string }
  | { kind: 'divider' }
  | { kind: 'spacer' }
  /** A Code 128 barcode. */
  | { kind: 'barcode'; value: string };

/** A document for the printer or the screen. It is independent of the paper width. */
export interface Receipt {
  rows: ReceiptRow[];
}

interface ReceiptInput {
  sale: Sale;
  storeProfile: StoreProfile;
  isCopy: boolean;
}

/** 14 characters fill 58 mm paper. "{" is excluded because it starts a barcode control code. */
const BARCODE_VALUE_PATTERN = /^[\w#./-]{1,14}$/;

function buildSaleDetailRows(sale: Sale, locale: Locale): ReceiptRow[] {
  return [
    buildValueRow('Sale', `#${sale.number}`, 'bold'),
    buildValueRow('Date', formatReceiptTime(sale.createdAt, locale)),
    buildValueRow('Cashier', sale.cashierName),
    ...(sale.customerName ? [buildValueRow('Customer', sale.customerName)] : []),
    ...(sale.checkedAge ? [buildValueRow('ID checked', `${sale.checkedAge} or older`)] : []),
  ];
}

/** How the amount of a line comes about: "2.34 lb x $0.69/lb" or "2 x $1.89". */
function buildQuantityRows({ qty, unitPrice, details }: Line, locale: Locale): ReceiptRow[] {
  const weight = details?.weight;
  if (weight) {
    return [
      buildDetailRow(`${formatWeight(weight, locale)} x ${formatPricePerUnit(weight, locale)}`),
    ];
  }
  return qty === 1 ? [] : [buildDetailRow(`${qty} x ${formatMoney(unitPrice, locale)}`)];
}

/** Both unit prices and the reason, for a line with a price change. */
function buildPriceChangeRows({ unitPrice, details }: Line, locale: Locale): ReceiptRow[] {
  if (!details?.priceChange) {
    return [];
  }
  const { listPrice, reason } = details.priceChange;
  return [
    buildDetailRow(
      `Was ${formatMoney(listPrice, locale)}, now ${formatMoney(unitPrice, locale)} (${reason})`,
    ),
  ];
}

function buildLineRows(line: Line, locale: Locale): ReceiptRow[] {
  const name = isDepositLine(line) ? `+ ${line.nameSnapshot}` : getLineTitle(line);
  return [
    buildAmountRow(name, getLineTotal(line), locale),
    ...buildQuantityRows(line, locale),
    ...buildPriceChangeRows(line, locale),
  ];
}

/** The lines and the note of a sale or a held order, between dividers. */
export function buildOrderRows(
  { lines, note }: Pick<Sale, 'lines' | 'note'>,
  locale: Locale,
): ReceiptRow[] {
  return [
    DIVIDER_ROW,
    ...lines.flatMap(line => buildLineRows(line, locale)),
    ...(note ? [SPACER_ROW, ...buildParagraphRows(`Note: ${note}`)] : []),
    DIVIDER_ROW,
  ];
}

function buildCashRoundingRows({ total, cashRounding }: Sale, locale: Locale): ReceiptRow[] {
  return cashRounding
    ? [
        buildAmountRow('Cash rounding', cashRounding, locale),
        buildAmountRow('Rounded total', total + cashRounding, locale, 'bold'),
      ]
    : [];
}

function buildTotalRows(sale: Sale, locale: Locale): ReceiptRow[] {
  const itemCountText = formatCount(countItems(sale.lines), 'item', locale);
  return [
    buildAmountRow(`Subtotal (${itemCountText})`, sale.subtotal, locale),
    ...sale.adjustments.map(adjustment =>
      buildAmountRow(
        adjustment.kind === 'reward' ? `Reward: ${adjustment.name}` : adjustment.name,
        getSignedAmount(adjustment),
        locale,
      ),
    ),
    ...(isTaxIncluded(sale) ? [] : buildTaxRows(sale.taxes, locale)),
    buildAmountRow('TOTAL', sale.total, locale, 'large'),
    ...buildCashRoundingRows(sale, locale),
  ];
}

function buildTenderRows(tender: RecordedTender, locale: Locale): ReceiptRow[] {
  const row = buildAmountRow(TENDER_LABELS[tender.method], getReceivedAmount(tender), locale);
  return tender.reference ? [row, buildDetailRow(`Ref ${tender.reference}`)] : [row];
}

function buildPaymentRows(sale: Sale, locale: Locale): ReceiptRow[] {
  const rows = sale.tenders.flatMap(tender => buildTenderRows(tender, locale));
  if (sale.tenders.some(tender => tender.method === 'cash')) {
    rows.push(buildAmountRow('Change', sale.changeDue, locale, 'bold'));
  }
  return rows;
}

/** Discounts, rewards and price changes. A raised price counts against them. */
function calculateSavings({ discountTotal, lines }: Sale): Cents {
  const priceReductions = lines.map(line => (getListPrice(line) - line.unitPrice) * line.qty);
  return discountTotal + sumAmounts(priceReductions);
}

function buildLoyaltyRows(sale: Sale, locale: Locale): ReceiptRow[] {
  const rows: ReceiptRow[] = [];
  const savings = calculateSavings(sale);
  if (savings > 0) {
    rows.push(buildTextRow(`You saved ${formatMoney(savings, locale)}`, 'bold'));
  }
  if (sale.pointsSpent) {
    rows.push(buildTextRow(`Points spent: ${formatInteger(sale.pointsSpent, locale)}`));
  }
  if (sale.pointsEarned > 0) {
    rows.push(buildTextRow(`Points earned: ${formatInteger(sale.pointsEarned, locale)}`));
  }
  if (typeof sale.pointsBalance === 'number') {
    rows.push(buildTextRow(`Points balance: ${formatInteger(sale.pointsBalance, locale)}`));
  }
  return rows;
}

function buildBarcodeRows(sale: Sale, storeProfile: StoreProfile): ReceiptRow[] {
  return hasFeature(storeProfile, 'recent_sales') && BARCODE_VALUE_PATTERN.test(sale.number)
    ? [{ kind: 'barcode', value: sale.number }]
    : [];
}

export function buildReceipt({ sale, storeProfile, isCopy }: ReceiptInput): Receipt {
  const locale = getLocale(storeProfile);
  const closingSections = [
    buildPaymentRows(sale, locale),
    isTaxIncluded(sale) ? buildIncludedTaxRows(sale, locale) : [],
    buildLoyaltyRows(sale, locale),
    buildRefundHistoryRows(sale.refunds ?? [], locale),
    buildParagraphRows(storeProfile.receiptFooter),
    buildBarcodeRows(sale, storeProfile),
  ];
  return {
    rows: [
      ...buildStoreHeaderRows(storeProfile),
      ...(isCopy ? [buildTextRow('*** COPY ***', 'bold'), SPACER_ROW] : []),
      ...buildSaleDetailRows(sale, locale),
      ...buildOrderRows(sale, locale),
      ...buildTotalRows(sale, locale),
      ...closingSections.flatMap(rows => (rows.length > 0 ? [SPACER_ROW, ...rows] : [])),
    ],
  };
}
