import type { Locale } from '../../utils/locale';
import { formatRate, sumAmounts, type Cents } from '../money/money';
import type { TaxByRate } from '../pricing/totals';
import type { Sale } from '../sale/sale';
import type { ReceiptRow } from './receipt';
import { buildAmountRow, buildTextRow } from './receiptRows';

type TaxedDocument = Pick<Sale, 'taxes' | 'total'>;

/** Adds what was sold at 0%, which `taxes` leaves out, if the server stated every other net. */
function addUntaxedNet({ taxes, total }: TaxedDocument): TaxByRate[] {
  const untaxedNet = total - sumAmounts(taxes.map(({ net, amount }) => (net ?? 0) + amount));
  const hasEveryNet = taxes.every(({ net }) => typeof net === 'number');
  return hasEveryNet && untaxedNet > 0
    ? [{ rate: 0, amount: 0, net: untaxedNet }, ...taxes]
    : taxes;
}

/** The net and the tax at each rate, of a sale or a refund whose prices include tax. */
export function buildIncludedTaxRows(document: TaxedDocument, locale: Locale): ReceiptRow[] {
  const rows = addUntaxedNet(document).flatMap(({ rate, net, amount }) => {
    const buildRow = (label: string, value: Cents): ReceiptRow =>
      buildAmountRow(`${label} ${formatRate(rate, locale)}`, value, locale);
    return [
      ...(typeof net === 'number' ? [buildRow('Net', net)] : []),
      ...(rate > 0 ? [buildRow('Tax', amount)] : []),
    ];
  });
  return [buildTextRow('Prices include tax'), ...rows];
}
