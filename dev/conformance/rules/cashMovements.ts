import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { cashMovementListSchema, cashMovementSchema } from '../../../src/api/schemas/cashMovements';
import { sendMovement } from '../client/cashMovements';
import { closeSession, grantApproval, readSession } from '../client/register';
import { expectError, readBody, sendConcurrently } from '../client/responses';
import { requirePrecondition, type ConformanceRule, type RuleGroup } from '../rule';

const KNOWN_ID_QUOTE = 'A known id returns the record unchanged, even after the close.';
const APPROVAL_QUOTE = '`cash_out` and `drawer_open` need an approval for that id.';

export const cashMovementRules: RuleGroup = {
  name: 'cash_movements',
  feature: 'cash_movements',
  rules: [
    {
      name: 'concurrent copies of a movement count once',
      quote: KNOWN_ID_QUOTE,
      async check({ register }) {
        const id = randomUUID();
        await sendConcurrently(() => sendMovement(register, id));
        const session = await readSession(register);
        expect(session).toMatchObject({ cashInTotal: 2000, expectedCash: 12_000 });
      },
    },
    {
      name: 'a repeat that arrives after the close returns the first record',
      quote: KNOWN_ID_QUOTE,
      async check({ register }) {
        const id = randomUUID();
        const movement = readBody(await sendMovement(register, id), cashMovementSchema);
        await closeSession(register, 12_000);
        const response = await sendMovement(register, id, { amount: 1 });
        expect(readBody(response, cashMovementSchema)).toEqual(movement);
      },
    },
    ...([{ type: 'cash_out' }, { type: 'drawer_open', amount: 0 }] as const).map<ConformanceRule>(
      fields => ({
        name: `refuses ${fields.type} without an approval`,
        quote: APPROVAL_QUOTE,
        async check({ register }) {
          expectError(await sendMovement(register, randomUUID(), fields), 403, 'approval_required');
        },
      }),
    ),
    {
      name: "refuses another movement's approval",
      quote: APPROVAL_QUOTE,
      async check({ register }) {
        const subject = { approvalType: 'cash_movement', movementId: randomUUID() } as const;
        const approvalId = await grantApproval(register, subject);
        const response = await sendMovement(register, randomUUID(), {
          type: 'cash_out',
          approvalId,
        });
        expectError(response, 403, 'approval_required');
      },
    },
    {
      name: 'records a cash out that exceeds the drawer',
      quote: 'Never rejected for exceeding the drawer',
      async check({ register }) {
        const subject = { approvalType: 'cash_movement', movementId: randomUUID() } as const;
        const approvalId = await grantApproval(register, subject);
        const fields = { type: 'cash_out', amount: 10_500, approvalId } as const;
        await sendMovement(register, subject.movementId, fields);
        const session = await readSession(register);
        expect(session).toMatchObject({ cashOutTotal: 10_500, expectedCash: -500 });
      },
    },
    {
      name: 'lists movements newest first',
      quote: 'Newest first',
      async check({ register }) {
        await sendMovement(register, randomUUID(), { amount: 100 });
        await sendMovement(register, randomUUID(), { amount: 200 });
        const response = await register.sendRequest(
          'GET',
          `${register.sessionPath}/cash-movements`,
        );
        const { movements } = readBody(response, cashMovementListSchema);
        expect(movements).toMatchObject([{ amount: 200 }, { amount: 100 }]);
      },
    },
  ],
};

export const cashCountRules: RuleGroup = {
  name: 'cash_count',
  feature: 'cash_count',
  rules: [
    {
      name: 'lists each denomination once',
      quote: 'The app counts by `storeProfile.denominations`',
      async check({ register: { catalog } }) {
        const denominations = requirePrecondition(
          catalog.storeProfile.denominations,
          'storeProfile.denominations',
        );
        expect(denominations).toEqual([...new Set(denominations)]);
      },
    },
  ],
};
