import Banknote from 'lucide-react-native/icons/banknote';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Menu from 'lucide-react-native/icons/menu';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { hasFeature, type Feature } from '../../domain/setup/storeProfile';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useOpenSettings } from '../../hooks/auth/useOpenSettings';
import { useIsSoftKeyboardOpen } from '../../hooks/ui/useIsSoftKeyboardOpen';
import { selectIsManager } from '../../store/slices/authSlice';
import { selectStoreProfile } from '../../store/slices/catalogSlice';
import { selectRegisterSession } from '../../store/slices/registerSlice';
import { requestScreenAccess } from '../../store/thunks/auth/approvalThunks';
import { lockRegister } from '../../store/thunks/auth/authThunks';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { SideMenu, type MenuItem } from './SideMenu';

export function MenuButton(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const isKeyboardOpen = useIsSoftKeyboardOpen();
  const storeProfile = useAppSelector(selectStoreProfile);
  const needsManagerPin = !useAppSelector(selectIsManager);
  const registerSessionId = useAppSelector(state => selectRegisterSession(state)?.id ?? '');
  const openSettings = useOpenSettings();

  function openMenu(): void {
    if (isKeyboardOpen) {
      Keyboard.dismiss();
    }
    setIsOpen(true);
  }

  async function openShiftReport(): Promise<void> {
    const access = await dispatch(requestScreenAccess({ type: 'shift_report', registerSessionId }));
    if (access.ok) {
      navigation.navigate('ShiftReport', { approvalId: access.value });
    }
  }

  const featureItems: (MenuItem & { feature: Feature })[] = [
    {
      feature: 'recent_sales',
      label: 'Recent sales',
      icon: ReceiptText,
      onPress: () => navigation.navigate('RecentSales'),
    },
    {
      feature: 'refunds',
      label: 'Return without receipt',
      icon: Undo2,
      onPress: () => navigation.navigate('Refund', {}),
    },
    {
      feature: 'cash_movements',
      label: 'Cash drawer',
      icon: Banknote,
      onPress: () => navigation.navigate('CashDrawer'),
    },
    {
      feature: 'shift_report',
      label: 'Shift report',
      icon: ChartColumn,
      needsManagerPin,
      onPress: openShiftReport,
    },
  ];
  const sections: MenuItem[][] = [
    [
      {
        label: 'Lock',
        icon: Lock,
        onPress: () => dispatch(lockRegister()),
      },
    ],
    [
      { label: 'Price check', icon: Tag, onPress: () => navigation.navigate('PriceCheck') },
      ...featureItems.filter(({ feature }) => hasFeature(storeProfile, feature)),
    ],
    [
      { label: 'Settings', icon: Settings, needsManagerPin, onPress: openSettings },
      {
        label: 'Close register',
        icon: LogOut,
        onPress: () => navigation.navigate('CloseRegister'),
      },
    ],
  ];

  return (
    <>
      <IconButton icon={Menu} label="Menu" onPress={openMenu} />
      {isOpen && (
        <Overlay>
          <SideMenu sections={sections} onClose={() => setIsOpen(false)} />
        </Overlay>
      )}
    </>
  );
}
