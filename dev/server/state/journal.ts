import { appendFileSync, existsSync, readFileSync, truncateSync } from 'node:fs';

/** A row of a table. `json` is null for a deleted row. */
type Change = [tableName: string, key: string, json: string | null];

/** A map whose changes are journaled. A row is replaced with `set`, never mutated. */
interface Table<Row> {
  readonly rows: ReadonlyMap<string, Row>;
  get(key: string): Row | undefined;
  list(): Row[];
  set(key: string, row: Row): void;
  delete(key: string): void;
}

export interface Journal {
  /** Creates a table from `seedRows`, which are not stored, and replays its changes over them. */
  createTable<Row>(name: string, seedRows?: Iterable<[string, Row]>): Table<Row>;
  /** Appends the changes since the last commit to the file, as one line. */
  commit(): void;
}

function readChanges(path: string): Change[] {
  const content = readFileSync(path);
  const committedLength = content.lastIndexOf('\n') + 1;
  const lines = content.toString('utf8', 0, committedLength).split('\n').slice(0, -1);
  const changes = lines.flatMap((line, index): Change[] => {
    try {
      return JSON.parse(line).map(([tableName, key, json]: Change) => [tableName, key, json]);
    } catch {
      throw new Error(`State file ${path}, line ${index + 1}: not a commit. Delete it to reset.`);
    }
  });
  // A commit is atomic because a last line without its newline is discarded.
  truncateSync(path, committedLength);
  return changes;
}

/** Opens the append-only journal at `path`, or one that stores nothing when it is undefined. */
export function openJournal(path: string | undefined): Journal {
  const storedChanges = path && existsSync(path) ? readChanges(path) : [];
  let pendingChanges: Change[] = [];

  function createTable<Row>(name: string, seedRows: Iterable<[string, Row]> = []): Table<Row> {
    const rows = new Map(seedRows);
    for (const [, key, json] of storedChanges.filter(([tableName]) => tableName === name)) {
      if (json === null) {
        rows.delete(key);
      } else {
        rows.set(key, JSON.parse(json));
      }
    }
    return {
      rows,
      get: key => rows.get(key),
      list: () => Array.from(rows.values()),
      set(key, row) {
        rows.set(key, row);
        pendingChanges.push([name, key, JSON.stringify(row)]);
      },
      delete(key) {
        rows.delete(key);
        pendingChanges.push([name, key, null]);
      },
    };
  }

  function commit(): void {
    if (path && pendingChanges.length > 0) {
      appendFileSync(path, `${JSON.stringify(pendingChanges)}\n`);
    }
    pendingChanges = [];
  }

  return { createTable, commit };
}
