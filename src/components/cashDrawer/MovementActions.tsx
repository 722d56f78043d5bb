import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  CASH_MOVEMENT_LABELS,
  CASH_MOVEMENT_TYPES,
  requiresManager,
  type CashMovementType,
} from '../../domain/register/cashMovement';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectIsManager } from '../../store/slices/authSlice';
import { radii, spacing } from '../../theme';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MOVEMENT_PRESENTATIONS } from './movementPresentations';

interface MovementActionsProps {
  disabled: boolean;
  onSelect: (type: CashMovementType) => void;
}

export function MovementActions({ disabled, onSelect }: MovementActionsProps): ReactElement {
  const styles = useStyles();
  const isManager = useAppSelector(selectIsManager);
  const { isPhoneLandscape, isTablet, isTwoPane } = useLayout();
  const textAlign = isPhoneLandscape ? undefined : 'center';
  return (
    <View style={isTwoPane ? styles.column : styles.row}>
      {CASH_MOVEMENT_TYPES.map(type => (
        <Touchable
          key={type}
          aria-label={CASH_MOVEMENT_LABELS[type]}
          disabled={disabled}
          onPress={() => onSelect(type)}
          style={[
            styles.tile,
            isPhoneLandscape && styles.lowTile,
            isTablet && styles.tabletTile,
            isTwoPane && styles.paneTile,
          ]}
        >
          <IconTile
            icon={MOVEMENT_PRESENTATIONS[type].icon}
            tone={disabled ? 'neutral' : MOVEMENT_PRESENTATIONS[type].tone}
            size={isTablet ? 'medium' : 'small'}
          />
          <View>
            <Text
              variant={isTablet ? 'subheading' : 'body'}
              weight="medium"
              color={disabled ? 'textSecondary' : 'text'}
              align={textAlign}
            >
              {CASH_MOVEMENT_LABELS[type]}
            </Text>
            {!isManager && (
              <Text variant="caption" color="textSecondary" align={textAlign}>
                {requiresManager(type) ? 'Manager PIN' : 'No PIN'}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flexGrow: 1, gap: spacing.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  tabletTile: { justifyContent: 'center', minHeight: 136 },
  paneTile: { backgroundColor: colors.controlSurface },
  lowTile: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
