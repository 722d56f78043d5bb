import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CashMovementType } from '../domain/register/cashMovement';

/** `isPaying` is set when Pay opened the screen, which then continues towards Payment. */
export type PayStepParams = { isPaying: boolean } | undefined;

export type RootStackParamList = {
  Pairing: undefined;
  PairAgain: undefined;
  SignIn: undefined;
  SwitchCashier: undefined;
  RegisterOpen: undefined;
  Settings: undefined;
  Diagnostics: undefined;
  /** `searchText` fills the search field. */
  Sell: { searchText?: string } | undefined;
  Cart: undefined;
  Scanner: undefined;
  Customer: undefined;
  Discounts: undefined;
  HeldOrders: undefined;
  PriceChanges: PayStepParams;
  /** Payment, then Receipt Done. */
  Checkout: undefined;
  RecentSales: undefined;
  SaleDetail: { saleId: string };
  CashDrawer: undefined;
  CashMovement: { type: CashMovementType };
  /** A signed-in manager needs no `approvalId`. */
  ShiftReport: { approvalId?: string };
  CloseRegister: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;
