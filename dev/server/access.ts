import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Cashier } from '../../src/domain/auth/cashier';
import { hasFeature, type Feature } from '../../src/domain/setup/storeProfile';
import type { ServerErrorCode } from '../../src/utils/errorCodes';
import { ApiError, requireRow } from './errors';
import type { Device } from './state/records';
import type { ServerState } from './state/serverState';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The credentials that the route needs. `cashier` includes `device`. */
    access?: 'device' | 'cashier';
    /** The route answers 404 unless the store profile lists this feature. */
    feature?: Feature;
    /** The route's own error codes, for the OpenAPI file. */
    errorCodes?: ServerErrorCode[];
  }

  interface FastifyRequest {
    /** Set on routes that have `access`. */
    device: Device;
    /** Set on routes whose `access` is `cashier`. */
    cashier: Cashier;
  }
}

function authenticateDevice(state: ServerState, request: FastifyRequest): Device {
  const [, token = ''] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const deviceId = requireRow(state.deviceIdsByToken.get(token), 'device_revoked');
  return requireRow(state.devices.get(deviceId), 'device_revoked');
}

function authenticateCashier(state: ServerState, request: FastifyRequest): Cashier {
  const session = state.authSessionsByToken.get(String(request.headers['x-session-token']));
  if (session?.deviceId !== request.device.id || session.expiresAtMs <= Date.now()) {
    throw new ApiError('session_expired');
  }
  return requireRow(state.cashiers.get(session.cashierId), 'session_expired');
}

/** Enforces each route's `access` and `feature`. */
export function addAccessControl(app: FastifyInstance, state: ServerState): void {
  app.decorateRequest('device');
  app.decorateRequest('cashier');
  app.addHook('preValidation', async request => {
    const { access, feature } = request.routeOptions.config;
    if (feature && !hasFeature(state.getStoreProfile(), feature)) {
      throw new ApiError('not_found');
    }
    if (access) {
      request.device = authenticateDevice(state, request);
    }
    if (access === 'cashier') {
      request.cashier = authenticateCashier(state, request);
    }
  });
}
