import vectors from '../../../docs/vectors/cashRounding.json';
import { createCardTender, createCashTender, settleTenders } from './tender';

test.each(vectors)('$name', ({ input, expected }) => {
  const { total, cardTotal, cashRoundingIncrement } = input;

  const settlement = settleTenders(total, [createCardTender(cardTotal)], cashRoundingIncrement);

  expect(settlement).toMatchObject({
    cashRemaining: expected.cashDue,
    cashRounding: expected.cashRounding,
  });
});

test('gives change from the rounded amount', () => {
  expect(settleTenders(1_982, [createCashTender(2_000)], 5).changeDue).toBe(20);
});

test('leaves a card the unrounded rest after part was paid in cash', () => {
  expect(settleTenders(1_982, [createCashTender(1_000)], 5).remaining).toBe(982);
});

test('is settled by the card amount that it asks for after cash that is no multiple of 5', () => {
  const cash = createCashTender(1_003);
  const card = createCardTender(settleTenders(1_982, [cash], 5).remaining);

  const settlement = settleTenders(1_982, [cash, card], 5);

  expect(settlement).toMatchObject({ remaining: 0, cashRounding: 0, changeDue: 3 });
});
