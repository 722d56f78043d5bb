import type { CashMovementRequest } from '../../../src/api/schemas/cashMovements';
import type { ApiResponse } from './httpClient';
import type { Register } from './register';

/** Defaults to 20.00 of cash in. */
export function sendMovement(
  register: Register,
  id: string,
  fields: Partial<CashMovementRequest> = {},
): Promise<ApiResponse> {
  return register.sendRequest('PUT', `/cash-movements/${id}`, {
    registerSessionId: register.sessionId,
    cashierId: register.cashier.id,
    type: 'cash_in',
    amount: 2000,
    reason: 'Conformance test',
    ...fields,
  });
}
