import { PRODUCTS } from '../../dev/fixtures';
import { PRICE_LABEL_CODE, WEIGHT_LABEL_CODE } from '../../dev/sampleBarcodes';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import { buildProduct } from '../support/builders';
import { getLines, listNotAddedMessages } from '../support/lineSteps';
import { startRegister } from '../support/startRegister';

describe('a scale label', () => {
  test('is its own line at each scan', async () => {
    const { register } = await startRegister();

    await register.dispatch(scanBarcode(PRICE_LABEL_CODE));
    await register.dispatch(scanBarcode(PRICE_LABEL_CODE));

    const line = { nameSnapshot: 'Smoked Turkey', unitPrice: 842, qty: 1 };
    expect(getLines(register)).toMatchObject([line, line]);
  });

  test('loses to a catalog barcode', async () => {
    const { register } = await startRegister({
      products: [...PRODUCTS, buildProduct({ barcode: [PRICE_LABEL_CODE] })],
    });

    await register.dispatch(scanBarcode(PRICE_LABEL_CODE));

    expect(getLines(register)).toMatchObject([{ nameSnapshot: 'Tea' }]);
  });

  test.each([
    ['201234008423', 'Label 201234008423 has a wrong check digit'],
    ['2309999012994', 'No product for PLU 9999 on label 2309999012994'],
    ['2100401000000', 'The label of Yellow Onions has no price or weight'],
  ])('%s adds nothing', async (code, expectedMessage) => {
    const { register } = await startRegister();

    await register.dispatch(scanBarcode(code));

    expect([listNotAddedMessages(register), getLines(register)]).toEqual([[expectedMessage], []]);
  });

  test('adds nothing by a malformed pattern', async () => {
    const { register } = await startRegister({ storeProfile: { labelPatterns: ['21IIIWWC'] } });

    await register.dispatch(scanBarcode(WEIGHT_LABEL_CODE));

    expect([listNotAddedMessages(register), getLines(register)]).toEqual([
      ["The store's label pattern “21IIIWWC” is not valid"],
      [],
    ]);
  });
});
