import { getCashDelta, type CashMovement } from '../../../src/domain/register/cashMovement';
import type { Cashier } from '../../../src/domain/auth/cashier';
import type { Cents } from '../../../src/domain/money/money';
import type { Sale } from '../../../src/domain/sale/sale';
import { sumReceived } from '../../../src/domain/payment/tender';
import { groupTaxesByRate } from '../../../src/domain/pricing/totals';
import { ApiError, requireRow } from '../errors';
import type { RegisterRecord } from '../state/records';
import type { ServerState } from '../state/serverState';
import { releaseClaims } from './heldCarts';

/** Returns the register session of `deviceId` that has `id` as its id or alias. */
function findRegister(
  state: ServerState,
  deviceId: string,
  id: string,
): RegisterRecord | undefined {
  const register = state.registers.get(state.registerIdsByAlias.get(id) ?? id);
  return register?.deviceId === deviceId ? register : undefined;
}

export function requireRegister(state: ServerState, deviceId: string, id: string): RegisterRecord {
  return requireRow(findRegister(state, deviceId, id));
}

export function requireOpenRegister(
  state: ServerState,
  deviceId: string,
  id: string,
): RegisterRecord {
  const register = findRegister(state, deviceId, id);
  if (register?.status !== 'open') {
    throw new ApiError('register_closed');
  }
  return register;
}

export function findOpenRegister(state: ServerState, deviceId: string): RegisterRecord | undefined {
  const id = state.openRegisterIdsByDevice.get(deviceId);
  return id ? state.registers.get(id) : undefined;
}

interface OpenRegisterInput {
  id: string;
  deviceId: string;
  cashier: Cashier;
  openingFloat: Cents;
}

export function openRegister(state: ServerState, input: OpenRegisterInput): RegisterRecord {
  const { id, deviceId, cashier, openingFloat } = input;
  if (state.registers.get(id) || state.registerIdsByAlias.get(id)) {
    return requireRegister(state, deviceId, id);
  }
  const currentRegister = findOpenRegister(state, deviceId);
  if (currentRegister) {
    // Without the alias, a duplicate that arrives after the close would open another session.
    state.registerIdsByAlias.set(id, currentRegister.id);
    return currentRegister;
  }
  const register: RegisterRecord = {
    id,
    deviceId,
    cashierId: cashier.id,
    cashierName: cashier.name,
    openedAt: new Date().toISOString(),
    status: 'open',
    openingFloat,
    expectedCash: openingFloat,
    saleCount: 0,
    cashReceived: 0,
    changeGiven: 0,
    cardTotal: 0,
    cashInTotal: 0,
    cashOutTotal: 0,
    subtotal: 0,
    discountTotal: 0,
    feeTotal: 0,
    taxTotal: 0,
    total: 0,
    taxes: [],
  };
  state.registers.set(id, register);
  state.openRegisterIdsByDevice.set(deviceId, id);
  return register;
}

export function closeRegister(
  state: ServerState,
  register: RegisterRecord,
  countedCash: Cents | null,
): RegisterRecord {
  if (register.status === 'closed') {
    return register;
  }
  const closedAt = new Date().toISOString();
  const closedRegister: RegisterRecord = { ...register, status: 'closed', closedAt, countedCash };
  state.registers.set(register.id, closedRegister);
  state.openRegisterIdsByDevice.delete(register.deviceId);
  releaseClaims(state, register.deviceId);
  return closedRegister;
}

export function addSaleToRegister(state: ServerState, sale: Sale): void {
  const register = requireRow(state.registers.get(sale.registerSessionId));
  const cashReceived = sumReceived(sale.tenders, 'cash');
  state.registers.set(register.id, {
    ...register,
    saleCount: register.saleCount + 1,
    cashReceived: register.cashReceived + cashReceived,
    changeGiven: register.changeGiven + sale.changeDue,
    cardTotal: register.cardTotal + sumReceived(sale.tenders, 'card'),
    cashRounding: sale.cashRounding
      ? (register.cashRounding ?? 0) + sale.cashRounding
      : register.cashRounding,
    expectedCash: register.expectedCash + cashReceived - sale.changeDue,
    subtotal: register.subtotal + sale.subtotal,
    discountTotal: register.discountTotal + sale.discountTotal,
    feeTotal: register.feeTotal + sale.feeTotal,
    taxTotal: register.taxTotal + sale.taxTotal,
    total: register.total + sale.total,
    taxes: groupTaxesByRate([...register.taxes, ...sale.taxes]),
  });
}

export function recordMovement(state: ServerState, movement: CashMovement): void {
  const register = requireRow(state.registers.get(movement.registerSessionId));
  const cashDelta = getCashDelta(movement);
  const movementIds = state.movementIdsByRegister.get(register.id) ?? [];
  state.movements.set(movement.id, movement);
  state.movementIdsByRegister.set(register.id, [...movementIds, movement.id]);
  state.registers.set(register.id, {
    ...register,
    cashInTotal: register.cashInTotal + Math.max(cashDelta, 0),
    cashOutTotal: register.cashOutTotal + Math.max(-cashDelta, 0),
    expectedCash: register.expectedCash + cashDelta,
  });
}

/** Oldest first. */
export function listMovements(state: ServerState, registerId: string): CashMovement[] {
  const movementIds = state.movementIdsByRegister.get(registerId) ?? [];
  return movementIds.flatMap(id => state.movements.get(id) ?? []);
}
