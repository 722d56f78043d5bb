import cors from '@fastify/cors';
import { fastify, type FastifyError, type FastifyInstance } from 'fastify';
import { fastifyPlugin } from 'fastify-plugin';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { addAccessControl } from './access';
import { ApiError, HttpError } from './errors';
import { auditEventRoutes } from './routes/auditEvents';
import { authRoutes } from './routes/auth';
import { cashMovementRoutes } from './routes/cashMovements';
import { catalogRoutes } from './routes/catalog';
import { customerRoutes } from './routes/customers';
import { eventRoutes } from './routes/events';
import { heldCartRoutes } from './routes/heldCarts';
import { pairingRoutes } from './routes/pairing';
import { refundRoutes } from './routes/refunds';
import { registerSessionRoutes } from './routes/registerSessions';
import { API_PREFIX } from './routes/routePlugin';
import { saleRoutes } from './routes/sales';
import type { ServerState } from './state/serverState';

/** Fits 2,000 lines whose names have 1,000 characters of 6 bytes each. */
const BODY_LIMIT_BYTES = 16 * 1024 * 1024;

/** Fits an id of 200 characters after percent-encoding. */
const MAX_PARAM_LENGTH = 2_000;

const ROUTE_PLUGINS = [
  pairingRoutes,
  authRoutes,
  catalogRoutes,
  eventRoutes,
  customerRoutes,
  heldCartRoutes,
  registerSessionRoutes,
  cashMovementRoutes,
  auditEventRoutes,
  saleRoutes,
  refundRoutes,
];

function toHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.statusCode && error.statusCode < 500) {
    const message = `The store server could not read this request (${error.message}).`;
    return new ApiError('invalid_request', { message });
  }
  console.error(error);
  return new ApiError('internal_error');
}

/** Creates the app without routes, so that a caller can add hooks and plugins before them. */
export function createApp(state: ServerState): FastifyInstance {
  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    forceCloseConnections: true,
    exposeHeadRoutes: false,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    // The default for allowedHeaders reflects those that the preflight names.
    maxAge: 600,
  });
  app.setErrorHandler<FastifyError | HttpError>(async (error, _request, reply) => {
    const { statusCode, body } = toHttpError(error);
    return reply.code(statusCode).send(body);
  });
  app.setNotFoundHandler(async () => {
    throw new ApiError('not_found');
  });
  app.addHook('onSend', async (_request, reply) => {
    state.commit();
    reply.header('cache-control', 'no-store');
  });
  return app;
}

export function addRoutes(app: FastifyInstance, state: ServerState): void {
  async function addApiRoutes(api: FastifyInstance): Promise<void> {
    for (const addPluginRoutes of ROUTE_PLUGINS) {
      await addPluginRoutes(api.withTypeProvider<ZodTypeProvider>(), { state });
    }
  }

  addAccessControl(app, state);
  // One named plugin, because Fastify searches the module cache for the name of any other.
  const plugin = fastifyPlugin(addApiRoutes, { name: 'api', encapsulate: true });
  app.register(plugin, { prefix: API_PREFIX });
}
