import { readFileSync } from 'node:fs';
import { startTestServer } from '../server/tests/testServer';
import { checkFakeServer, createFakeTarget } from './fakeTarget';
import { formatResult } from './formatResults';
import { RULE_GROUPS } from './rules';
import { runSuite, SETUP_RULE, type RuleResult } from './runSuite';

const SUITE_TIMEOUT_MS = 180_000;

const RULES = [SETUP_RULE, ...RULE_GROUPS.flatMap(group => group.rules)];

async function collectResults(suite: AsyncIterable<RuleResult>): Promise<RuleResult[]> {
  const results: RuleResult[] = [];
  for await (const result of suite) {
    results.push(result);
  }
  return results;
}

test('each rule quotes text that docs/admin-api.md has', () => {
  const documentation = readFileSync('docs/admin-api.md', 'utf8');

  const missingQuotes = RULES.map(rule => rule.quote).filter(
    quote => !documentation.includes(quote),
  );

  expect(missingQuotes).toEqual([]);
});

test.each([
  ['every feature', undefined, 'refunds a return without a receipt in cash'],
  ['no feature', 'dev/profiles/noFeatures.json', '/refunds answers 404 without refunds'],
  ['tax in prices and cash rounding', 'dev/profiles/european.json', '139.95 at 19% contains 22.34'],
])(
  'the fake server with %s fails no rule',
  async (_title, profileFile, profileRuleName) => {
    const results = await collectResults(checkFakeServer(profileFile));

    expect(results.filter(({ status }) => status === 'failed').map(formatResult)).toEqual([]);
    expect(results.find(({ name }) => name === profileRuleName)?.status).toBe('passed');
  },
  SUITE_TIMEOUT_MS,
);

test('stops at a refused pairing, and shows the exchange without the code', async () => {
  const { server } = await startTestServer();
  const target = { ...createFakeTarget(server.url), pairingCode: '111111' };

  const results = await collectResults(runSuite(target));

  expect(results.map(formatResult)).toEqual([
    expect.stringMatching(
      /^failed +Setup: .*docs\/admin-api\.md: .*> POST \/pair \{"pairingCode":"\[redacted\]".*< 403 \{"code":"invalid_pairing_code"/s,
    ),
  ]);
});
