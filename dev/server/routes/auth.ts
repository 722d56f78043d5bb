import { randomUUID } from 'node:crypto';
import {
  approvalRequestSchema,
  approvalResponseSchema,
  signInRequestSchema,
  signInResponseSchema,
  type SignInRequest,
} from '../../../src/api/schemas/auth';
import type { Cashier } from '../../../src/domain/auth/cashier';
import { LOGINS } from '../../fixtures';
import { ApiError, requireRow } from '../errors';
import { grantApproval } from '../rules/approvals';
import { createAttemptLimiter } from '../rules/attemptLimiter';
import { findOpenRegister } from '../rules/registers';
import type { RoutePlugin } from './routePlugin';

function verifyCredentials(credentials: SignInRequest): Cashier {
  if ('pin' in credentials) {
    return requireRow(
      LOGINS.find(({ pin }) => pin === credentials.pin),
      'invalid_credentials',
    );
  }
  const login = LOGINS.find(
    ({ username }) => username === credentials.username.trim().toLowerCase(),
  );
  if (login?.password !== credentials.password) {
    throw new ApiError('invalid_credentials', { message: 'Wrong username or password.' });
  }
  return login;
}

function verifyManagerPin(pin: string): Cashier {
  const manager = LOGINS.find(login => login.isManager && login.pin === pin);
  return requireRow(manager, 'invalid_credentials');
}

export const authRoutes: RoutePlugin = async (app, { state }) => {
  // One limit, because both routes tell whether a PIN is a manager's.
  const limitAttempts = createAttemptLimiter();

  app.post('/sign-in', {
    config: { access: 'device', errorCodes: ['invalid_credentials', 'too_many_attempts'] },
    schema: {
      operationId: 'signIn',
      summary: 'Sign a cashier in',
      body: signInRequestSchema,
      response: { 200: signInResponseSchema },
    },
    handler: async ({ body, device }) => {
      const { id, name, isManager } = limitAttempts(device.id, () => verifyCredentials(body));
      const sessionToken = randomUUID();
      const expiresAtMs = Date.now() + state.sessionLifetimeMs;
      state.authSessionsByToken.set(sessionToken, {
        cashierId: id,
        deviceId: device.id,
        expiresAtMs,
      });
      return {
        cashier: { id, name, isManager },
        sessionToken,
        expiresAt: new Date(expiresAtMs).toISOString(),
        registerSession: findOpenRegister(state, device.id) ?? null,
      };
    },
  });

  app.post('/approvals', {
    config: {
      access: 'cashier',
      errorCodes: ['invalid_credentials', 'approval_required', 'too_many_attempts'],
    },
    schema: {
      operationId: 'createApproval',
      summary: 'Get the approval of a manager',
      body: approvalRequestSchema,
      response: { 200: approvalResponseSchema },
    },
    handler: async ({ body, device, cashier }) => {
      const { pin } = body;
      const approver = pin ? limitAttempts(device.id, () => verifyManagerPin(pin)) : cashier;
      if (!approver.isManager) {
        throw new ApiError('approval_required');
      }
      return { approvalId: grantApproval(state, body, approver), managerName: approver.name };
    },
  });
};
