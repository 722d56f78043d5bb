import type { Cents } from '../money/money';

export const MAX_MOVEMENT_REASON_LENGTH = 120;

export const CASH_MOVEMENT_TYPES = ['cash_in', 'cash_out', 'drawer_open'] as const;
export type CashMovementType = (typeof CASH_MOVEMENT_TYPES)[number];

/** What the cashier enters. */
export interface CashMovementInput {
  type: CashMovementType;
  amount: Cents;
  reason: string;
}

export interface CashMovement extends Omit<CashMovementInput, 'type'> {
  /** `other` is a type that only the server knows. Its direction is unknown. */
  type: CashMovementType | 'other';
  id: string;
  registerSessionId: string;
  cashierId: string;
  cashierName: string;
  managerName?: string | null;
  createdAt: string;
}

export const CASH_MOVEMENT_LABELS: Record<CashMovement['type'], string> = {
  cash_in: 'Cash in',
  cash_out: 'Cash out',
  drawer_open: 'Open drawer',
  other: 'Other',
};

export function requiresManager(type: CashMovementType): boolean {
  return type !== 'cash_in';
}

/** Returns the effect of `movement` on the cash in the drawer. */
export function getCashDelta(movement: Pick<CashMovement, 'type' | 'amount'>): number {
  return movement.type === 'cash_out' ? -movement.amount : movement.amount;
}

export function hasAmount(type: CashMovement['type']): boolean {
  return type !== 'drawer_open';
}
