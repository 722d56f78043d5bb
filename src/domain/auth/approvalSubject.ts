import type { PricingRule } from '../pricing/pricingRule';
import type { CashMovementInput } from '../register/cashMovement';

/** What a manager is asked to approve. */
export type ApprovalSubject =
  | { type: 'settings' }
  | { type: 'shift_report'; registerSessionId: string }
  | { type: 'rule'; rule: PricingRule; cartId: string }
  | { type: 'cash_movement'; movementId: string; movement: CashMovementInput };
