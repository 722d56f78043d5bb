import { z } from 'zod';
import { LINE_KIND_NAMES } from './commands/lineCommands';
import { Counts } from './counts';
import { runRound } from './runRound';
import { generateScenario } from './scenario';

const SHORT_RUN_SALE_COUNT = 80;
const TIMEOUT_PER_SALE_MS = 4_000;

const { SIMULATION_SALES: saleCount, SIMULATION_SEED: firstSeed } = z
  .object({
    SIMULATION_SALES: z.coerce.number().int().positive().default(SHORT_RUN_SALE_COUNT),
    SIMULATION_SEED: z.coerce.number().int().default(1),
  })
  .parse(process.env);

const REQUIRED_EVENTS = [
  'sales with the European profile',
  'holds',
  'recalls',
  'scans during a recall',
  'closes on the server',
  'request fault proxy_error',
  'closes',
  'kills',
  'kills in a first sync',
  'kills at a segment write',
  'kills at a shard write',
  'kills at a manifest write',
  'failed writes',
  'audit events qty_reduced',
  'audit events scan_skipped',
  'movements recorded',
  'refunds recorded',
  'refunds ended by refund_conflict',
  'drawer pulses for refunds',
  'drawer pulses for sales',
  ...LINE_KIND_NAMES,
];
/** Which events occur depends on timing, so a short run may need more rounds than its sales do. */
const MAX_ROUNDS_FOR_EVENTS = 6;

function needsRound(counts: Counts): boolean {
  const lacksEvent = REQUIRED_EVENTS.some(name => counts.getCount(name) === 0);
  return (
    counts.getCount('sales') < saleCount ||
    (lacksEvent && counts.getCount('rounds') < MAX_ROUNDS_FOR_EVENTS)
  );
}

test(
  'three registers under faults neither lose nor repeat a sale, a refund, a hold or a cash movement, and keep the catalog right',
  async () => {
    const counts = new Counts();

    for (let seed = firstSeed; needsRound(counts); seed += 1) {
      const violations = await runRound(generateScenario(seed), counts);
      counts.increment('rounds');
      expect({ seed, violations }).toEqual({ seed, violations: [] });
    }

    if (process.env.SIMULATION_SALES) {
      process.stdout.write(counts.formatLines());
    }
    expect(REQUIRED_EVENTS.filter(name => counts.getCount(name) === 0)).toEqual([]);
    const faultRate = counts.getCount('requests with a fault') / counts.getCount('requests');
    expect(faultRate).toBeGreaterThanOrEqual(0.2);
  },
  Math.max(saleCount, SHORT_RUN_SALE_COUNT) * TIMEOUT_PER_SALE_MS,
);
