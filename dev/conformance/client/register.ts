import { randomUUID } from 'node:crypto';
import {
  approvalResponseSchema,
  signInResponseSchema,
  type ApprovalRequest,
  type SignInRequest,
  type SignInResponse,
} from '../../../src/api/schemas/auth';
import type { CatalogPage } from '../../../src/api/schemas/catalog';
import { pairResponseSchema, type PairRequest } from '../../../src/api/schemas/pairing';
import {
  registerSessionSchema,
  registerSummarySchema,
} from '../../../src/api/schemas/registerSessions';
import type {
  RegisterSession,
  RegisterSummary,
} from '../../../src/domain/register/registerSession';
import type { Target } from '../target';
import type { HttpClient } from './httpClient';
import { readBody } from './responses';

const OPENING_FLOAT = 10_000;

/** A client that sends a device token. */
export interface Device extends HttpClient {
  pairRequest: PairRequest;
  deviceToken: string;
}

export type SignedInClient = HttpClient & SignInResponse;

/** A device with a signed-in cashier and a new register session, whose float is 100.00. */
export interface Register extends SignedInClient {
  device: Device;
  target: Target;
  /** As it was when the run started. */
  catalog: CatalogPage;
  sessionId: string;
  sessionPath: string;
}

export function buildPairRequest(pairingCode: string): PairRequest {
  return { pairingCode, deviceId: randomUUID(), deviceName: 'Conformance test' };
}

export async function pairDevice(client: HttpClient, pairRequest: PairRequest): Promise<Device> {
  const response = await client.sendRequest('POST', '/pair', pairRequest);
  const { deviceToken } = readBody(response, pairResponseSchema);
  const deviceClient = client.addHeaders({ authorization: `Bearer ${deviceToken}` });
  return { ...deviceClient, pairRequest, deviceToken };
}

export async function signIn(device: Device, request: SignInRequest): Promise<SignedInClient> {
  const response = await device.sendRequest('POST', '/sign-in', request);
  const session = readBody(response, signInResponseSchema);
  return { ...device.addHeaders({ 'x-session-token': session.sessionToken }), ...session };
}

export function signInManager({ device, target }: Register): Promise<SignedInClient> {
  return signIn(device, { pin: target.managerPin });
}

/** Returns the id of the manager's approval of `subject`. */
export async function grantApproval(register: Register, subject: ApprovalRequest): Promise<string> {
  const request = { ...subject, pin: register.target.managerPin };
  const response = await register.sendRequest('POST', '/approvals', request);
  return readBody(response, approvalResponseSchema).approvalId;
}

export async function openSession(
  client: HttpClient,
  id: string = randomUUID(),
  openingFloat = OPENING_FLOAT,
): Promise<RegisterSession> {
  const response = await client.sendRequest('PUT', `/register-sessions/${id}`, { openingFloat });
  return readBody(response, registerSessionSchema);
}

export async function readSession(register: Register): Promise<RegisterSummary> {
  return readBody(await register.sendRequest('GET', register.sessionPath), registerSummarySchema);
}

export async function closeSession(
  client: HttpClient & { sessionPath: string },
  countedCash = OPENING_FLOAT,
): Promise<RegisterSummary> {
  const response = await client.sendRequest('POST', `${client.sessionPath}/close`, { countedCash });
  return readBody(response, registerSummarySchema);
}

/** Signs the cashier in, and closes the register session that `device` has open, if any. */
export async function resetDevice(device: Device, target: Target): Promise<SignedInClient> {
  const client = await signIn(device, { pin: target.cashierPin });
  if (client.registerSession) {
    const sessionPath = `/register-sessions/${client.registerSession.id}`;
    await closeSession({ ...client, sessionPath });
  }
  return client;
}

export async function openRegister(
  device: Device,
  target: Target,
  catalog: CatalogPage,
): Promise<Register> {
  const client = await resetDevice(device, target);
  const { id } = await openSession(client);
  const sessionPath = `/register-sessions/${id}`;
  return { ...client, device, target, catalog, sessionId: id, sessionPath };
}
