import {
  claimRequestSchema,
  deleteHeldCartQuerySchema,
  heldCartAcknowledgementSchema,
  heldCartListSchema,
  heldCartSchema,
} from '../../../src/api/schemas/heldCarts';
import { ApiError } from '../errors';
import { claimCart, deleteCart, holdCart, isAvailableTo } from '../rules/heldCarts';
import { idParamsSchema, type RoutePlugin } from './routePlugin';

export const heldCartRoutes: RoutePlugin = async (app, { state }) => {
  app.get('/held-carts', {
    config: { access: 'cashier' },
    schema: {
      operationId: 'listHeldCarts',
      summary: 'List the held carts that no other device has claimed',
      response: { 200: heldCartListSchema },
    },
    handler: async ({ device }) => ({
      carts: state.heldCarts
        .list()
        .filter(record => isAvailableTo(record, device.id))
        .map(record => record.cart)
        .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
    }),
  });

  app.put('/held-carts/:id', {
    config: { access: 'device' },
    schema: {
      operationId: 'holdCart',
      summary: 'Store a held cart',
      params: idParamsSchema,
      body: heldCartSchema,
      response: { 200: heldCartAcknowledgementSchema },
    },
    handler: async ({ params, body, device }) => {
      if (body.id !== params.id) {
        throw new ApiError('invalid_request');
      }
      holdCart(state, device.id, body);
      return { id: params.id };
    },
  });

  app.post('/held-carts/:id/claim', {
    config: { access: 'cashier', errorCodes: ['revision_conflict', 'cart_already_sold'] },
    schema: {
      operationId: 'claimHeldCart',
      summary: 'Claim a held cart for this device',
      params: idParamsSchema,
      body: claimRequestSchema,
      response: { 200: heldCartSchema },
    },
    handler: async ({ params, body, device }) =>
      claimCart(state, device.id, params.id, body.revision),
  });

  app.delete('/held-carts/:id', {
    config: { access: 'cashier', errorCodes: ['revision_conflict', 'cart_already_sold'] },
    schema: {
      operationId: 'deleteHeldCart',
      summary: 'Delete a held cart',
      params: idParamsSchema,
      querystring: deleteHeldCartQuerySchema,
      response: { 200: heldCartAcknowledgementSchema },
    },
    handler: async ({ params, query, device }) => {
      deleteCart(state, device.id, params.id, query.revision);
      return { id: params.id };
    },
  });
};
