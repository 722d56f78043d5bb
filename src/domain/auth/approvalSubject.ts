import type { CartLine } from '../cart/cart';
import type { Cents } from '../money/money';
import type { PricingRule } from '../pricing/pricingRule';
import type { CashMovementInput } from '../register/cashMovement';

/** What a manager is asked to approve. */
export type ApprovalSubject =
  | { type: 'settings' }
  | { type: 'price_change'; cartId: string; line: CartLine; listPrice: Cents }
  | { type: 'shift_report'; registerSessionId: string }
  /** `amount` is what the rule adds to or takes off `subtotal`. */
  | { type: 'rule'; rule: PricingRule; cartId: string; subtotal: Cents; amount: Cents }
  | {
      type: 'cash_difference';
      registerSessionId: string;
      countedCash: Cents;
      difference: Cents;
      note: string;
    }
  | { type: 'refund'; attemptId: string; amount: Cents }
  | { type: 'cash_movement'; movementId: string; movement: CashMovementInput };
