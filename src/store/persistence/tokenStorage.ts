import { z } from 'zod';
import type { KeyValueStorage } from '../../adapters/types';
import type { LogError } from '../../domain/diagnostics/errorLog';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { didSucceed } from '../../utils/didSucceed';

const STORAGE_KEY = 'tokens';

const storedTokensSchema = z.object({
  deviceToken: z.string().nullable(),
  sessionToken: z.string().nullable(),
  /** The owner of `sessionToken`. It exposes a crash between this write and the slice's. */
  cashierId: z.string().nullable(),
});

type StoredTokens = z.infer<typeof storedTokensSchema>;

export const NO_TOKENS: StoredTokens = { deviceToken: null, sessionToken: null, cashierId: null };

/** Keeps the tokens in secure storage and in memory, outside Redux state. */
export interface TokenStorage {
  /** Returns the same object until a token changes. */
  getTokens(): StoredTokens;
  /** Resolves with whether the stored tokens could be read. */
  load(): Promise<boolean>;
  /** Resolves with whether `changes` were stored. They take effect only if so. */
  update(changes: Partial<StoredTokens>): Promise<boolean>;
}

export function createTokenStorage(
  secureStorage: KeyValueStorage,
  logError: LogError,
): TokenStorage {
  const enqueue = createSerialQueue();
  let tokens = NO_TOKENS;

  async function readTokens(): Promise<void> {
    const value = await secureStorage.getItem(STORAGE_KEY);
    tokens = value === null ? NO_TOKENS : storedTokensSchema.parse(JSON.parse(value));
  }

  async function writeTokens(changes: Partial<StoredTokens>): Promise<void> {
    const updatedTokens = { ...tokens, ...changes };
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(updatedTokens));
    tokens = updatedTokens;
  }

  return {
    getTokens: () => tokens,
    load: () => didSucceed(readTokens(), error => logError('Load tokens', error)),
    update: changes => didSucceed(enqueue(() => writeTokens(changes))),
  };
}
