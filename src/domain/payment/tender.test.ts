import { createCardTender, createCashTender, settleTenders } from './tender';

test('turns cash beyond the remaining amount into change', () => {
  const settlement = settleTenders(1980, [createCardTender(1000), createCashTender(2000)]);

  expect(settlement).toMatchObject({ remaining: 0, changeDue: 1020 });
});

test('records what cash pays apart from what was handed over', () => {
  const settlement = settleTenders(1980, [createCashTender(5000)]);

  expect(settlement.tenders).toEqual([{ method: 'cash', amount: 1980, tendered: 5000 }]);
});

test('reports the amount that remains after partial tenders', () => {
  const settlement = settleTenders(1980, [createCashTender(500), createCardTender(1000)]);

  expect(settlement.remaining).toBe(480);
});

test('gives change from earlier cash when the total drops', () => {
  const settlement = settleTenders(1200, [createCashTender(500), createCardTender(1000)]);

  expect(settlement).toMatchObject({ changeDue: 300, cardExcess: 0 });
});

test('reports card tenders beyond the total as an excess, never as change', () => {
  const settlement = settleTenders(800, [createCardTender(1000)]);

  expect(settlement).toMatchObject({ changeDue: 0, cardExcess: 200 });
});
