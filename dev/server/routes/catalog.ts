import { catalogPageSchema, catalogQuerySchema } from '../../../src/api/schemas/catalog';
import type { RoutePlugin } from './routePlugin';

export const catalogRoutes: RoutePlugin = async (app, { state }) => {
  app.get('/catalog', {
    config: { access: 'device', errorCodes: ['cursor_expired'] },
    schema: {
      operationId: 'getCatalogPage',
      summary: 'Read a page of catalog changes',
      querystring: catalogQuerySchema,
      response: { 200: catalogPageSchema },
    },
    handler: async ({ query }) => ({
      ...state.catalog.readPage(query.cursor),
      pricingRules: state.rules.list(),
      loyaltyRewards: state.rewards.list(),
      storeProfile: state.getStoreProfile(),
    }),
  });
};
