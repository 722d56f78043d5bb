import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Runs the worklets Babel plugin, as Metro does. ReanimatedSwipeable crashes without it. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
        code: /['"](worklet|react-native-reanimated)['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
