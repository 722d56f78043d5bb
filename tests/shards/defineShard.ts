import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
// Its hooks must be registered for the whole shard, not for the first file that imports it.
import '../support/renderApp';

const SHARD_COUNT = 4;
const INTEGRATION_DIRECTORY = path.join(__dirname, '../integration');
/** A flow test takes about twice as long as a headless test of the same length. */
const FLOW_TEST_WEIGHT = 2;

function estimateDuration(fileName: string): number {
  const { size } = statSync(path.join(INTEGRATION_DIRECTORY, fileName));
  return fileName.endsWith('.tsx') ? size * FLOW_TEST_WEIGHT : size;
}

/**
 * Defines the tests of one integration file in every `SHARD_COUNT`. Jest loads and optimizes the app
 * anew for each file that it runs, which takes seconds.
 */
export function defineShard(shardIndex: number): void {
  const fileNames = readdirSync(INTEGRATION_DIRECTORY)
    .sort((left, right) => estimateDuration(left) - estimateDuration(right))
    .filter((_, fileIndex) => fileIndex % SHARD_COUNT === shardIndex);

  describe.each(fileNames)('%s', fileName => {
    require(path.join(INTEGRATION_DIRECTORY, fileName));
  });
}
