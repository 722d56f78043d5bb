import {
  cashMovementListSchema,
  cashMovementRequestSchema,
  cashMovementSchema,
  type CashMovementRequest,
} from '../../../src/api/schemas/cashMovements';
import {
  CASH_MOVEMENT_LABELS,
  requiresManager,
  type CashMovement,
} from '../../../src/domain/register/cashMovement';
import { ApiError, requireRow } from '../errors';
import { requireApproval } from '../rules/approvals';
import {
  listMovements,
  recordMovement,
  requireOpenRegister,
  requireRegister,
} from '../rules/registers';
import type { ServerState } from '../state/serverState';
import { idParamsSchema, type RoutePlugin } from './routePlugin';

function createMovement(
  state: ServerState,
  deviceId: string,
  id: string,
  { approvalId, ...fields }: CashMovementRequest,
): CashMovement {
  const register = requireOpenRegister(state, deviceId, fields.registerSessionId);
  const cashier = requireRow(state.cashiers.get(fields.cashierId), 'unknown_cashier');
  const hasValidAmount = fields.type === 'drawer_open' ? fields.amount === 0 : fields.amount > 0;
  if (!hasValidAmount) {
    throw new ApiError('invalid_amount');
  }
  const subject = { approvalType: 'cash_movement', movementId: id } as const;
  const approval = requiresManager(fields.type)
    ? requireApproval(state, approvalId, subject, CASH_MOVEMENT_LABELS[fields.type])
    : undefined;
  const movement = {
    ...fields,
    id,
    registerSessionId: register.id,
    cashierName: cashier.name,
    managerName: approval?.managerName,
    createdAt: new Date().toISOString(),
  };
  recordMovement(state, movement);
  return movement;
}

export const cashMovementRoutes: RoutePlugin = async (app, { state }) => {
  app.put('/cash-movements/:id', {
    config: {
      access: 'cashier',
      feature: 'cash_movements',
      errorCodes: ['approval_required', 'register_closed', 'unknown_cashier', 'invalid_amount'],
    },
    schema: {
      operationId: 'recordCashMovement',
      summary: 'Record a cash movement',
      params: idParamsSchema,
      body: cashMovementRequestSchema,
      response: { 200: cashMovementSchema },
    },
    handler: async ({ params, body, device }) =>
      state.movements.get(params.id) ?? createMovement(state, device.id, params.id, body),
  });

  app.get('/register-sessions/:id/cash-movements', {
    config: { access: 'cashier', feature: 'cash_movements' },
    schema: {
      operationId: 'listCashMovements',
      summary: 'List the cash movements of a register session, newest first',
      params: idParamsSchema,
      response: { 200: cashMovementListSchema },
    },
    handler: async ({ params, device }) => {
      const register = requireRegister(state, device.id, params.id);
      return { movements: listMovements(state, register.id).reverse() };
    },
  });
};
