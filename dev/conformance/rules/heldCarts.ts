import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import {
  heldCartAcknowledgementSchema,
  heldCartSchema,
  type WireHeldCart,
} from '../../../src/api/schemas/heldCarts';
import { findHeldCart, holdCart, sendClaim, sendDelete } from '../client/heldCarts';
import { closeSession, type Register } from '../client/register';
import { expectError, expectOneSuccess, readBody } from '../client/responses';
import { recordSale } from '../client/sales';
import type { RuleGroup } from '../rule';

const PUT_QUOTE = 'The id is unknown, or the revision is higher and no other device has a claim.';
const REVISION_QUOTE = 'The revision is the stored one and no other device has a claim.';
const TOMBSTONE_QUOTE =
  'A sold or deleted cart leaves a tombstone, so that a late upload cannot restore it.';

/** Holds a cart and claims it, which leaves it at revision 2. */
async function holdAndClaimCart(register: Register): Promise<WireHeldCart> {
  const { id } = await holdCart(register);
  return readBody(await sendClaim(register, id, 1), heldCartSchema);
}

export const heldCartRules: RuleGroup = {
  name: 'Held carts',
  rules: [
    {
      name: 'another device claims a cart whole, at the next revision',
      quote: 'It returns the cart at `revision + 1`',
      async check({ register, otherRegister }) {
        const { id, label, total, lines } = await holdCart(register);
        const cart = readBody(await sendClaim(otherRegister, id, 1), heldCartSchema);
        const expectedLines = lines.map(({ id: _id, ...line }) => line);
        expect(cart).toMatchObject({ id, label, total, lines: expectedLines, revision: 2 });
      },
    },
    {
      name: 'grants one of two concurrent claims',
      quote: REVISION_QUOTE,
      async check({ register, otherRegister }) {
        const { id } = await holdCart(register);
        const claims = [sendClaim(register, id, 1), sendClaim(otherRegister, id, 1)];
        expectOneSuccess(await Promise.all(claims), 'revision_conflict');
      },
    },
    {
      name: "refuses a claim of another device's claim at its current revision",
      quote: REVISION_QUOTE,
      async check({ register, otherRegister }) {
        const { id } = await holdAndClaimCart(register);
        expectError(await sendClaim(otherRegister, id, 2), 409, 'revision_conflict');
      },
    },
    {
      name: 'returns the same cart for a repeated claim',
      quote: 'The device that still holds that claim gets the same cart again.',
      async check({ register }) {
        const cart = await holdAndClaimCart(register);
        expect(readBody(await sendClaim(register, cart.id, 1), heldCartSchema)).toEqual(cart);
      },
    },
    {
      name: 'refuses a late claim after the cart was held again',
      quote: REVISION_QUOTE,
      async check({ register }) {
        const { id } = await holdAndClaimCart(register);
        await holdCart(register, { id, revision: 3 });
        expectError(await sendClaim(register, id, 1), 409, 'revision_conflict');
      },
    },
    {
      name: 'lists a claimed cart for the claiming device alone',
      quote: "The list includes the asking device's own claims, at their current revision",
      async check({ register, otherRegister }) {
        const { id } = await holdAndClaimCart(register);
        expect(await findHeldCart(register, id)).toMatchObject({ revision: 2 });
        expect(await findHeldCart(otherRegister, id)).toBeUndefined();
      },
    },
    {
      name: "an upload does not override another device's claim",
      quote: PUT_QUOTE,
      async check({ register, otherRegister }) {
        const { id } = await holdAndClaimCart(register);
        await holdCart(otherRegister, { id, revision: 3 });
        expect(await findHeldCart(register, id)).toMatchObject({ revision: 2 });
      },
    },
    {
      name: 'a late upload does not release a claim',
      quote: PUT_QUOTE,
      async check({ register, otherRegister }) {
        const { id } = await holdAndClaimCart(register);
        await holdCart(register, { id, revision: 1 });
        expect(await findHeldCart(otherRegister, id)).toBeUndefined();
      },
    },
    {
      name: 'holding a claimed cart again releases it',
      quote: "It releases this device's claim",
      async check({ register, otherRegister }) {
        const { id } = await holdAndClaimCart(register);
        await holdCart(register, { id, revision: 3 });
        expect(await findHeldCart(otherRegister, id)).toMatchObject({ revision: 3 });
      },
    },
    {
      name: 'closing the register releases its claims',
      quote: "Closing the register or revoking the device releases the device's claims.",
      async check({ register, otherRegister }) {
        const { id } = await holdAndClaimCart(register);
        await closeSession(register);
        expect(await findHeldCart(otherRegister, id)).toMatchObject({ revision: 2 });
      },
    },
    {
      name: 'a late upload does not restore a sold cart',
      quote: TOMBSTONE_QUOTE,
      async check({ register }) {
        const { id } = await holdCart(register);
        await recordSale(register, { cartId: id });
        await holdCart(register, { id, revision: 5 });
        expect(await findHeldCart(register, id)).toBeUndefined();
      },
    },
    {
      name: 'a late upload does not restore a deleted cart',
      quote: TOMBSTONE_QUOTE,
      async check({ register }) {
        const { id } = await holdCart(register);
        await sendDelete(register, id, 1);
        await holdCart(register, { id, revision: 5 });
        expect(await findHeldCart(register, id)).toBeUndefined();
      },
    },
    {
      name: 'a deletion that overtakes the first upload wins',
      quote: 'An unknown id gets a tombstone too',
      async check({ register }) {
        const id = randomUUID();
        await sendDelete(register, id, 1);
        await holdCart(register, { id });
        expect(await findHeldCart(register, id)).toBeUndefined();
      },
    },
    {
      name: 'acknowledges a repeated deletion',
      quote: '`{id}` if already deleted.',
      async check({ register }) {
        const { id } = await holdCart(register);
        await sendDelete(register, id, 1);
        const response = await sendDelete(register, id, 1);
        expect(readBody(response, heldCartAcknowledgementSchema)).toEqual({ id });
      },
    },
    {
      name: "refuses to delete another device's claim",
      quote: REVISION_QUOTE,
      async check({ register, otherRegister }) {
        const { id } = await holdAndClaimCart(register);
        expectError(await sendDelete(otherRegister, id, 2), 409, 'revision_conflict');
      },
    },
    {
      name: 'refuses a claim of a sold cart as sold',
      quote:
        'The 409 is `cart_already_sold` for a sold cart, and `revision_conflict` for the rest.',
      async check({ register, otherRegister }) {
        const { id } = await holdCart(register);
        await recordSale(register, { cartId: id });
        expectError(await sendClaim(otherRegister, id, 1), 409, 'cart_already_sold');
      },
    },
  ],
};
