import { CASHIER, MANAGER, PAIRING_CODE, PRICING_RULES } from '../fixtures';
import { loadProfileFile } from '../fixtures/profileFile';
import { startFakeServer } from '../server/fakeServer';
import { runSuite, type RuleResult } from './runSuite';
import type { Target } from './target';
import { TOTALS_VECTORS } from './vectors';

/** A vector is skipped on a server that lacks its pricing rules. */
const VECTOR_RULES = TOTALS_VECTORS.flatMap(({ input }, index) =>
  input.rules.map(rule => ({ ...rule, id: `vector-${index}-${rule.id}` })),
);

export function createFakeTarget(url: string): Target {
  return {
    url,
    pairingCode: PAIRING_CODE,
    secondPairingCode: PAIRING_CODE,
    cashierPin: CASHIER.pin,
    managerPin: MANAGER.pin,
    credentials: { username: CASHIER.username, password: CASHIER.password },
  };
}

/** Runs the suite against a new in-memory fake server, which it stops afterwards. */
export async function* checkFakeServer(profileFile?: string): AsyncGenerator<RuleResult> {
  const server = await startFakeServer({
    ...(profileFile && loadProfileFile(profileFile)),
    rules: [...PRICING_RULES, ...VECTOR_RULES],
  });
  try {
    yield* runSuite(createFakeTarget(server.url));
  } finally {
    await server.stop();
  }
}
