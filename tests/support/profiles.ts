import { join } from 'node:path';
import { loadProfileFile } from '../../dev/fixtures/profileFile';

const PROFILE_DIRECTORY = join(__dirname, '../../dev/profiles');

/** Euros with a decimal comma, tax-inclusive prices, and cash rounded to 0.05. */
export const EUROPEAN_SERVER = loadProfileFile(join(PROFILE_DIRECTORY, 'european.json'));

export const NO_FEATURES_SERVER = loadProfileFile(join(PROFILE_DIRECTORY, 'noFeatures.json'));
