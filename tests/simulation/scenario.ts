import fc from 'fast-check';
import { LOGINS } from '../../dev/fixtures';
import { PRICE_LABEL_CODE, WEIGHT_LABEL_CODE } from '../../dev/sampleBarcodes';
import { CATALOG_PAGE_SIZE } from '../../src/api/schemas/catalog';
import { CATALOG, PICKED_PRODUCTS } from './catalog';
import { catalogChangeArbitrary, compactionKillArbitrary } from './catalogChanges';
import { requestFaultArbitrary, stepFaultArbitrary } from './faults';

const STEP_COUNT = 60;
const REQUEST_FAULT_COUNT = 1_000;
const UNKNOWN_CODE = '036000291452';

type ValueOf<Generator> = Generator extends fc.Arbitrary<infer Value> ? Value : never;

function createOption<Value>(arbitrary: fc.Arbitrary<Value>, percent: number) {
  return fc.oneof(
    { arbitrary, weight: percent },
    { arbitrary: fc.constant(null), weight: 100 - percent },
  );
}

function createCommand<const Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  return { weight, arbitrary: fc.record(fields).map(values => ({ ...values, type })) };
}

const orderArbitrary = fc.record({
  products: fc.array(fc.constantFrom(...PICKED_PRODUCTS.plain, ...PICKED_PRODUCTS.other), {
    minLength: 1,
    maxLength: 3,
  }),
  /** What the cashier types for a weight, in thousandths, or for an open price, in cents. */
  typedValue: fc.integer({ min: 1, max: 5_000 }),
  doubledProduct: createOption(fc.constantFrom(...PICKED_PRODUCTS.plain), 10),
  scannedCode: createOption(fc.constantFrom(PRICE_LABEL_CODE, WEIGHT_LABEL_CODE, UNKNOWN_CODE), 30),
  /** The fixture's limit is 20%, so the larger reduction needs a manager. */
  priceChange: createOption(
    fc.record({ percent: fc.constantFrom(10, 50), scope: fc.constantFrom('one', 'all') }),
    25,
  ),
  note: createOption(fc.constantFrom('Gift wrap', 'Pickup at 5'), 20),
  rule: createOption(fc.constantFrom(...CATALOG.rules), 25),
  customer: createOption(fc.constantFrom(...CATALOG.customers), 35),
  reward: createOption(fc.constantFrom(...CATALOG.rewards), 60),
});

/** The newest rows of Held Orders or Recent sales, so that two registers often choose the same one. */
const rowIndex = fc.nat(2);
const amount = fc.integer({ min: 1, max: 20_000 });

/** Whether the server closes the register just before a close, or just after a recall. */
const hasServerClose = createOption(fc.constant(true), 25).map(Boolean);

const commandArbitrary = fc.oneof(
  createCommand('sell', 50, {
    order: orderArbitrary,
    method: fc.constantFrom('cash', 'card', 'split'),
    overpayment: fc.nat(2_000),
  }),
  createCommand('hold', 14, { order: orderArbitrary }),
  createCommand('recall', 15, {
    rowIndex,
    hasServerClose,
    scannedProduct: createOption(fc.constantFrom(...PICKED_PRODUCTS.plain), 33),
  }),
  createCommand('delete', 4, { rowIndex }),
  createCommand('clear', 5, {}),
  createCommand('switch_cashier', 3, { login: fc.constantFrom(...LOGINS) }),
  createCommand('move_cash', 6, { direction: fc.constantFrom('cash_in', 'cash_out'), amount }),
  createCommand('refund', 18, {
    rowIndex,
    shouldSelectAll: fc.boolean(),
    isRestocked: fc.boolean(),
    /** Whether the cashier opened the sale at the same time as the last cashier who refunded. */
    isConcurrent: createOption(fc.constant(true), 35).map(Boolean),
  }),
  createCommand('return', 2, {
    product: fc.constantFrom(...PICKED_PRODUCTS.plain),
    isRestocked: fc.boolean(),
  }),
  createCommand('close', 3, {
    countedCash: amount,
    shouldOpenDrawer: fc.boolean(),
    hasServerClose,
  }),
);

const stepArbitrary = fc.record({
  fault: createOption(stepFaultArbitrary, 20),
  catalogChange: createOption(catalogChangeArbitrary, 8),
  /** What the cashier does if the step starts on "Payment not confirmed" or "Refund not confirmed". */
  resolution: fc.constantFrom('try_again', 'cancel', 'set_aside'),
  /** Whether the cashier reprints if the step starts on Receipt Done. */
  shouldReprint: createOption(fc.constant(true), 15).map(Boolean),
  /** The float, if the step starts on Register Open. */
  openingFloat: amount,
  command: commandArbitrary,
});

const scriptArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });

const scenarioArbitrary = fc.record({
  /** One script for each register. */
  scripts: fc.tuple(scriptArbitrary, scriptArbitrary, scriptArbitrary),
  /** One for each register. */
  firstSyncKills: fc.tuple(
    compactionKillArbitrary,
    compactionKillArbitrary,
    compactionKillArbitrary,
  ),
  /** One entry for each request, in order of arrival. The list repeats. */
  requestFaults: fc.array(createOption(requestFaultArbitrary, 33), {
    minLength: REQUEST_FAULT_COUNT,
    maxLength: REQUEST_FAULT_COUNT,
  }),
});

export type Order = ValueOf<typeof orderArbitrary>;
export type Step = ValueOf<typeof stepArbitrary>;
export type Command<Type = string> = Extract<Step['command'], { type: Type }>;
export type Scenario = ValueOf<typeof scenarioArbitrary> & {
  /** Whether prices include tax and cash is rounded. */
  isEuropean: boolean;
  /** The number of products that no cashier sells, and that the catalog changes affect. */
  changingProductCount: number;
};

export function generateScenario(seed: number): Scenario {
  const [scenario] = fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true });
  return {
    ...scenario,
    isEuropean: seed % 2 === 0,
    // Repricing 170 products three times fills the journal. Every fifth catalog has two pages.
    changingProductCount: seed % 5 === 0 ? CATALOG_PAGE_SIZE + 100 : 170,
  };
}
