import { auditBatchResponseSchema, auditBatchSchema } from '../../../src/api/schemas/auditEvents';
import type { RoutePlugin } from './routePlugin';

export const auditEventRoutes: RoutePlugin = async (app, { state }) => {
  app.post('/audit-events', {
    config: { access: 'device', feature: 'audit_events' },
    schema: {
      operationId: 'recordAuditEvents',
      summary: 'Record a batch of audit events',
      body: auditBatchSchema,
      response: { 200: auditBatchResponseSchema },
    },
    handler: async ({ body }) => {
      body.events
        .filter(({ id }) => !state.auditEvents.get(id))
        .forEach(event => state.auditEvents.set(event.id, event));
      return { receivedCount: body.events.length };
    },
  });
};
