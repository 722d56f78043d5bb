import {
  customerEnrollmentSchema,
  customerListSchema,
  customerQuerySchema,
  customerSchema,
} from '../../../src/api/schemas/customers';
import { findExistingCustomer } from '../../../src/domain/customer/findExistingCustomer';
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

  app.put('/customers/:id', {
    config: { access: 'cashier', feature: 'customer_enrollment' },
    schema: {
      operationId: 'enrollCustomer',
      summary: 'Create a customer, or return the one who has this id, card or phone number',
      params: idParamsSchema,
      body: customerEnrollmentSchema,
      response: { 200: customerSchema },
    },
    async handler({ params: { id }, body }) {
      const existing =
        state.customers.get(id) ?? findExistingCustomer(state.customers.list(), body);
      if (existing) {
        return existing;
      }
      const customer = { ...body, id, loyaltyPoints: 0 };
      state.customers.set(id, customer);
      return customer;
    },
  });
};
