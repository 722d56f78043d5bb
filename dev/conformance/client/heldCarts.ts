import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import {
  heldCartAcknowledgementSchema,
  heldCartListSchema,
  type WireHeldCart,
} from '../../../src/api/schemas/heldCarts';
import type { ApiResponse } from './httpClient';
import type { Register } from './register';
import { readBody } from './responses';
import { buildLine } from './sales';

/** Uploads a cart with `fields`, by default a new one at revision 1, with the device token alone. */
export async function holdCart(
  register: Register,
  fields: Partial<WireHeldCart> = {},
): Promise<WireHeldCart> {
  const now = new Date().toISOString();
  const cart: WireHeldCart = {
    id: randomUUID(),
    status: 'held',
    revision: 1,
    label: 'Conformance test',
    lines: [buildLine(register)],
    appliedRuleIds: [],
    approvals: [],
    cashierName: register.cashier.name,
    total: 2200,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
  const response = await register.device.sendRequest('PUT', `/held-carts/${cart.id}`, cart);
  expect(readBody(response, heldCartAcknowledgementSchema)).toEqual({ id: cart.id });
  return cart;
}

export function sendClaim(register: Register, id: string, revision: number): Promise<ApiResponse> {
  return register.sendRequest('POST', `/held-carts/${id}/claim`, { revision });
}

export function sendDelete(register: Register, id: string, revision: number): Promise<ApiResponse> {
  return register.sendRequest('DELETE', `/held-carts/${id}?revision=${revision}`);
}

/** Returns the cart `id` as the list of `register` has it. */
export async function findHeldCart(
  register: Register,
  id: string,
): Promise<WireHeldCart | undefined> {
  const { carts } = readBody(await register.sendRequest('GET', '/held-carts'), heldCartListSchema);
  return carts.find(cart => cart.id === id);
}
