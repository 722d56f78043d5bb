import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { shallowEqual } from 'react-redux';
import type { CartLine } from '../../domain/cart/cart';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useOpenChangePrice } from '../../hooks/cart/useOpenChangePrice';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectCartLine } from '../../store/selectors/cartSelectors';
import { selectLastChangedLineId } from '../../store/slices/cartFeedbackSlice';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CartLineRow } from './CartLineRow';
import { LineHighlight } from './LineHighlight';
import { useLineActions } from './useLineActions';

const ACTION_WIDTH = 92;
/** A spring without the long tail of the default, which would delay the removal. */
const ANIMATION_OPTIONS = { mass: 1, damping: 60, stiffness: 900, energyThreshold: 0.001 };

function RemoveAction(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.action}>
      <Icon icon={Trash2} color="onFill" />
      <Text variant="caption" weight="medium" color="onFill">
        Remove
      </Text>
    </View>
  );
}

function renderRemoveAction(): ReactElement {
  return <RemoveAction />;
}

/** Its own component, so that the line which loses the highlight does not render. */
function LastChangedHighlight({ line }: { line: CartLine }): ReactElement | null {
  const isLastChanged = useAppSelector(state => selectLastChangedLineId(state) === line.id);
  return isLastChanged ? <LineHighlight line={line} /> : null;
}

function LineContent({ lineId }: { lineId: string }): ReactElement | null {
  const styles = useStyles();
  const line = useAppSelector(state => selectCartLine(state, lineId), shallowEqual);

  const openChangePrice = useOpenChangePrice(lineId);
  if (!line) {
    return null;
  }
  return (
    <View style={styles.content}>
      <LastChangedHighlight line={line} />
      <CartLineRow line={line} onPress={openChangePrice} />
    </View>
  );
}

/** A cart line that a swipe to the left removes. A change to the line re-renders its content only. */
export const SwipeableCartLine = memo(({ lineId }: { lineId: string }): ReactElement => {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { removeWithUndo } = useLineActions(lineId);

  function handleOpen(): void {
    // The list reuses this component for another line.
    swipeableRef.current?.reset();
    removeWithUndo();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      animationOptions={ANIMATION_OPTIONS}
      renderRightActions={renderRemoveAction}
      onSwipeableOpen={handleOpen}
      containerStyle={styles.container}
    >
      <LineContent lineId={lineId} />
    </Swipeable>
  );
});

const useStyles = createStyleHook(colors => ({
  container: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { paddingVertical: spacing.xs, backgroundColor: colors.surface },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.errorFill,
  },
}));
