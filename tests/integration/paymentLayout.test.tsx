import { screen } from '@testing-library/react-native';
import { createCardTender } from '../../src/domain/payment/tender';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { renderPayment } from '../support/checkoutSteps';
import { pressControl } from '../support/userActions';

function renderSplitOfThree() {
  return renderPayment({
    async arrange(register) {
      for (const amount of [100, 200, 400]) {
        await register.dispatch(addTender(createCardTender(amount, '')));
      }
    },
  });
}

describe('more tenders than fit above the keypad', () => {
  test('shows the newest, and the sum of the others', async () => {
    await renderSplitOfThree();

    expect(screen.getByLabelText('Show 2 earlier payments, $3.00')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Remove /)).toEqual([
      screen.getByLabelText('Remove $4.00 card payment'),
    ]);
  });

  test('lists each one in a dialog on request', async () => {
    await renderSplitOfThree();

    await pressControl('Show 2 earlier payments, $3.00');

    expect(screen.getAllByLabelText(/^Remove /)).toHaveLength(3);
  });

  test('removes an earlier one from the dialog', async () => {
    await renderSplitOfThree();
    await pressControl('Show 2 earlier payments, $3.00');

    await pressControl('Remove $1.00 card payment');
    await pressControl('Remove payment');

    expect(screen.getAllByLabelText(/^Remove /)).toEqual([
      screen.getByLabelText('Remove $2.00 card payment'),
      screen.getByLabelText('Remove $4.00 card payment'),
    ]);
  });
});
