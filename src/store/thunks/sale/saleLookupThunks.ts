import { getResult } from '../../../api/apiError';
import { UNCACHED } from '../../../api/baseApi';
import { salesApi } from '../../../api/salesApi';
import { MAX_SALE_QUERY_LENGTH } from '../../../api/schemas/sales';
import type { SaleSummary } from '../../../domain/sale/sale';
import { normalizeSaleNumber } from '../../../domain/sale/saleList';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { selectIsOffline } from '../../slices/connectionSlice';
import type { AppThunk } from '../../types';
import { OFFLINE } from '../failures';

const NOT_A_RECEIPT = createFailure('invalid_sale_number', 'That is not a receipt number.');

/** Finds the sale whose whole number is `text`, as typed or scanned. */
export function findSaleByNumber(text: string): AppThunk<Promise<Result<SaleSummary>>> {
  return async (dispatch, getState) => {
    const saleNumber = normalizeSaleNumber(text);
    if (saleNumber === '' || saleNumber.length > MAX_SALE_QUERY_LENGTH) {
      return NOT_A_RECEIPT;
    }
    if (selectIsOffline(getState())) {
      return OFFLINE;
    }
    const result = await getResult(
      dispatch(salesApi.endpoints.searchSales.initiate(saleNumber, UNCACHED)),
    );
    if (!result.ok) {
      return result;
    }
    const { sales } = result.value;
    const sale = sales.find(({ number }) => normalizeSaleNumber(number) === saleNumber);

    return sale
      ? createSuccess(sale)
      : createFailure('unknown_sale_number', `No sale #${saleNumber}`);
  };
}
