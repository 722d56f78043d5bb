import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectCashier } from '../../store/slices/authSlice';
import { lockRegister } from '../../store/thunks/auth/authThunks';
import { sizes } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The cashier's avatar, which locks the register. */
export function LockButton({ isNameShown }: { isNameShown: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const cashierName = useAppSelector(state => selectCashier(state)?.name ?? '');

  return (
    <Touchable
      aria-label={`${cashierName}, lock register`}
      onPress={() => dispatch(lockRegister())}
      style={styles.button}
    >
      <Avatar name={cashierName} />
      {isNameShown && (
        <Text weight="medium" numberOfLines={1} style={styles.name}>
          {cashierName}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    // Aligns the avatar, rather than its touch target, with the content's edge.
    marginHorizontal: -2,
  },
  name: { maxWidth: 140 },
});
