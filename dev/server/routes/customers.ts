import {
  customerListSchema,
  customerQuerySchema,
  customerSchema,
} from '../../../src/api/schemas/customers';
import { requireRow } from '../errors';
import { searchCustomers } from '../rules/customerSearch';
import { idParamsSchema, type RoutePlugin } from './routePlugin';

export const customerRoutes: RoutePlugin = async (app, { state }) => {
  app.get('/customers', {
    config: { access: 'cashier' },
    schema: {
      operationId: 'searchCustomers',
      summary: 'Search customers',
      querystring: customerQuerySchema,
      response: { 200: customerListSchema },
    },
    handler: async ({ query }) => ({
      customers: searchCustomers(state.customers.list(), query.query),
    }),
  });

  app.get('/customers/:id', {
    config: { access: 'cashier', errorCodes: ['not_found'] },
    schema: {
      operationId: 'getCustomer',
      summary: 'Read a customer',
      params: idParamsSchema,
      response: { 200: customerSchema },
    },
    handler: async ({ params }) => requireRow(state.customers.get(params.id)),
  });
};
