import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ManagerApprovalDialog } from '../components/auth/ManagerApprovalDialog';
import { CartOverlays } from '../components/cart/CartOverlays';
import { ConnectionAnnouncer } from '../components/status/ConnectionAnnouncer';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { useColors } from '../hooks/ui/useTheme';
import { AgeCheckScreen } from '../screens/AgeCheckScreen';
import { CartScreen } from '../screens/CartScreen';
import { CashDrawerScreen } from '../screens/CashDrawerScreen';
import { CashMovementScreen } from '../screens/CashMovementScreen';
import { ChangePriceScreen } from '../screens/ChangePriceScreen';
import { CheckoutScreen } from '../screens/CheckoutScreen';
import { CloseRegisterScreen } from '../screens/CloseRegisterScreen';
import { CustomerScreen } from '../screens/CustomerScreen';
import { DiagnosticsScreen } from '../screens/DiagnosticsScreen';
import { DiscountsScreen } from '../screens/DiscountsScreen';
import { HeldOrdersScreen } from '../screens/HeldOrdersScreen';
import { NewCustomerScreen } from '../screens/NewCustomerScreen';
import { NotAddedScreen } from '../screens/NotAddedScreen';
import { PairingScreen } from '../screens/PairingScreen';
import { PriceCheckScreen } from '../screens/PriceCheckScreen';
import { PriceUpdatesScreen } from '../screens/PriceUpdatesScreen';
import { RecentSalesScreen } from '../screens/RecentSalesScreen';
import { RefundDetailScreen } from '../screens/RefundDetailScreen';
import { RefundScreen } from '../screens/RefundScreen';
import { RegisterOpenScreen } from '../screens/RegisterOpenScreen';
import { RuleApprovalsScreen } from '../screens/RuleApprovalsScreen';
import { SaleDetailScreen } from '../screens/SaleDetailScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import { SellScreen } from '../screens/SellScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShiftEventsScreen } from '../screens/ShiftEventsScreen';
import { ShiftReportScreen } from '../screens/ShiftReportScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { selectCanBuildCart, selectStage } from '../store/selectors/stageSelectors';
import { selectApprovalSubject } from '../store/slices/approvalSlice';
import { selectIsLocked } from '../store/slices/authSlice';
import { selectCart } from '../store/slices/cartsSlice';
import { selectServerPairing } from '../store/slices/pairingSlice';
import type { RootStackParamList } from './types';
import { useHideToastOnPush } from './useHideToastOnPush';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Checkout appears without a transition, and a swipe must not leave a payment in flight. */
const CHECKOUT_OPTIONS = { animation: 'none', gestureEnabled: false } as const;

/** A swipe would remove the screen natively, before its camera has stopped. */
const SCANNER_OPTIONS = { gestureEnabled: false } as const;

/** The Redux state decides which screens exist. A changed `navigationKey` closes its screens. */
export function RootNavigator(): ReactElement {
  const stage = useAppSelector(selectStage);
  const isLocked = useAppSelector(selectIsLocked);
  const canBuildCart = useAppSelector(selectCanBuildCart);
  const cartId = useAppSelector(state => selectCart(state).id);
  const approvalSubject = useAppSelector(selectApprovalSubject);
  const pairedAt = useAppSelector(state => selectServerPairing(state)?.pairedAt);

  const hideToastOnPush = useHideToastOnPush();

  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={hideToastOnPush}
    >
      {stage !== 'unpaired' && <ConnectionAnnouncer />}
      {canBuildCart && <CartOverlays key={stage} />}
      {approvalSubject && <ManagerApprovalDialog subject={approvalSubject} />}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'unpaired' && <Stack.Screen name="Pairing" component={PairingScreen} />}
        {stage === 'signed_out' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {isLocked && <Stack.Screen name="Lock" component={SignInScreen} />}
        {stage === 'closed' && <Stack.Screen name="RegisterOpen" component={RegisterOpenScreen} />}
        {canBuildCart && (
          <>
            <Stack.Screen name="Sell" component={SellScreen} navigationKey={stage} />
            <Stack.Group navigationKey={`${stage} ${cartId}`}>
              <Stack.Screen name="Cart" component={CartScreen} />
              <Stack.Screen name="NotAdded" component={NotAddedScreen} />
              <Stack.Screen name="PriceUpdates" component={PriceUpdatesScreen} />
            </Stack.Group>
          </>
        )}
        {stage === 'open' && (
          <>
            <Stack.Group navigationKey={cartId}>
              <Stack.Screen name="ChangePrice" component={ChangePriceScreen} />
              <Stack.Screen name="Customer" component={CustomerScreen} />
              <Stack.Screen name="NewCustomer" component={NewCustomerScreen} />
              <Stack.Screen name="Discounts" component={DiscountsScreen} />
              <Stack.Screen name="HeldOrders" component={HeldOrdersScreen} />
              <Stack.Screen name="AgeCheck" component={AgeCheckScreen} />
              <Stack.Screen name="RuleApprovals" component={RuleApprovalsScreen} />
              <Stack.Screen name="Checkout" component={CheckoutScreen} options={CHECKOUT_OPTIONS} />
            </Stack.Group>

            <Stack.Screen name="PriceCheck" component={PriceCheckScreen} />
            <Stack.Screen name="RecentSales" component={RecentSalesScreen} />
            <Stack.Screen name="SaleDetail" component={SaleDetailScreen} />
            <Stack.Screen name="Refund" component={RefundScreen} />
            <Stack.Screen name="RefundDetail" component={RefundDetailScreen} />
            <Stack.Screen name="CashDrawer" component={CashDrawerScreen} />
            <Stack.Screen name="CashMovement" component={CashMovementScreen} />
            <Stack.Screen name="ShiftReport" component={ShiftReportScreen} />
            <Stack.Screen name="ShiftEvents" component={ShiftEventsScreen} />
            <Stack.Screen name="CloseRegister" component={CloseRegisterScreen} />
          </>
        )}
        <Stack.Group navigationKey={`${stage} ${pairedAt}`}>
          {stage !== 'unpaired' && <Stack.Screen name="PairAgain" component={PairingScreen} />}
          {(stage === 'closed' || stage === 'open') && (
            <>
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
            </>
          )}
        </Stack.Group>
        {/* In every stage, because it must stop the camera before it closes itself. */}
        <Stack.Screen name="Scanner" component={ScannerScreen} options={SCANNER_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
