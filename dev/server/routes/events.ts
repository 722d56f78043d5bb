import type { RoutePlugin } from './routePlugin';

export const eventRoutes: RoutePlugin = async (app, { state }) => {
  app.get('/events', {
    config: { access: 'device', errorCodes: ['events_unavailable'] },
    schema: { operationId: 'streamEvents', summary: 'Open the stream of server-sent events' },
    handler: async ({ device }, reply) => {
      const stream = state.events.openStream(device.id);
      return reply.type('text/event-stream; charset=utf-8').send(stream);
    },
  });
};
