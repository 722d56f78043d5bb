import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { checkFakeServer } from './fakeTarget';
import { formatResult, formatSummary } from './formatResults';
import { parseArguments, USAGE, type Arguments } from './parseArguments';
import { runSuite, type RuleResult } from './runSuite';

const REPORT_FILE = 'build/conformance.json';

const NOTICE =
  'This suite writes test data that it cannot remove: devices, register sessions, sales, refunds,\n' +
  'held carts and customers, with their stock and points. Use a test database.\n';

async function reportResults(args: Arguments): Promise<void> {
  const results: RuleResult[] = [];
  const suite = 'target' in args ? runSuite(args.target) : checkFakeServer(args.profileFile);
  for await (const result of suite) {
    console.log(formatResult(result));
    results.push(result);
  }
  mkdirSync(dirname(REPORT_FILE), { recursive: true });
  writeFileSync(REPORT_FILE, JSON.stringify(results, null, 2));
  console.log(`\n${formatSummary(results)}`);
  console.log(`${REPORT_FILE} has the sentence, the requests and the responses of each rule.`);
  process.exitCode = results.some(({ status }) => status === 'failed') ? 1 : 0;
}

async function main(): Promise<void> {
  console.log(NOTICE);
  await reportResults(parseArguments(process.argv.slice(2)));
}

main().catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 2;
});
