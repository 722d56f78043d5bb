import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ShiftEventsQuery } from '../api/schemas/auditEvents';
import type { CashMovementType } from '../domain/register/cashMovement';
import type { ExpectedScan } from '../domain/scanning/scanOutcome';

/** `isPaying` is set when Pay opened the screen, which then continues towards Payment. */
export type PayStepParams = { isPaying: boolean } | undefined;

/** The screens to which Scanner returns one code as `cameraScan`, without routing it. */
export type CodeScanScreen = 'NewCustomer' | 'PriceCheck';

export type RootStackParamList = {
  Pairing: undefined;
  PairAgain: undefined;
  SignIn: undefined;
  Lock: undefined;
  RegisterOpen: undefined;
  Settings: undefined;
  Diagnostics: undefined;
  Sell: undefined;
  Cart: undefined;
  /** With `expected`, the camera closes once it has read a card or a receipt. */
  Scanner: { expected: ExpectedScan } | { returnTo: CodeScanScreen } | undefined;
  ChangePrice: { lineId: string };
  Customer: undefined;
  NewCustomer: { searchQuery?: string; cameraScan?: string };
  PriceCheck: { cameraScan?: string } | undefined;
  Discounts: undefined;
  HeldOrders: undefined;
  NotAdded: PayStepParams;
  AgeCheck: PayStepParams;
  PriceUpdates: PayStepParams;
  RuleApprovals: PayStepParams;
  /** Payment, then Receipt Done. */
  Checkout: undefined;
  RecentSales: undefined;
  SaleDetail: { saleId: string };
  /** Without `saleId`, a return of the cart. Without parameters, the current refund. */
  Refund: { saleId?: string } | undefined;
  RefundDetail: { refundId: string };
  CashDrawer: undefined;
  CashMovement: { type: CashMovementType };
  /** A signed-in manager needs no `approvalId`. */
  ShiftReport: { approvalId?: string };
  /** `id` is the register session's. */
  ShiftEvents: ShiftEventsQuery & { id: string; cashierName: string };
  CloseRegister: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;
