import type { FakeServer } from '../../dev/server/fakeServer';
import { getResult } from '../../src/api/apiError';
import { UNCACHED } from '../../src/api/baseApi';
import { salesApi } from '../../src/api/salesApi';
import { getRefundBasis, getUnrefunded } from '../../src/domain/refund/refundBasis';
import { createSaleDraft, type RefundDraft } from '../../src/domain/refund/refundDraft';
import { EMPTY_SELECTION, setSelectedQty } from '../../src/domain/refund/refundSelection';
import type { Sale } from '../../src/domain/sale/sale';
import { submitRefund, type RefundInput } from '../../src/store/thunks/refund/refundThunks';
import { findSaleByNumber } from '../../src/store/thunks/sale/saleLookupThunks';
import { unwrapResult, type HeadlessRegister } from './headlessRegister';
import { approveAsManager } from './registerActions';

/** Reads the sale `saleNumber` from the server, as the Refund screen does. */
export async function fetchSale(
  { dispatch }: HeadlessRegister,
  saleNumber = '1001',
): Promise<Sale> {
  const { id } = unwrapResult(await dispatch(findSaleByNumber(saleNumber)));
  return unwrapResult(await getResult(dispatch(salesApi.endpoints.getSale.initiate(id, UNCACHED))));
}

/** Chooses `qty` units of the first line of `sale`, or everything that is left. */
export function draftRefund(sale: Sale, qty?: number): RefundDraft {
  const basis = getRefundBasis(sale);
  if (basis === null) {
    throw new Error(`sale ${sale.number} has no refund basis`);
  }
  const selection = qty
    ? setSelectedQty(EMPTY_SELECTION, basis.lines, basis.lines[0].id, qty)
    : getUnrefunded(basis);
  return createSaleDraft(sale, basis, selection);
}

/** Submits `draft` with the manager's PIN, and without the check of the expected cash. */
export function submitDraft(
  { dispatch }: HeadlessRegister,
  draft: RefundDraft,
  overrides: Partial<RefundInput> = {},
): ReturnType<ReturnType<typeof submitRefund>> {
  const input = { draft, reason: 'Changed mind', isRestocked: true };
  return dispatch(approveAsManager(submitRefund({ ...input, ...overrides })));
}

/** Refunds `qty` units of the first line of sale 1001, or everything that is left. */
export async function refundFirstSale(
  register: HeadlessRegister,
  qty?: number,
): ReturnType<typeof submitDraft> {
  return submitDraft(register, draftRefund(await fetchSale(register), qty));
}

/** Makes every refund request end without a response, until `server.clearFaults()`. */
export function dropRefunds(server: FakeServer, type: 'drop_request' | 'drop_response'): void {
  server.addFault({ method: 'POST', path: '/refunds', fault: { type }, count: Infinity });
}
