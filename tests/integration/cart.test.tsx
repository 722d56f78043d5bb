import { fireEvent, screen } from '@testing-library/react-native';
import { TEN_DOLLAR_PRODUCT, TEN_PERCENT_RULE } from '../../dev/fixtures';
import { createCardTender } from '../../src/domain/payment/tender';
import { changeCartLineQty, removeCartLine } from '../../src/store/thunks/cart/cartThunks';
import { editCart } from '../../src/store/thunks/cart/editCart';
import { applyRule } from '../../src/store/thunks/cart/ruleThunks';
import { addTender } from '../../src/store/thunks/sale/tenderThunks';
import { buildCartLine, buildProduct } from '../support/builders';
import { getFirstLineId } from '../support/registerActions';
import { renderSell } from '../support/sellSteps';
import { pressControl, pressDigits, typeText } from '../support/userActions';

const TOTE = 'Canvas Tote Bag';

function renderTwoPanes(options = {}) {
  return renderSell({ device: 'tablet', cart: [TOTE], ...options });
}

function addCardTender(register) {
  register.dispatch(addTender(createCardTender(500)));
}

function fillCart(register) {
  const lines = Array.from({ length: 2_000 }, (_, index) =>
    buildCartLine({ productId: `line-${index}`, nameSnapshot: `Item ${index}`, unitPrice: 100 }),
  );
  register.dispatch(editCart({ lines }));
}

describe('a line', () => {
  test('gains a unit from its stepper', async () => {
    await renderTwoPanes();

    await pressControl(`Increase ${TOTE}`);

    expect(await screen.findByLabelText('Total $22.00')).toBeOnTheScreen();
  });

  test('takes a typed quantity, whose first digit replaces the old one', async () => {
    await renderTwoPanes();
    await pressControl(`Quantity of ${TOTE}, 1`);

    await pressDigits('24');
    await pressControl('Done');

    expect(await screen.findByLabelText(`Quantity of ${TOTE}, 24`)).toBeOnTheScreen();
  });

  test('is removed by minus at 1, and restored by Undo', async () => {
    await renderTwoPanes();
    await pressControl(`Decrease ${TOTE}`);
    await screen.findByText('Ready to sell');

    await pressControl('Undo');

    expect(await screen.findByLabelText(`Quantity of ${TOTE}, 1`)).toBeOnTheScreen();
  });

  test('is removed by its accessibility action', async () => {
    await renderTwoPanes();

    fireEvent(screen.getByText('$10.00 each'), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });

    expect(await screen.findByText('Ready to sell')).toBeOnTheScreen();
  });

  test('beyond the stock shows a warning above the footer, and can be paid', async () => {
    await renderSell({ cart: Array(3).fill('Free-Range Eggs, Dozen') });

    await pressControl(/^Free-Range Eggs/);

    expect(await screen.findByText('Only 3 in stock')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pay $23.16')).toBeEnabled();
  });

  test('is marked when its product turns inactive', async () => {
    const { server } = await renderTwoPanes();

    server.updateProduct(TEN_DOLLAR_PRODUCT.id, { active: false });

    expect(await screen.findByText('No longer for sale')).toBeOnTheScreen();
  });
});

describe('limits', () => {
  test('the stepper stops at 999', async () => {
    await renderTwoPanes({
      arrange: register => register.dispatch(changeCartLineQty(getFirstLineId(register), 999)),
    });

    await pressControl(`Increase ${TOTE}`);

    expect(await screen.findByText('A line can have 1 to 999 units.')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Quantity of ${TOTE}, 999`)).toBeOnTheScreen();
  });

  test('the keypad rejects a fourth digit', async () => {
    await renderTwoPanes();
    await pressControl(`Quantity of ${TOTE}, 1`);

    await pressDigits('1234');

    expect(await screen.findByText('A line can have at most 999 units.')).toBeOnTheScreen();
    expect(screen.getByText('123')).toBeOnTheScreen();
  });

  test('a total above 999,999.99 is rejected', async () => {
    const extraProducts = [buildProduct({ name: 'Boat', price: 99_999_999 })];
    await renderSell({ cart: [TOTE], serverOptions: { extraProducts } });

    await pressControl(/^Boat/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/999,999\.99/);
    expect(screen.getByLabelText('Pay $11.00')).toBeOnTheScreen();
  });

  test('a cart of 2,000 lines takes no other', async () => {
    await renderSell({ arrange: fillCart });

    await pressControl(/^Canvas Tote Bag/);

    expect(await screen.findByText('A cart can have at most 2,000 lines.')).toBeOnTheScreen();
  });

  test('a cart of 2,000 lines renders only those near the viewport', async () => {
    await renderTwoPanes({ arrange: fillCart });

    expect((await screen.findAllByLabelText(/^Quantity of/)).length).toBeLessThan(30);
  });
});

test('a withdrawn rule is reported on Sell', async () => {
  const { server } = await renderSell({
    cart: [TOTE],
    arrange: register => register.dispatch(applyRule(TEN_PERCENT_RULE)),
  });

  server.updateRule(TEN_PERCENT_RULE.id, { active: false });
  await pressControl(/was removed/);

  expect(await screen.findByText(/Member 10%/)).toBeOnTheScreen();
});

test('Clear empties the cart once confirmed', async () => {
  await renderTwoPanes();

  await pressControl('Clear');
  await pressControl('Clear cart');

  expect(await screen.findByText('Ready to sell')).toBeOnTheScreen();
});

test('Hold confirms the label and counts the order', async () => {
  await renderSell({ cart: [TOTE] });
  await pressControl('Hold');

  await typeText('Label (optional)', 'Table 4');
  await pressControl('Hold order');

  expect(await screen.findByText('Order held as “Table 4”')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Held Orders, 1')).toBeOnTheScreen();
});

describe('a cart with a recorded payment', () => {
  test('shows what is left to pay', async () => {
    await renderTwoPanes({ arrange: addCardTender });

    expect(screen.getByLabelText('Left to pay $6.00')).toBeOnTheScreen();
  });

  test('cannot be cleared', async () => {
    await renderTwoPanes({ arrange: addCardTender });

    await pressControl('Clear');
    await pressControl('Clear cart');

    expect(await screen.findByText(/^Remove the payments from this cart/)).toBeOnTheScreen();
  });

  test('is set aside instead of held', async () => {
    await renderSell({ cart: [TOTE], arrange: addCardTender });

    await pressControl('Hold');
    await pressControl('Set aside');

    expect(await screen.findByText(/^Order set aside as/)).toBeOnTheScreen();
  });

  test('can open Payment without lines', async () => {
    await renderSell({
      cart: [TOTE],
      arrange(register) {
        addCardTender(register);
        register.dispatch(removeCartLine(getFirstLineId(register)));
      },
    });

    await pressControl(/^Finish sale/);

    expect(await screen.findByRole('button', { name: /^Remove .* card payment$/ })).toBeEnabled();
  });
});
