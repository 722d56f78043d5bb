import { ApiError } from '../../dev/server/errors';
import type { FakeServer } from '../../dev/server/fakeServer';
import type { Product } from '../../src/domain/catalog/product';
import { selectCatalogSyncedAt } from '../../src/store/slices/catalogSlice';
import { selectProductById, selectShards } from '../../src/store/slices/productsSlice';
import type { RootState } from '../../src/store/types';
import { CATALOG } from './catalog';
import type { Context, Register } from './commands/context';

function listCachedProducts(state: RootState): Product[] {
  return selectShards(state).flatMap(shard => [...shard.values()]);
}

function formatProducts(products: Product[]): Map<string, string> {
  return new Map(
    products.map(({ id, price, stockQty }) => [id, `price ${price}, stock ${stockQty}`]),
  );
}

/** Describes the first product that differs from the server's, apart from `ignoredIds`. */
function findDifference(
  state: RootState,
  server: FakeServer,
  ignoredIds: ReadonlySet<string> = new Set(),
): string | undefined {
  const cached = formatProducts(listCachedProducts(state));
  const expected = formatProducts(server.listProducts());
  const id = [...expected.keys(), ...cached.keys()].find(
    candidate => cached.get(candidate) !== expected.get(candidate) && !ignoredIds.has(candidate),
  );
  return (
    id && `${id} is (${cached.get(id) ?? 'absent'}), expected (${expected.get(id) ?? 'absent'})`
  );
}

/** Returns the ids that a sync from `cursor` would receive, or null if it would get a 410. */
function listChangedIds(server: FakeServer, cursor: string): string[] | null {
  try {
    const page = server.readCatalogPage(cursor);
    const laterIds = page.hasMore ? listChangedIds(server, page.cursor) : [];
    return page.products.map(({ id }) => id).concat(page.deletedProductIds, laterIds ?? []);
  } catch (error) {
    if (error instanceof ApiError && error.body.code === 'cursor_expired') {
      return null;
    }
    throw error;
  }
}

/** A product may differ from the server's only if the next sync is going to return it. */
function findCursorViolation({ app, register }: Context): string | undefined {
  const server = register.server.current;
  const { cursor, fullSync } = app.dispatch(
    (_dispatch, _getState, { productCache }) => productCache.getSession().syncState,
  );
  const changedIds = cursor !== undefined && fullSync === null && listChangedIds(server, cursor);
  const difference = changedIds && findDifference(app.getState(), server, new Set(changedIds));
  return difference ? `has a cursor past a change that it lacks: ${difference}` : undefined;
}

/** The products that cashiers sell are never removed, so every complete catalog has them. */
function findSyncTimeViolation(state: RootState): string | undefined {
  const missing = CATALOG.products.find(({ id }) => !selectProductById(state, id));
  return missing && selectCatalogSyncedAt(state) !== null
    ? `shows a completed sync without ${missing.id}`
    : undefined;
}

function recordViolation({ name, ledger }: Register, violation: string | undefined): void {
  const message = `${name} ${violation}`;
  if (violation && !ledger.violations.includes(message)) {
    ledger.violations.push(message);
  }
}

/** Holds at any time. Straight after a launch, it checks what was stored. */
export function checkCachedCatalog(context: Context): void {
  recordViolation(context.register, findCursorViolation(context));
  recordViolation(context.register, findSyncTimeViolation(context.app.getState()));
}

/** Call it after a sync, while the server's catalog does not change. */
export function checkSyncedCatalog({ app, register }: Context): void {
  const difference = findDifference(app.getState(), register.server.current);
  recordViolation(register, difference && `differs after a sync: ${difference}`);
}
