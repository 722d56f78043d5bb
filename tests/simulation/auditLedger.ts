import type { AuditEvent, AuditEventType } from '../../src/domain/audit/auditEvent';
import type { Cents } from '../../src/domain/money/money';
import { selectCashier } from '../../src/store/slices/authSlice';
import type { AppProcess } from './appProcess';

interface Entry {
  /** The type, the cashier and the amount. */
  summary: string;
  /** The same for a repeat of an action that a restart took back. */
  identity: string | undefined;
  app: AppProcess;
  /**
   * `started` has no known result. Until the queue is in storage, a kill loses the event of a `done`
   * action, and keeps the provisional event of a `withdrawn` one.
   */
  status: 'started' | 'done' | 'stored' | 'withdrawn' | 'failed';
}

function formatSummary(
  type: AuditEventType,
  cashierName: string | undefined,
  amount: Cents,
): string {
  return `${type} of ${amount} by ${cashierName}`;
}

/** The audited actions that the cashiers took. Nothing in it is read from the app's queue. */
export class AuditLedger {
  private readonly entries: Entry[] = [];

  /** Call it just before the action. Call the result with whether the action took effect. */
  beginAction(
    app: AppProcess,
    type: AuditEventType,
    amount: Cents,
    identity?: string,
  ): (didHappen: boolean) => void {
    const summary = formatSummary(type, selectCashier(app.getState())?.name, amount);
    const earlier = this.entries.filter(
      entry => identity !== undefined && entry.identity === identity && entry.status !== 'failed',
    );
    const entry: Entry = { summary, identity, app, status: 'started' };
    if (!earlier.some(({ status }) => status === 'stored')) {
      this.entries.push(entry);
    }
    // Of an action and its repeat, the server has whichever reached it first.
    const doneStatus = earlier.length > 0 ? 'started' : 'done';
    const failedStatus = type === 'hold_deleted' ? 'withdrawn' : 'failed';
    return didHappen => {
      entry.status = didHappen ? doneStatus : failedStatus;
    };
  }

  /** Once the queue of `app` is in storage, its events must reach the server. */
  async confirmActions(app: AppProcess): Promise<void> {
    const unstored = this.entries.filter(
      entry => entry.app === app && ['done', 'withdrawn'].includes(entry.status),
    );
    if (
      unstored.length > 0 &&
      (await app.dispatchAsync((_dispatch, _getState, { auditStorage }) => auditStorage.sync()))
    ) {
      for (const entry of unstored) {
        entry.status = entry.status === 'done' ? 'stored' : 'failed';
      }
    }
  }

  /** Each stored action is one event. One that a kill interrupted is one or none. */
  findViolations(events: readonly AuditEvent[]): string[] {
    const recorded = events.map(({ type, cashierName, amount }) =>
      formatSummary(type, cashierName, amount),
    );
    const possible = this.entries.filter(({ status }) => status !== 'failed');
    const summaries = new Set([...recorded, ...possible.map(({ summary }) => summary)]);
    return Array.from(summaries).flatMap(summary => {
      const count = recorded.filter(other => other === summary).length;
      const actions = possible.filter(entry => entry.summary === summary);
      const minCount = actions.filter(({ status }) => status === 'stored').length;
      return count < minCount || count > actions.length
        ? [`event count of ${summary} is ${count}, expected ${minCount} to ${actions.length}`]
        : [];
    });
  }
}
