import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyContextConfig } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { addRoutes, createApp } from '../dev/server/app';
import { ERRORS } from '../dev/server/errors';
import { API_PREFIX } from '../dev/server/routes/routePlugin';
import { createServerState } from '../dev/server/state/serverState';
import { cashMovementSchema } from '../src/api/schemas/cashMovements';
import { loyaltyRewardSchema, pricingRuleSchema, productSchema } from '../src/api/schemas/catalog';
import { customerSchema } from '../src/api/schemas/customers';
import { errorResponseSchema } from '../src/api/schemas/error';
import { serverEventSchema } from '../src/api/schemas/events';
import { heldCartSchema } from '../src/api/schemas/heldCarts';
import { lineSchema } from '../src/api/schemas/pricing';
import { registerSessionSchema, registerSummarySchema } from '../src/api/schemas/registerSessions';
import { saleSchema, tenderSchema } from '../src/api/schemas/sales';
import { storeProfileSchema } from '../src/api/schemas/storeProfile';
import type { ServerErrorCode } from '../src/utils/errorCodes';

const OUTPUT_PATH = resolve(__dirname, '../docs/openapi.json');

const NAMED_SCHEMAS = {
  CartLine: lineSchema,
  CashMovement: cashMovementSchema,
  Customer: customerSchema,
  Error: errorResponseSchema,
  HeldCart: heldCartSchema,
  LoyaltyReward: loyaltyRewardSchema,
  PricingRule: pricingRuleSchema,
  Product: productSchema,
  RegisterSession: registerSessionSchema,
  RegisterSummary: registerSummarySchema,
  Sale: saleSchema,
  ServerEvent: serverEventSchema,
  StoreProfile: storeProfileSchema,
  Tender: tenderSchema,
};

const SECURITY_BY_ACCESS: Record<'device' | 'cashier', Record<string, string[]>> = {
  device: { deviceToken: [] },
  cashier: { deviceToken: [], sessionToken: [] },
};

const EVENT_STREAM_RESPONSE = {
  description: 'Each event has an `event` field and a JSON `data` field.',
  content: { 'text/event-stream': { schema: serverEventSchema } },
};

function listErrorCodes(config: FastifyContextConfig, hasInput: boolean): ServerErrorCode[] {
  const impliedCodes: (ServerErrorCode | false)[] = [
    hasInput && 'invalid_request',
    config.access !== undefined && 'device_revoked',
    config.access === 'cashier' && 'session_expired',
    config.feature !== undefined && 'not_found',
  ];
  return [...impliedCodes.filter(code => code !== false), ...(config.errorCodes ?? [])];
}

function describeErrors(codes: readonly ServerErrorCode[]): Record<number, unknown> {
  const responses: Record<number, unknown> = {};
  for (const [status] of codes.map(code => ERRORS[code])) {
    responses[status] = {
      description: codes.filter(code => ERRORS[code][0] === status).join(', '),
      content: { 'application/json': { schema: errorResponseSchema } },
    };
  }
  return responses;
}

/** Adds the security and the error responses that a route's `config` implies. */
const transformRoute: SwaggerTransform = input => {
  const { schema, route } = input;
  const config: FastifyContextConfig = route.config ?? {};
  const hasInput = Boolean(schema.body ?? schema.querystring ?? schema.params);
  const successResponse = schema.response ?? { 200: EVENT_STREAM_RESPONSE };
  return jsonSchemaTransform({
    ...input,
    schema: {
      ...schema,
      description: config.feature && `Optional: part of the \`${config.feature}\` feature.`,
      security: config.access ? [SECURITY_BY_ACCESS[config.access]] : [],
      response: { ...successResponse, ...describeErrors(listErrorCodes(config, hasInput)) },
    },
  });
};

/** Drops `additionalProperties: false`, because the app ignores unknown fields. */
function omitClosedObjects(key: string, value: unknown): unknown {
  return key === 'additionalProperties' && value === false ? undefined : value;
}

async function generateDocument(): Promise<string> {
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) {
    z.globalRegistry.add(schema, { ...schema.meta(), id });
  }
  const state = createServerState({});
  const app = createApp(state);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Tillway admin API',
        version: '1',
        description: "What a store's admin server implements. admin-api.md gives the semantics.",
      },
      servers: [{ url: API_PREFIX }],
      components: {
        securitySchemes: {
          deviceToken: { type: 'http', scheme: 'bearer', description: 'From POST /pair.' },
          sessionToken: {
            type: 'apiKey',
            in: 'header',
            name: 'X-Session-Token',
            description: 'From POST /sign-in.',
          },
        },
      },
    },
    transform: transformRoute,
    transformObject: jsonSchemaTransformObject,
  });
  addRoutes(app, state);
  await app.ready();
  return `${JSON.stringify(app.swagger(), omitClosedObjects, 2)}\n`;
}

async function main(): Promise<void> {
  const document = await generateDocument();
  if (!process.argv.includes('--check')) {
    writeFileSync(OUTPUT_PATH, document);
  } else if (!existsSync(OUTPUT_PATH) || readFileSync(OUTPUT_PATH, 'utf8') !== document) {
    console.error('docs/openapi.json is stale. Run `npm run openapi`.');
    process.exitCode = 1;
  }
}

main();
