import type { WireHeldCart } from '../../../src/api/schemas/heldCarts';
import { ApiError, requireRow } from '../errors';
import type { HeldCartRecord } from '../state/records';
import type { ServerState } from '../state/serverState';

function saveRecord(state: ServerState, record: HeldCartRecord): void {
  state.heldCarts.set(record.cart.id, record);
  state.events.publish({ event: 'held-carts', data: {} });
}

export function removeHeldCart(state: ServerState, cartId: string): void {
  if (state.heldCarts.get(cartId)) {
    state.heldCarts.delete(cartId);
    state.events.publish({ event: 'held-carts', data: {} });
  }
}

export function isAvailableTo(record: HeldCartRecord, deviceId: string): boolean {
  return record.claimedBy === null || record.claimedBy === deviceId;
}

export function requireUnsoldCart(state: ServerState, cartId: string): void {
  const saleNumber = state.saleNumbersByCart.get(cartId);
  if (saleNumber) {
    const message = `This order was already paid as sale ${saleNumber}.`;
    throw new ApiError('cart_already_sold', { message, saleNumber });
  }
}

export function holdCart(state: ServerState, deviceId: string, cart: WireHeldCart): void {
  if (state.saleNumbersByCart.get(cart.id) || state.deletedCartIds.get(cart.id)) {
    return;
  }
  const record = state.heldCarts.get(cart.id);
  if (!record || (isAvailableTo(record, deviceId) && cart.revision > record.cart.revision)) {
    saveRecord(state, { cart, claimedBy: null });
  }
}

function requireRevision(record: HeldCartRecord, deviceId: string, revision: number): void {
  if (!isAvailableTo(record, deviceId) || record.cart.revision !== revision) {
    throw new ApiError('revision_conflict');
  }
}

export function claimCart(
  state: ServerState,
  deviceId: string,
  cartId: string,
  revision: number,
): WireHeldCart {
  requireUnsoldCart(state, cartId);
  const record = requireRow(state.heldCarts.get(cartId), 'revision_conflict');
  const isRepeatedClaim = record.claimedBy === deviceId && record.cart.revision === revision + 1;
  if (isRepeatedClaim) {
    return record.cart;
  }
  requireRevision(record, deviceId, revision);
  const cart = { ...record.cart, revision: revision + 1 };
  saveRecord(state, { cart, claimedBy: deviceId });
  return cart;
}

export function deleteCart(
  state: ServerState,
  deviceId: string,
  cartId: string,
  revision: number,
): void {
  requireUnsoldCart(state, cartId);
  const record = state.heldCarts.get(cartId);
  if (record) {
    requireRevision(record, deviceId, revision);
  }
  // An unknown id gets a tombstone too, because its upload may still be in transit.
  state.deletedCartIds.set(cartId, true);
  removeHeldCart(state, cartId);
}

export function releaseClaims(state: ServerState, deviceId: string): void {
  for (const { cart, claimedBy } of state.heldCarts.list()) {
    if (claimedBy === deviceId) {
      saveRecord(state, { cart, claimedBy: null });
    }
  }
}
