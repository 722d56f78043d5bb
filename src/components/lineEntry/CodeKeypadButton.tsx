import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { cartDialogOpened } from '../../store/slices/cartFeedbackSlice';
import { sizes } from '../../theme';
import { IconButton } from '../ui/IconButton';

export function CodeKeypadButton(): ReactElement {
  const dispatch = useAppDispatch();

  function openKeypad(): void {
    dispatch(cartDialogOpened({ type: 'code' }));
  }

  return (
    <IconButton
      variant="tinted"
      icon={Calculator}
      label="Enter a code"
      onPress={openKeypad}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: sizes.control, height: sizes.control } });
