import { shiftEventListSchema, shiftEventsQuerySchema } from '../../../src/api/schemas/auditEvents';
import {
  closeRegisterRequestSchema,
  openRegisterRequestSchema,
  registerSessionSchema,
  registerSummarySchema,
  shiftReportQuerySchema,
  shiftReportSchema,
} from '../../../src/api/schemas/registerSessions';
import type { Cashier } from '../../../src/domain/auth/cashier';
import { requireApproval } from '../rules/approvals';
import { addDifferenceApproval } from '../rules/cashDifference';
import { closeRegister, listMovements, openRegister, requireRegister } from '../rules/registers';
import { buildShiftBreakdown, listFigureEvents } from '../rules/shiftBreakdown';
import type { RegisterRecord } from '../state/records';
import type { ServerState } from '../state/serverState';
import { idParamsSchema, type RoutePlugin } from './routePlugin';

/** The figures of an open register session include the expected cash, so they need a manager. */
function requireReportAccess(
  state: ServerState,
  register: RegisterRecord,
  cashier: Cashier,
  approvalId: string | undefined,
): void {
  if (register.status === 'open' && !cashier.isManager) {
    const subject = { approvalType: 'shift_report', registerSessionId: register.id } as const;
    requireApproval(state, approvalId, subject, 'The shift report');
  }
}

export const registerSessionRoutes: RoutePlugin = async (app, { state }) => {
  app.put('/register-sessions/:id', {
    config: { access: 'cashier', errorCodes: ['not_found'] },
    schema: {
      operationId: 'openRegisterSession',
      summary: 'Open the register',
      params: idParamsSchema,
      body: openRegisterRequestSchema,
      response: { 200: registerSessionSchema },
    },
    handler: async ({ params, body, device, cashier }) =>
      openRegister(state, {
        id: params.id,
        deviceId: device.id,
        cashier,
        openingFloat: body.openingFloat,
      }),
  });

  app.get('/register-sessions/:id', {
    config: { access: 'cashier', errorCodes: ['not_found'] },
    schema: {
      operationId: 'getRegisterSession',
      summary: 'Read a register session with its sums',
      params: idParamsSchema,
      response: { 200: registerSummarySchema },
    },
    handler: async ({ params, device }) => requireRegister(state, device.id, params.id),
  });

  app.post('/register-sessions/:id/close', {
    config: { access: 'cashier', errorCodes: ['not_found', 'approval_required'] },
    schema: {
      operationId: 'closeRegisterSession',
      summary: 'Close the register',
      params: idParamsSchema,
      body: closeRegisterRequestSchema,
      response: { 200: registerSummarySchema },
    },
    handler: async ({ params, body, device, cashier }) => {
      const register = addDifferenceApproval(
        state,
        requireRegister(state, device.id, params.id),
        body,
      );
      return closeRegister(state, { closedByName: cashier.name, ...register }, body.countedCash);
    },
  });

  app.get('/register-sessions/:id/report', {
    config: { access: 'cashier', feature: 'shift_report', errorCodes: ['approval_required'] },
    schema: {
      operationId: 'getShiftReport',
      summary: 'Read the shift report',
      params: idParamsSchema,
      querystring: shiftReportQuerySchema,
      response: { 200: shiftReportSchema },
    },
    handler: async ({ params, query, device, cashier }) => {
      const register = requireRegister(state, device.id, params.id);
      requireReportAccess(state, register, cashier, query.approvalId);
      return {
        ...register,
        ...buildShiftBreakdown(state, register),
        deviceName: device.name,
        generatedAt: new Date().toISOString(),
        movements: listMovements(state, register.id),
      };
    },
  });

  app.get('/register-sessions/:id/events', {
    config: { access: 'cashier', feature: 'shift_report', errorCodes: ['approval_required'] },
    schema: {
      operationId: 'listShiftEvents',
      summary: "List the events behind one of a cashier's figures, newest first",
      params: idParamsSchema,
      querystring: shiftEventsQuerySchema,
      response: { 200: shiftEventListSchema },
    },
    handler: async ({ params, query, device, cashier }) => {
      const register = requireRegister(state, device.id, params.id);
      requireReportAccess(state, register, cashier, query.approvalId);
      return { events: listFigureEvents(state, register.id, query) };
    },
  });
};
