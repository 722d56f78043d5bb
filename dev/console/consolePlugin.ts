import type { Plugin } from 'vite';
import type { FakeStore } from '../fakeStore';
import { createConsoleApi } from './consoleApi';
import { CONSOLE_API_PREFIX } from './protocol';

/** Serves the console's routes from the preview's origin. */
export function createConsolePlugin(store: FakeStore): Plugin {
  return {
    name: 'console-api',
    async configureServer({ middlewares }) {
      const api = createConsoleApi(store);
      await api.ready();
      middlewares.use((request, response, next) => {
        if (request.url?.startsWith(CONSOLE_API_PREFIX)) {
          api.routing(request, response);
        } else {
          next();
        }
      });
    },
  };
}
