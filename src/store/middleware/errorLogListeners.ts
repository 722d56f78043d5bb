import { z } from 'zod';
import { createCoalescingQueue } from '../../utils/createCoalescingQueue';
import { didSucceed } from '../../utils/didSucceed';
import { parseJson } from '../../utils/parseJson';
import { appStarted } from '../slices/appSlice';
import { errorLogged, errorLogLoaded, selectErrorLog } from '../slices/errorLogSlice';
import type { StartAppListening } from '../types';

const STORAGE_KEY = 'errorLog';

const storedLogSchema = z
  .array(z.object({ source: z.string(), detail: z.string(), time: z.string(), count: z.int() }))
  .catch([]);

/**
 * Stores the log apart from the slices, so that it can block neither a launch nor a sale. Its own
 * storage errors are ignored, since logging one would cause the next.
 */
export function addErrorLogListeners(startListening: StartAppListening): void {
  const enqueueWrite = createCoalescingQueue();

  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, extra }) => {
      const text = await extra.adapters.storage.getItem(STORAGE_KEY).catch(() => null);
      dispatch(errorLogLoaded(storedLogSchema.parse(parseJson(text ?? ''))));
    },
  });

  startListening({
    predicate: (action, state) => errorLogged.match(action) && state.errorLog.isLoaded,
    effect: (_action, { getState, extra }) =>
      enqueueWrite(async () => {
        const text = JSON.stringify(selectErrorLog(getState()));
        await didSucceed(extra.adapters.storage.setItem(STORAGE_KEY, text));
      }),
  });
}
