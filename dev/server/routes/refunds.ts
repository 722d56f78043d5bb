import { z } from 'zod';
import { idSchema } from '../../../src/api/schemas/primitives';
import {
  cancelRefundResponseSchema,
  refundPageSchema,
  refundRequestSchema,
  refundSchema,
} from '../../../src/api/schemas/refunds';
import { saleListQuerySchema } from '../../../src/api/schemas/sales';
import { requireRow } from '../errors';
import { searchRefunds } from '../rules/recordSearch';
import { cancelRefundAttempt, recordRefund } from '../rules/refunds';
import { idParamsSchema, type RoutePlugin } from './routePlugin';

export const refundRoutes: RoutePlugin = async (app, { state }) => {
  app.post('/refunds', {
    config: {
      access: 'cashier',
      feature: 'refunds',
      errorCodes: [
        'approval_required',
        'not_found',
        'attempt_cancelled',
        'refund_conflict',
        'register_closed',
        'not_refundable',
        'totals_mismatch',
        'unknown_cashier',
      ],
    },
    schema: {
      operationId: 'submitRefund',
      summary: 'Submit a refund attempt',
      body: refundRequestSchema,
      response: { 200: refundSchema },
    },
    handler: async ({ body, device }) => recordRefund(state, device.id, body),
  });

  app.post('/refund-attempts/:attemptId/cancel', {
    config: { access: 'cashier', feature: 'refunds' },
    schema: {
      operationId: 'cancelRefundAttempt',
      summary: 'Cancel a refund attempt, unless it was recorded',
      params: z.object({ attemptId: idSchema }),
      response: { 200: cancelRefundResponseSchema },
    },
    handler: async ({ params: { attemptId } }) => ({
      attemptId,
      refund: cancelRefundAttempt(state, attemptId),
    }),
  });

  app.get('/refunds', {
    config: { access: 'cashier', feature: 'refunds' },
    schema: {
      operationId: 'listRefunds',
      summary: 'List refunds, newest first',
      querystring: saleListQuerySchema,
      response: { 200: refundPageSchema },
    },
    handler: async ({ query }) => searchRefunds(state, query.query ?? '', query.cursor),
  });

  app.get('/refunds/:id', {
    config: { access: 'cashier', feature: 'refunds' },
    schema: {
      operationId: 'getRefund',
      summary: 'Read a refund',
      params: idParamsSchema,
      response: { 200: refundSchema },
    },
    handler: async ({ params }) => requireRow(state.refunds.get(params.id)).refund,
  });
};
