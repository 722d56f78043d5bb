import path from 'node:path';
import type { InlineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
/** React Native libraries ship their browser implementations as `.web.*` files. */
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];
/** React Native libraries publish JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    mode,
    root: __dirname,
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [createWorkletsPlugin()],
    define: { 'process.env': '{}', global: 'globalThis', __DEV__: String(mode === 'development') },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      // Scanning both pages at startup finds every dependency, so no page reloads for a late one.
      entries: ['index.html', 'console.html'],
      rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [createWorkletsPlugin()] },
    },
    build: {
      // Only tests load the build, and they benefit from speed and readable stack traces.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: path.join(__dirname, 'index.html'),
        moduleTypes,
        // react-native-web's 'use client' directives have no meaning in a client-only bundle.
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
}
