import { randomUUID } from 'node:crypto';
import {
  healthResponseSchema,
  pairRequestSchema,
  pairResponseSchema,
} from '../../../src/api/schemas/pairing';
import { EXPIRED_PAIRING_CODE, PAIRING_CODE } from '../../fixtures';
import { ApiError } from '../errors';
import { createAttemptLimiter } from '../rules/attemptLimiter';
import type { RoutePlugin } from './routePlugin';

function verifyPairingCode(pairingCode: string): void {
  if (pairingCode === EXPIRED_PAIRING_CODE) {
    throw new ApiError('pairing_code_expired');
  }
  if (pairingCode !== PAIRING_CODE) {
    throw new ApiError('invalid_pairing_code');
  }
}

export const pairingRoutes: RoutePlugin = async (app, { state }) => {
  const limitAttempts = createAttemptLimiter();

  app.get('/health', {
    schema: {
      operationId: 'getHealth',
      summary: 'Check the connection',
      response: { 200: healthResponseSchema },
    },
    handler: async () => ({ serverId: state.serverId, serverTime: new Date().toISOString() }),
  });

  app.post('/pair', {
    config: { errorCodes: ['invalid_pairing_code', 'pairing_code_expired', 'too_many_attempts'] },
    schema: {
      operationId: 'pairDevice',
      summary: 'Pair a device',
      body: pairRequestSchema,
      response: { 200: pairResponseSchema },
    },
    handler: async ({ body: { pairingCode, deviceId, deviceName } }) => {
      limitAttempts(deviceId, () => verifyPairingCode(pairingCode));
      const deviceToken = state.devices.get(deviceId)?.token ?? randomUUID();
      state.devices.set(deviceId, { id: deviceId, name: deviceName, token: deviceToken });
      state.deviceIdsByToken.set(deviceToken, deviceId);
      return { deviceToken, storeName: state.getStoreProfile().name, serverId: state.serverId };
    },
  });
};
