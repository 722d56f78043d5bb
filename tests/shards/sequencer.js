const path = require('node:path');
const { default: DefaultSequencer } = require('@jest/test-sequencer');

/**
 * The longest files, which a first run would start last because they are small. The simulation is
 * second so that two workers do not transform React Native at the same time.
 */
const FIRST_FILE_NAMES = [
  'shard0.test.ts',
  'simulation.test.ts',
  'shard1.test.ts',
  'shard2.test.ts',
  'shard3.test.ts',
];

function getRank(test) {
  const index = FIRST_FILE_NAMES.indexOf(path.basename(test.path));
  return index === -1 ? FIRST_FILE_NAMES.length : index;
}

module.exports = class extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((left, right) => getRank(left) - getRank(right));
  }
};
