import { Readable } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest, InjectOptions } from 'fastify';
import { z } from 'zod';
import { ApiError, HttpError } from '../errors';
import { API_PREFIX } from '../routes/routePlugin';
import { createRejection } from '../rules/sales';
import type { ServerState } from '../state/serverState';
import type { Fault, FaultPlan, ReceivedRequest } from './fault';
import type { LateRequests } from './lateRequests';

const MAX_LOG_LENGTH = 1_000;
const OVERSIZED_BODY_BYTES = 64 * 1024 * 1024;

/** Marks a late or duplicate delivery, which is neither logged nor given another fault. */
const REDELIVERY_HEADER = 'x-redelivery';

/** A 401, a 429 and a 5xx are never the outcome of a sale attempt. */
const NON_OUTCOME_STATUSES = [401, 429];

const attemptBodySchema = z.object({ attemptId: z.string() });
const writeMethodSchema = z.enum(['POST', 'PUT', 'DELETE']);

export interface LoggedRequest extends ReceivedRequest {
  fault?: Fault;
  /** Set once the server has produced a response, whether or not the client receives it. */
  status?: number;
}

interface FaultContext {
  state: ServerState;
  plan: FaultPlan;
  lateRequests: LateRequests;
  requestLog: LoggedRequest[];
}

function describeRequest(request: FastifyRequest): ReceivedRequest {
  const { method, query, headers, body } = request;
  const path = request.url.replace(API_PREFIX, '').replace(/\?.*/, '');
  const route = request.routeOptions.url?.replace(API_PREFIX, '') ?? path;
  return { method, path, route, query, headers, body };
}

/** Handles a copy of `request` and discards the response. A read has no effect to repeat. */
async function redeliver(app: FastifyInstance, request: FastifyRequest): Promise<void> {
  const method = writeMethodSchema.safeParse(request.method).data;
  if (method && app.server.listening) {
    const headers: InjectOptions['headers'] = { ...request.headers, [REDELIVERY_HEADER]: 'true' };
    delete headers['content-length'];
    await app.inject({ method, url: request.url, headers, payload: JSON.stringify(request.body) });
  }
}

function dropConnection(reply: FastifyReply): void {
  reply.hijack();
  reply.raw.destroy();
}

/** Returns the error to send. For a new sale attempt it also becomes the stored outcome. */
function rejectRequest(
  state: ServerState,
  request: FastifyRequest,
  { status, code, message }: Extract<Fault, { type: 'reject' }>,
): HttpError {
  const attemptId = attemptBodySchema.safeParse(request.body).data?.attemptId;
  const isOutcome = status < 500 && !NON_OUTCOME_STATUSES.includes(status);
  if (!attemptId || !isOutcome || state.attempts.get(attemptId)) {
    return new HttpError(status, { code, message });
  }
  const error = new HttpError(status, { code, message, attemptId });
  state.attempts.set(attemptId, createRejection(String(request.headers['idempotency-key']), error));
  return error;
}

/** Returns the body to send in place of `body`, or undefined when `fault` leaves it unchanged. */
function replaceBody(fault: Fault, reply: FastifyReply, body: string): string | undefined {
  switch (fault.type) {
    case 'drop_response':
      reply.raw.destroy();
      return '';
    case 'error_after_commit':
      reply.code(500).type('application/json');
      return JSON.stringify(new ApiError('internal_error').body);
    case 'malformed_body':
      return '{"unexpected":true}';
    case 'truncated_body':
      return body.slice(0, body.length / 2);
    case 'html_body':
      reply.type('text/html');
      return '<!doctype html><html><body><h1>Sign in to Wi-Fi</h1></body></html>';
    case 'oversized_body':
      return body.padEnd(fault.sizeBytes ?? OVERSIZED_BODY_BYTES);
    default:
      return undefined;
  }
}

/** Logs requests and applies their faults. CORS answers a preflight before these hooks run. */
export function addFaultHooks(app: FastifyInstance, context: FaultContext): void {
  const { state, plan, lateRequests, requestLog } = context;
  const logEntries = new WeakMap<FastifyRequest, LoggedRequest>();

  app.addHook('preValidation', async (request, reply) => {
    if (request.headers[REDELIVERY_HEADER]) {
      return;
    }
    const receivedRequest = describeRequest(request);
    const fault = plan.takeFault(receivedRequest);
    const logEntry = { ...receivedRequest, fault };
    logEntries.set(request, logEntry);
    requestLog.push(logEntry);
    if (requestLog.length > MAX_LOG_LENGTH) {
      requestLog.shift();
    }

    switch (fault?.type) {
      case 'delay':
        await delay(fault.delayMs, undefined, { ref: false });
        // A server that stopped meanwhile has lost the request.
        return app.server.listening ? undefined : dropConnection(reply);
      case 'drop_request':
        return dropConnection(reply);
      case 'error_before_commit':
        throw new ApiError('internal_error');
      case 'reject':
        throw rejectRequest(state, request, fault);
      case 'proxy_error':
        if (fault.isForwarded) {
          await redeliver(app, request);
        }
        throw new HttpError(fault.status, { code: 'proxy_error', message: 'Upstream error.' });
      case 'deliver_late':
        lateRequests.add(() => redeliver(app, request), fault.delayMs);
        return dropConnection(reply);
      case 'deliver_twice':
        return redeliver(app, request);
    }
  });

  app.addHook('onSend', async (request, reply, payload) => {
    const logEntry = logEntries.get(request);
    if (!logEntry) {
      return payload;
    }
    const body = typeof payload === 'string' ? payload : '';
    const replacement = logEntry.fault && replaceBody(logEntry.fault, reply, body);
    logEntry.status = reply.statusCode;
    if (payload instanceof Readable && (replacement !== undefined || reply.raw.destroyed)) {
      payload.destroy();
      return replacement ?? '';
    }
    return replacement ?? payload;
  });
}
