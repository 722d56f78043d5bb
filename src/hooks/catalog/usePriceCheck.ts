import { useState } from 'react';
import { Keyboard } from 'react-native';
import { findPriceMatches, type PriceMatch } from '../../store/thunks/catalog/priceCheckThunks';
import { signalScan } from '../../store/thunks/scanning/scanThunks';
import type { Result } from '../../utils/result';
import { useAppDispatch } from '../app/reduxHooks';
import { useCodeScan } from '../scanning/useCodeScan';

export type PriceCheckView =
  | { type: 'prompt' }
  | { type: 'search'; query: string }
  | { type: 'product'; match: PriceMatch }
  | { type: 'choice'; productIds: string[] }
  | { type: 'failure'; message: string };

interface PriceCheck {
  query: string;
  view: PriceCheckView;
  setQuery(query: string): void;
  selectProduct(productId: string): void;
  isProductCode(text: string): boolean;
}

function toView(result: Result<PriceMatch[]>): PriceCheckView {
  if (!result.ok) {
    return { type: 'failure', message: result.error.message };
  }
  const [match, ...otherMatches] = result.value;
  return match && otherMatches.length === 0
    ? { type: 'product', match }
    : { type: 'choice', productIds: result.value.map(({ productId }) => productId) };
}

/** Shows the product of each scan or chosen search result. Neither reaches the cart. */
export function usePriceCheck(): PriceCheck {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const [resultView, setResultView] = useState<PriceCheckView>({ type: 'prompt' });

  function showResult(view: PriceCheckView): void {
    setQuery('');
    setResultView(view);
    Keyboard.dismiss();
  }

  useCodeScan(scan => {
    const result = dispatch(findPriceMatches(scan));
    dispatch(signalScan(result.ok));
    showResult(toView(result));
  });

  return {
    query,
    view: query.trim() === '' ? resultView : { type: 'search', query },
    setQuery,
    selectProduct: productId => showResult({ type: 'product', match: { productId } }),
    isProductCode: text => dispatch(findPriceMatches(text)).ok,
  };
}
