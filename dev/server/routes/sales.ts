import { z } from 'zod';
import { idSchema } from '../../../src/api/schemas/primitives';
import {
  cancelAttemptResponseSchema,
  saleListQuerySchema,
  salePageSchema,
  saleRequestSchema,
  saleSchema,
  saleWithRefundsSchema,
} from '../../../src/api/schemas/sales';
import { requireSaleWithRefunds } from '../rules/refundValidation';
import { cancelAttempt, submitSale } from '../rules/sales';
import { searchSales } from '../rules/saleSearch';
import { idParamsSchema, type RoutePlugin } from './routePlugin';

export const saleRoutes: RoutePlugin = async (app, { state }) => {
  app.post('/sales', {
    config: {
      access: 'cashier',
      errorCodes: [
        'approval_required',
        'attempt_cancelled',
        'cart_already_sold',
        'register_closed',
        'insufficient_points',
        'rule_unavailable',
        'reward_unavailable',
        'totals_mismatch',
        'invalid_tenders',
        'unknown_cashier',
        'unknown_customer',
        'attempt_reused',
      ],
    },
    schema: {
      operationId: 'submitSale',
      summary: 'Submit a sale attempt',
      headers: z.looseObject({ 'idempotency-key': idSchema.describe('The cart id.') }),
      body: saleRequestSchema,
      response: { 200: saleSchema },
    },
    handler: async ({ headers, body, device }) =>
      submitSale(state, device, headers['idempotency-key'], body),
  });

  app.post('/sale-attempts/:attemptId/cancel', {
    config: { access: 'cashier' },
    schema: {
      operationId: 'cancelSaleAttempt',
      summary: 'Cancel a sale attempt, unless it was recorded',
      params: z.object({ attemptId: idSchema }),
      response: { 200: cancelAttemptResponseSchema },
    },
    handler: async ({ params: { attemptId } }) => ({
      attemptId,
      sale: cancelAttempt(state, attemptId),
    }),
  });

  app.get('/sales', {
    config: { access: 'cashier', feature: 'recent_sales' },
    schema: {
      operationId: 'listSales',
      summary: 'List sales, newest first',
      querystring: saleListQuerySchema,
      response: { 200: salePageSchema },
    },
    handler: async ({ query }) => searchSales(state, query.query ?? '', query.cursor),
  });

  app.get('/sales/:id', {
    config: { access: 'cashier', feature: 'recent_sales' },
    schema: {
      operationId: 'getSale',
      summary: 'Read a sale',
      params: idParamsSchema,
      response: { 200: saleWithRefundsSchema },
    },
    handler: async ({ params }) => requireSaleWithRefunds(state, params.id),
  });
};
