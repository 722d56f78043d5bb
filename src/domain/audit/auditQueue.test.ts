import { enqueueEvent, type QueuedEvent } from './auditQueue';

function buildEvent(id: string, amount: number): QueuedEvent {
  return {
    id,
    amount,
    type: 'cart_cleared',
    registerSessionId: 'session',
    cashierId: 'cashier',
    cashierName: 'Sam Rivera',
    wasLocked: false,
    description: '',
    createdAt: '2027-01-04T09:00:00.000Z',
  };
}

test('a full queue drops its oldest smallest event, not a larger and older one', () => {
  const smallEvents = Array.from({ length: 999 }, (_, index) => buildEvent(`small-${index}`, 1));

  const queue = enqueueEvent([buildEvent('large', 2500), ...smallEvents], buildEvent('new', 1));

  expect(queue).toHaveLength(1000);
  expect(queue.slice(0, 2).map(({ id }) => id)).toEqual(['large', 'small-1']);
});
