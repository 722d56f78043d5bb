import { enterTypedCode } from '../../src/store/thunks/scanning/typedCodeThunks';
import { getLines, listNotAddedMessages } from '../support/lineSteps';
import { startRegister } from '../support/startRegister';

describe('a typed code', () => {
  test.each([
    ['04048', 'Limes'],
    ['412700112097', 'Canvas Tote Bag'],
    ['2300077012998', 'Rotisserie Chicken'],
  ])('%s adds %s', async (code, nameSnapshot) => {
    const { register } = await startRegister();

    register.dispatch(enterTypedCode(code));

    expect(getLines(register)).toMatchObject([{ nameSnapshot }]);
  });

  test('that is mistyped is not listed in Not added', async () => {
    const { register } = await startRegister();

    const result = register.dispatch(enterTypedCode('9999'));

    expect([result.ok, listNotAddedMessages(register)]).toEqual([false, []]);
  });
});
