import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  FIGURE_LABELS,
  formatFigure,
  listFigureNames,
  type CashierFigures,
  type FigureName,
} from '../../domain/register/cashierFigures';
import { useLocale } from '../../hooks/app/useLocale';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ReportCard } from './ReportCard';

export type OpenFigure = (cashier: CashierFigures, figureName: FigureName) => void;

interface CashierTableProps {
  cashiers: CashierFigures[];
  /** One row for each cashier. Otherwise each cashier has a list. */
  isWide: boolean;
  onOpenFigure: OpenFigure;
}

interface FigureCellProps extends Omit<CashierTableProps, 'cashiers'> {
  cashier: CashierFigures;
  figureName: FigureName;
}

/** A figure with events behind it is a button. */
function FigureCell({ cashier, figureName, isWide, onOpenFigure }: FigureCellProps): ReactElement {
  const styles = useStyles();
  const figure = cashier[figureName] ?? { count: 0 };
  const value = formatFigure(figure, useLocale());
  const hasEvents = figure.count > 0;
  const label = `${cashier.cashierName}, ${FIGURE_LABELS[figureName]}, ${value}`;
  const style = isWide ? styles.cell : styles.listItem;
  const content = (
    <>
      {!isWide && (
        <Text color="textSecondary" style={styles.fill}>
          {FIGURE_LABELS[figureName]}
        </Text>
      )}
      <Text
        align="right"
        weight={hasEvents ? 'medium' : 'regular'}
        color={hasEvents ? 'accentText' : 'textSecondary'}
      >
        {value}
      </Text>
      {!isWide && (
        <View style={styles.chevron}>
          {hasEvents && <Icon icon={ChevronRight} size={sizes.iconSmall} color="textSecondary" />}
        </View>
      )}
    </>
  );

  return hasEvents ? (
    <Touchable aria-label={label} onPress={() => onOpenFigure(cashier, figureName)} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

export function CashierTable({ cashiers, ...cellProps }: CashierTableProps): ReactElement {
  const styles = useStyles();
  const { isWide } = cellProps;
  const figureNames = listFigureNames(cashiers);

  return (
    <ReportCard title="By cashier">
      <View>
        {isWide && (
          <View aria-hidden style={[styles.section, styles.row]}>
            <View style={styles.nameCell} />
            {figureNames.map(name => (
              <View key={name} style={styles.cell}>
                <Text variant="caption" color="textSecondary" align="right">
                  {FIGURE_LABELS[name]}
                </Text>
              </View>
            ))}
          </View>
        )}
        {cashiers.map(cashier => (
          <View key={cashier.cashierId} style={[styles.section, isWide && styles.row]}>
            <View style={isWide ? styles.nameCell : styles.listTitle}>
              <Text weight="medium" numberOfLines={2}>
                {cashier.cashierName}
              </Text>
            </View>
            {figureNames.map(name => (
              <FigureCell key={name} cashier={cashier} figureName={name} {...cellProps} />
            ))}
          </View>
        ))}
      </View>
    </ReportCard>
  );
}

const useStyles = createStyleHook(colors => ({
  section: { borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nameCell: { flex: 1 },
  cell: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  listTitle: { paddingTop: spacing.md },
  listItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  chevron: { width: sizes.iconSmall, marginRight: -spacing.xs },
  fill: { flex: 1 },
}));
