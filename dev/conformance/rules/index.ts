import type { RuleGroup } from '../rule';
import { accessRules, attemptLimitRules } from './access';
import { auditEventRules } from './auditEvents';
import { cashCountRules, cashMovementRules } from './cashMovements';
import { catalogRules } from './catalog';
import { customerEnrollmentRules } from './customerEnrollment';
import { customerRules } from './customers';
import { eventRules } from './events';
import { heldCartRules } from './heldCarts';
import { loyaltyRules } from './loyalty';
import { priceChangeRules } from './priceChanges';
import { recentSaleRules } from './recentSales';
import { refundAmountRules } from './refundAmounts';
import { refundRules } from './refunds';
import { registerSessionRules } from './registerSessions';
import { saleAttemptRules } from './saleAttempts';
import { saleDetailRules } from './saleDetails';
import { saleValidationRules } from './saleValidation';
import { shiftReportRules } from './shiftReport';
import { cashRoundingRules, totalsRules } from './totals';

/** In the order in which they run. */
export const RULE_GROUPS: RuleGroup[] = [
  accessRules,
  catalogRules,
  eventRules,
  customerRules,
  heldCartRules,
  registerSessionRules,
  saleAttemptRules,
  saleValidationRules,
  loyaltyRules,
  totalsRules,
  cashRoundingRules,
  recentSaleRules,
  cashMovementRules,
  cashCountRules,
  shiftReportRules,
  saleDetailRules,
  priceChangeRules,
  customerEnrollmentRules,
  refundRules,
  refundAmountRules,
  auditEventRules,
  attemptLimitRules,
];
