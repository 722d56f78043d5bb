import type { ServerAddress } from '../domain/setup/networkAddress';
import type { Result } from '../utils/result';
import { OTHER_SERVER_ERROR, type ApiError } from './apiError';
import type { HealthResponse } from './schemas/pairing';

export interface PairedServer extends ServerAddress {
  serverId: string;
}

type Verification = Promise<Result<HealthResponse, ApiError>>;

/** Establishes that the server at the paired address is the paired one, before it gets a token. */
export interface ServerVerifier {
  /** Sends a health check now. It fails with `different_server` for another `serverId`. */
  checkServer(server: PairedServer, timeoutMs?: number): Verification;
  /** Sends a health check, unless the last one passed and has not expired. */
  verifyServer(server: PairedServer): Verification;
  /** Call it when a connection breaks, since another server may take the address. */
  expireVerification(server: PairedServer): void;
}

export function createServerVerifier(
  fetchHealth: (address: ServerAddress, timeoutMs?: number) => Verification,
): ServerVerifier {
  const verifications = new WeakMap<PairedServer, Verification>();

  async function compareServerId(server: PairedServer, timeoutMs?: number): Verification {
    const health = await fetchHealth(server, timeoutMs);
    if (health.ok && health.value.serverId === server.serverId) {
      verifications.set(server, Promise.resolve(health));
      return health;
    }
    verifications.delete(server);
    // A failed check is no answer to the request that waited for it.
    return {
      ok: false,
      error: health.ok ? OTHER_SERVER_ERROR : { ...health.error, outcome: 'unknown' },
    };
  }

  function checkServer(server: PairedServer, timeoutMs?: number): Verification {
    const verification = compareServerId(server, timeoutMs);
    if (!verifications.has(server)) {
      verifications.set(server, verification);
    }
    return verification;
  }

  return {
    checkServer,
    verifyServer: server => verifications.get(server) ?? checkServer(server),
    expireVerification: server => verifications.delete(server),
  };
}
