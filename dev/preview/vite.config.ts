import path from 'node:path';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
/** React Native libraries ship their browser implementations as `.web.*` files. */
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];
/** React Native libraries publish JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: __dirname,
  appType: 'mpa',
  plugins: [createWorkletsPlugin()],
  define: { 'process.env': '{}', global: 'globalThis', __DEV__: String(command === 'serve') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  build: {
    outDir: path.join(__dirname, '../../build/preview'),
    emptyOutDir: true,
    // Only tests load this build, and they benefit from speed and readable stack traces.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
}));
