import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idSchema } from '../../../src/api/schemas/primitives';
import type { ServerState } from '../state/serverState';

export const API_PREFIX = '/api/v1';

export type RoutePlugin = FastifyPluginAsyncZod<{ state: ServerState }>;

export const idParamsSchema = z.object({ id: idSchema });
