import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { version as workletsVersion } from 'react-native-worklets/package.json';
import type { Plugin } from 'vite';

const CACHE_DIRECTORY = path.join(__dirname, '../../node_modules/.cache/worklets', workletsVersion);

async function transformWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
    plugins: ['react-native-worklets/plugin'],
  });
  return result?.code ?? code;
}

/** Uncached, Babel takes over 90% of the build time. */
async function transformWithCache(code: string, filename: string): Promise<string> {
  const cacheKey = createHash('sha256')
    .update(JSON.stringify([process.env.NODE_ENV, filename, code]))
    .digest('hex');
  const cacheFile = path.join(CACHE_DIRECTORY, cacheKey);
  if (existsSync(cacheFile)) {
    return readFile(cacheFile, 'utf8');
  }

  const output = await transformWorklets(code, filename);
  // The rename keeps a concurrent build from reading a partial file.
  const temporaryFile = `${cacheFile}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryFile, output);
  await rename(temporaryFile, cacheFile);
  return output;
}

/** Runs the worklets Babel plugin, as Metro does. ReanimatedSwipeable crashes without it. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        // In a browser, Reanimated's own worklets run as plain functions.
        id: { include: /\.[jt]sx?$/, exclude: /\/(\.vite|react-native-reanimated)\// },
        code: /['"](worklet|react-native-reanimated)['"]/,
      },
      async handler(code, filename) {
        return { code: await transformWithCache(code, filename), map: null };
      },
    },
  };
}
