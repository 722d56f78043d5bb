import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { selectNextPayStep } from '../../src/store/selectors/payStepSelectors';
import { selectProductById } from '../../src/store/slices/productsSlice';
import { changeCartLineQty, sellProduct } from '../../src/store/thunks/cart/cartThunks';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import {
  BANANAS,
  enterWeight,
  getLines,
  listNotAddedMessages,
  weighBananas,
} from '../support/lineSteps';
import { getFirstLineId } from '../support/registerActions';
import { startRegister } from '../support/startRegister';
import { waitUntil } from '../support/waitUntil';

describe('a weighed product', () => {
  test('has a line for each weighing', async () => {
    const { register } = await startRegister();

    weighBananas(register, 2_340);
    weighBananas(register, 1_000);

    expect(getLines(register)).toMatchObject([
      { unitPrice: 161, qty: 1 },
      { unitPrice: 69, qty: 1 },
    ]);
  });

  test('is refused a second line without sale_details', async () => {
    const { register } = await startRegister({ storeProfile: { features: [] } });
    weighBananas(register);

    const result = weighBananas(register);

    expect(result).toMatchObject({
      error: { message: 'Bananas is already in the cart. Sell this one in a separate sale.' },
    });
    expect(getLines(register)).toHaveLength(1);
  });

  test('keeps its quantity of 1', async () => {
    const { register } = await startRegister();
    weighBananas(register);

    register.dispatch(changeCartLineQty(getFirstLineId(register), 2));

    expect(getLines(register)).toMatchObject([{ qty: 1 }]);
  });

  test('raises no price update', async () => {
    const { server, register } = await startRegister();
    weighBananas(register);

    server.updateProduct(BANANAS.id, { price: 99 });
    await waitUntil(() => selectProductById(register.getState(), BANANAS.id)?.price === 99);

    expect(selectNextPayStep(register.getState())).toBeNull();
  });

  test('is listed in Not added from its scan', async () => {
    const { register } = await startRegister();

    await register.dispatch(scanBarcode(BANANAS.sku));

    expect(listNotAddedMessages(register)).toEqual(['Bananas needs a weight']);
  });

  test('leaves Not added once it is weighed', async () => {
    const { register } = await startRegister();
    await register.dispatch(scanBarcode(BANANAS.sku));

    enterWeight(register);

    expect(listNotAddedMessages(register)).toEqual([]);
  });

  test('still waits for its weight after another scan', async () => {
    const { register } = await startRegister();
    register.dispatch(sellProduct(BANANAS.id));
    await register.dispatch(scanBarcode(TEN_DOLLAR_PRODUCT.barcode[0]));

    enterWeight(register);

    expect(getLines(register)).toMatchObject([{ unitPrice: 1000 }, { unitPrice: 161 }]);
  });
});
