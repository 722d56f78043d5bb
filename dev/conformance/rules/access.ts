import { expect } from 'expect';
import { approvalResponseSchema } from '../../../src/api/schemas/auth';
import { healthResponseSchema, pairResponseSchema } from '../../../src/api/schemas/pairing';
import { listsFeature } from '../client/catalog';
import {
  buildPairRequest,
  closeSession,
  pairDevice,
  readSession,
  signIn,
  signInManager,
} from '../client/register';
import { expectError, readBody } from '../client/responses';
import { requirePrecondition, type ConformanceRule, type RuleGroup } from '../rule';

const WRONG_PIN = '908172';
const MAX_WRONG_PIN_COUNT = 50;
const APP_PIN_TRY_COUNT = 5;
const UNKNOWN_TOKEN = 'unknown-token';

const FEATURE_PATHS = [
  ['recent_sales', '/sales'],
  ['cash_movements', '/register-sessions/:id/cash-movements'],
  ['shift_report', '/register-sessions/:id/report'],
  ['refunds', '/refunds'],
] as const;

export const accessRules: RuleGroup = {
  name: 'Access',
  rules: [
    {
      name: '/health and /pair return one serverId',
      quote: '`serverId`, which never changes, and `serverTime`',
      async check({ anonymousClient, register }) {
        const { pairRequest } = register.device;
        const health = await anonymousClient.sendRequest('GET', '/health');
        const pairing = await anonymousClient.sendRequest('POST', '/pair', pairRequest);
        expect(readBody(health, healthResponseSchema).serverId).toBe(
          readBody(pairing, pairResponseSchema).serverId,
        );
      },
    },
    {
      name: 'a repeated pairing returns the same token',
      quote: 'A repeated `/pair` returns the same token.',
      async check({ anonymousClient, register: { device } }) {
        const { deviceToken } = await pairDevice(anonymousClient, device.pairRequest);
        // A comparison of the tokens themselves would print them.
        expect({ isSameToken: deviceToken === device.deviceToken }).toEqual({ isSameToken: true });
      },
    },
    {
      name: 'refuses a wrong pairing code',
      quote: '`invalid_credentials`, `invalid_pairing_code`, `pairing_code_expired`',
      async check({ anonymousClient }) {
        const response = await anonymousClient.sendRequest('POST', '/pair', buildPairRequest('0'));
        expectError(response, 403, 'invalid_pairing_code');
      },
    },
    ...['/catalog', '/events'].map<ConformanceRule>(path => ({
      name: `${path} refuses an unknown device token`,
      quote: '`device_revoked`, also for an unknown token',
      async check({ anonymousClient }) {
        const client = anonymousClient.addHeaders({ authorization: `Bearer ${UNKNOWN_TOKEN}` });
        expectError(await client.sendRequest('GET', path), 401, 'device_revoked');
      },
    })),
    ...['/held-carts', '/customers?query='].map<ConformanceRule>(path => ({
      name: `${path} refuses an unknown session token`,
      quote: 'A _cashier_ route also needs `X-Session-Token`.',
      async check({ register }) {
        const client = register.addHeaders({ 'x-session-token': UNKNOWN_TOKEN });
        expectError(await client.sendRequest('GET', path), 401, 'session_expired');
      },
    })),
    {
      name: 'signs in by username and password, and returns the open register session',
      quote: "The cashier, a session token and the device's open register session",
      async check({ register }) {
        const credentials = requirePrecondition(register.target.credentials, '--username');
        const { registerSession } = await signIn(register.device, credentials);
        expect(registerSession).toMatchObject({ id: register.sessionId, status: 'open' });
      },
    },
    {
      name: 'a session token outlasts another sign-in',
      quote: 'A sign-in leaves earlier session tokens valid until they expire.',
      async check({ register }) {
        await signInManager(register);
        expect(await readSession(register)).toMatchObject({ id: register.sessionId });
      },
    },
    {
      name: 'gives a cashier no approval without a PIN',
      quote: "An approval needs a manager's `pin`, which a signed-in manager omits.",
      async check({ register }) {
        const request = { approvalType: 'settings' };
        const response = await register.sendRequest('POST', '/approvals', request);
        expectError(response, 403, 'approval_required');
      },
    },
    {
      name: "gives no approval for a cashier's PIN",
      quote: "An approval needs a manager's `pin`, which a signed-in manager omits.",
      async check({ register }) {
        const request = { approvalType: 'settings', pin: register.target.cashierPin };
        const response = await register.sendRequest('POST', '/approvals', request);
        expectError(response, 403, 'invalid_credentials');
      },
    },
    {
      name: 'gives a signed-in manager an approval without a PIN',
      quote: "An approval needs a manager's `pin`, which a signed-in manager omits.",
      async check({ register }) {
        const manager = await signInManager(register);
        const request = { approvalType: 'settings' };
        const response = await manager.sendRequest('POST', '/approvals', request);
        expect(readBody(response, approvalResponseSchema).managerName).toBe(manager.cashier.name);
      },
    },
    ...FEATURE_PATHS.map<ConformanceRule>(([feature, path]) => ({
      name: `${path} answers 404 without ${feature}`,
      quote:
        'The app hides each feature that `storeProfile.features` does not list, and its routes answer 404.',
      async check({ register }) {
        requirePrecondition(
          !listsFeature(register.catalog, feature),
          `a server without ${feature}`,
        );
        const response = await register.sendRequest('GET', path.replace(':id', register.sessionId));
        expect(response.status).toBe(404);
      },
    })),
  ],
};

/** Runs last, because it locks the second device out. */
export const attemptLimitRules: RuleGroup = {
  name: 'Attempt limit',
  rules: [
    {
      name: `answers 429 after ${APP_PIN_TRY_COUNT} to ${MAX_WRONG_PIN_COUNT} wrong PINs`,
      quote:
        "Limit wrong PINs, passwords and pairing codes per device with 429, more loosely than the app's 5 tries",
      async check({ otherRegister }) {
        await closeSession(otherRegister);
        const sendWrongPin = () =>
          otherRegister.sendRequest('POST', '/sign-in', { pin: WRONG_PIN });
        let failureCount = 0;
        let response = await sendWrongPin();
        while (response.status !== 429 && failureCount < MAX_WRONG_PIN_COUNT) {
          expectError(response, 403, 'invalid_credentials');
          failureCount += 1;
          response = await sendWrongPin();
        }
        expectError(response, 429, 'too_many_attempts');
        expect(failureCount).toBeGreaterThanOrEqual(APP_PIN_TRY_COUNT);
      },
    },
  ],
};
