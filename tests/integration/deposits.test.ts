import { getProductByName, TEN_PERCENT_RULE } from '../../dev/fixtures';
import { selectCartTotals, selectItemCount } from '../../src/store/selectors/cartSelectors';
import {
  changeCartLineQty,
  removeCartLine,
  restoreCartLine,
} from '../../src/store/thunks/cart/cartThunks';
import { applyRule } from '../../src/store/thunks/cart/ruleThunks';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import { unwrapResult } from '../support/headlessRegister';
import { getLines, listNotAddedMessages } from '../support/lineSteps';
import { addProductsByName, getFirstLineId } from '../support/registerActions';
import { startRegister } from '../support/startRegister';

const WATER = getProductByName('Mineral Water 1 L');

describe('a deposit', () => {
  test('is left out of a discount', async () => {
    const { register } = await startRegister();
    addProductsByName(register, [WATER.name, WATER.name]);

    await register.dispatch(applyRule(TEN_PERCENT_RULE));

    expect(selectCartTotals(register.getState())).toMatchObject({
      discountTotal: 38,
      taxTotal: 28,
      total: 388,
    });
  });

  test('follows the quantity of its item', async () => {
    const { register } = await startRegister();
    addProductsByName(register, [WATER.name]);

    register.dispatch(changeCartLineQty(getFirstLineId(register), 6));

    expect(getLines(register)).toMatchObject([{ qty: 6 }, { qty: 6, unitPrice: 10 }]);
  });

  test('is not counted as an item', async () => {
    const { register } = await startRegister();

    addProductsByName(register, [WATER.name, WATER.name]);

    expect(selectItemCount(register.getState())).toBe(2);
  });

  test('is removed with its item', async () => {
    const { register } = await startRegister();
    addProductsByName(register, [WATER.name]);

    register.dispatch(removeCartLine(getFirstLineId(register)));

    expect(getLines(register)).toEqual([]);
  });

  test('returns with Undo', async () => {
    const { register } = await startRegister();
    addProductsByName(register, [WATER.name, WATER.name]);
    const originalLines = getLines(register);
    const removedLine = unwrapResult(register.dispatch(removeCartLine(getFirstLineId(register))));

    register.dispatch(restoreCartLine(removedLine));

    expect(getLines(register)).toEqual(originalLines);
  });

  test('that is missing from the catalog keeps its item out of the cart', async () => {
    const { register } = await startRegister({ products: [WATER] });

    await register.dispatch(scanBarcode(WATER.barcode[0]));

    expect([listNotAddedMessages(register), getLines(register)]).toEqual([
      ['The deposit for Mineral Water 1 L is missing from the catalog'],
      [],
    ]);
  });
});
