import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ReportRow } from '../../domain/register/shiftFigures';
import { useMoney } from '../../hooks/app/useMoney';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SummaryRow } from '../ui/SummaryRow';
import { Text } from '../ui/Text';

interface ReportCardProps {
  title: string;
  children: ReactNode;
}

export function ReportCard({ title, children }: ReportCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function ReportRows({ rows }: { rows: ReportRow[] }): ReactElement[] {
  const money = useMoney();
  return rows.map(({ label, amount, isTotal }) => (
    <Fragment key={label}>
      {isTotal && <Divider />}
      <SummaryRow
        variant={isTotal ? 'strong' : 'regular'}
        label={label}
        value={money.format(amount)}
      />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  title: { marginBottom: spacing.xs },
});
