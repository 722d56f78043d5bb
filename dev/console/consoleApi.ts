import { fastify, type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { FakeStore } from '../fakeStore';
import { isSameOrigin } from '../preview/isSameOrigin';
import { PRINTER_FAULTS } from '../printer/fakePrinter';
import {
  commandSchema,
  CONSOLE_API_PREFIX,
  type Command,
  type ConsoleState,
  type ServerFaultName,
} from './protocol';
import { SERVER_FAULT_RULES } from './serverFaults';

const MAX_RECEIPT_COUNT = 10;
const MAX_PRODUCT_COUNT = 100;

/** The console's two routes, as an app that does not listen by itself. */
export function createConsoleApi(store: FakeStore): FastifyInstance {
  const { server, printer } = store;
  let serverFault: ServerFaultName | null = null;

  function getState(productQuery: string): ConsoleState {
    const term = productQuery.trim().toLowerCase();
    return {
      server: {
        address: `${server.host}:${server.port}`,
        isOn: server.isRunning(),
        fault: serverFault,
      },
      printer: {
        address: `${printer.host}:${printer.port}`,
        isOn: printer.isRunning,
        faults: [...printer.faults],
      },
      drawerPulseCount: printer.drawerPulseCount,
      receiptCount: printer.receipts.length,
      receipts: printer.receipts.slice(-MAX_RECEIPT_COUNT).reverse(),
      products: server
        .listProducts()
        .filter(({ name }) => name.toLowerCase().includes(term))
        .sort((first, second) => (first.id < second.id ? -1 : 1))
        .slice(0, MAX_PRODUCT_COUNT),
    };
  }

  function setServerFault(fault: ServerFaultName | null): void {
    serverFault = fault;
    server.clearFaults();
    if (fault) {
      server.addFault(SERVER_FAULT_RULES[fault]);
    }
  }

  async function runCommand(command: Command): Promise<void> {
    switch (command.type) {
      case 'set_power':
        return command.isOn ? store[command.device].start() : store[command.device].stop();
      case 'set_printer_fault':
        return printer.setFault(z.enum(PRINTER_FAULTS).parse(command.fault), command.isActive);
      case 'set_server_fault':
        return setServerFault(command.fault);
      case 'expire_sessions':
        return server.expireSessions();
      case 'revoke_devices':
        return server.revokeDevice();
      case 'seed_open_shifts':
        return server.seedOpenShifts();
      case 'update_product':
        return server.updateProduct(command.productId, command.changes);
    }
  }

  const app = fastify().withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);

  // It sends no CORS header, so a page of another origin cannot read the response.
  app.get(
    `${CONSOLE_API_PREFIX}/state`,
    { schema: { querystring: z.object({ productQuery: z.string().default('') }) } },
    async request => getState(request.query.productQuery),
  );

  app.post(
    `${CONSOLE_API_PREFIX}/commands`,
    { schema: { body: commandSchema } },
    async (request, reply) => {
      if (!isSameOrigin(request.headers)) {
        return reply.code(403).send({ message: 'Commands must come from the console page' });
      }
      await runCommand(request.body);
      return reply.code(204).send();
    },
  );

  return app;
}
