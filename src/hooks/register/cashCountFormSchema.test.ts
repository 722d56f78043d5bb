import { DEFAULT_LOCALE } from '../../utils/locale';
import { createCashCountFormSchema } from './cashCountFormSchema';

test('rejects a count above the largest amount', () => {
  const count = { selectedDenomination: 25, quantities: { 10000: 9_999, 5000: 2 } };

  const { error } = createCashCountFormSchema(DEFAULT_LOCALE).safeParse({ count });

  expect(error?.issues).toMatchObject([{ message: 'A count can total at most 999,999.99.' }]);
});
