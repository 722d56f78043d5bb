import { existsSync } from 'node:fs';
import path from 'node:path';

/** The headless shell is first, because it has no browser window to set up for each test. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** Returns the executable named by CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH is "${CHROMIUM_PATH}", which does not exist`);
    }
    return CHROMIUM_PATH;
  }

  const directories = PATH.split(path.delimiter);
  const executable = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(candidate => existsSync(candidate));
  if (executable === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executable;
}
