import {
  closeRegisterRequestSchema,
  openRegisterRequestSchema,
  registerSessionSchema,
  registerSummarySchema,
  shiftReportQuerySchema,
  shiftReportSchema,
} from '../../../src/api/schemas/registerSessions';
import { requireApproval } from '../rules/approvals';
import { closeRegister, listMovements, openRegister, requireRegister } from '../rules/registers';
import { idParamsSchema, type RoutePlugin } from './routePlugin';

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
    config: { access: 'cashier', errorCodes: ['not_found'] },
    schema: {
      operationId: 'closeRegisterSession',
      summary: 'Close the register',
      params: idParamsSchema,
      body: closeRegisterRequestSchema,
      response: { 200: registerSummarySchema },
    },
    handler: async ({ params, body, device }) =>
      closeRegister(state, requireRegister(state, device.id, params.id), body.countedCash),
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
      if (register.status === 'open' && !cashier.isManager) {
        const subject = { approvalType: 'shift_report', registerSessionId: params.id } as const;
        requireApproval(state, query.approvalId, subject, 'The shift report');
      }
      return {
        ...register,
        deviceName: device.name,
        generatedAt: new Date().toISOString(),
        movements: listMovements(state, register.id),
      };
    },
  });
};
