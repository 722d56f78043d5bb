import { stripVTControlCharacters } from 'node:util';
import { expect } from 'expect';
import type { CatalogPage } from '../../src/api/schemas/catalog';
import { listsFeature, readCatalog } from './client/catalog';
import { createHttpClient, type Exchange, type HttpClient } from './client/httpClient';
import {
  buildPairRequest,
  openRegister,
  pairDevice,
  resetDevice,
  signIn,
  type Device,
} from './client/register';
import { PreconditionError, requirePrecondition, type ConformanceRule } from './rule';
import { RULE_GROUPS } from './rules';
import type { Target } from './target';

export const SETUP_RULE = {
  group: 'Setup',
  name: 'pairs two devices, signs the cashier and the manager in, and reads the catalog',
  quote: 'A _device_ route needs `Authorization: Bearer <deviceToken>`.',
};

export interface RuleResult {
  group: string;
  name: string;
  quote: string;
  status: 'passed' | 'failed' | 'skipped';
  /** Why the rule failed or was skipped. */
  message?: string;
  exchanges: Exchange[];
}

type Outcome = Pick<RuleResult, 'status' | 'message'>;

interface Connection {
  target: Target;
  exchanges: Exchange[];
  anonymousClient: HttpClient;
  device: Device;
  otherDevice: Device;
  catalog: CatalogPage;
}

function toOutcome(error: unknown): Outcome {
  // fetch reports only "fetch failed", and has the reason in its cause.
  const { message, cause } = error as Error;
  return {
    status: error instanceof PreconditionError ? 'skipped' : 'failed',
    message: stripVTControlCharacters(cause ? `${message}: ${cause}` : message),
  };
}

async function connectToTarget(target: Target, exchanges: Exchange[]): Promise<Connection> {
  const anonymousClient = createHttpClient(target.url, exchanges);
  const device = await pairDevice(anonymousClient, buildPairRequest(target.pairingCode));
  const otherDevice = await pairDevice(anonymousClient, buildPairRequest(target.secondPairingCode));
  const { cashier } = await signIn(device, { pin: target.cashierPin });
  const { cashier: manager } = await signIn(device, { pin: target.managerPin });
  expect({ cashier, manager }).toMatchObject({
    cashier: { isManager: false },
    manager: { isManager: true },
  });
  const catalog = await readCatalog(device);
  return { target, exchanges, anonymousClient, device, otherDevice, catalog };
}

async function checkRule(rule: ConformanceRule, connection: Connection): Promise<Outcome> {
  const { target, exchanges, anonymousClient, device, otherDevice, catalog } = connection;
  try {
    for (const feature of rule.features ?? []) {
      requirePrecondition(listsFeature(catalog, feature), `the feature ${feature}`);
    }
    const register = await openRegister(device, target, catalog);
    const otherRegister = await openRegister(otherDevice, target, catalog);
    // The requests above appear in the report only when one of them fails.
    exchanges.length = 0;
    await rule.check({ anonymousClient, register, otherRegister });
    return { status: 'passed' };
  } catch (error) {
    return toOutcome(error);
  }
}

/** Checks every rule against `target` in sequence, and yields each result. */
export async function* runSuite(target: Target): AsyncGenerator<RuleResult> {
  const exchanges: Exchange[] = [];
  let connection: Connection;
  try {
    connection = await connectToTarget(target, exchanges);
  } catch (error) {
    yield { ...SETUP_RULE, ...toOutcome(error), exchanges };
    return;
  }
  yield { ...SETUP_RULE, status: 'passed', exchanges: exchanges.splice(0) };

  for (const { name: group, feature, rules } of RULE_GROUPS) {
    for (const rule of rules) {
      const features = [feature ?? [], rule.features ?? []].flat();
      const outcome = await checkRule({ ...rule, features }, connection);
      const { name, quote } = rule;
      yield { group, name, quote, ...outcome, exchanges: exchanges.splice(0) };
    }
  }
  // A failure to close has already failed a rule, and the last rule locks the other device out.
  await Promise.allSettled([resetDevice(connection.device, target)]);
}
