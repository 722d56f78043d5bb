import type { Line } from '../../../src/domain/cart/cart';
import { needsPriceApproval } from '../../../src/domain/cart/priceChange';
import type { ServerState } from '../state/serverState';
import { requireApproval } from './approvals';

/** Throws approval_required unless each reduction beyond the store's limit has an approval that covers it. */
export function requirePriceApprovals(
  state: ServerState,
  cartId: string,
  lines: readonly Line[],
): void {
  const storeProfile = state.getStoreProfile();
  const usedApprovalIds = new Set<string | null | undefined>();
  for (const { id, productId, nameSnapshot, unitPrice, qty, details } of lines) {
    const change = details?.priceChange;
    if (!change || !needsPriceApproval(change.listPrice, unitPrice, storeProfile)) {
      continue;
    }
    // A lowered quantity keeps its approval. A raised one matches none.
    const approvedQty = Math.max(qty, change.approvedQty ?? qty);
    const subject = { cartId, lineId: id ?? '', productId, unitPrice, qty: approvedQty };
    requireApproval(
      state,
      usedApprovalIds.has(change.approvalId) ? null : change.approvalId,
      { approvalType: 'price_change', ...subject },
      `The price of ${nameSnapshot}`,
    );
    usedApprovalIds.add(change.approvalId);
  }
}
