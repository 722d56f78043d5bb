import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AgeCheckButtons } from '../components/ageCheck/AgeCheckButtons';
import { describeAgeCheck } from '../components/ageCheck/describeAgeCheck';
import { LatestBirthDate } from '../components/ageCheck/LatestBirthDate';
import { OrderScreen } from '../components/order/OrderScreen';
import { useScanBesideCart } from '../components/scanner/useScanBesideCart';
import { Card } from '../components/ui/Card';
import { CenteredHeading } from '../components/ui/CenteredHeading';
import { Footer } from '../components/ui/Footer';
import { IconTile } from '../components/ui/IconTile';
import { ScrollArea } from '../components/ui/ScrollArea';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { usePayStep } from '../hooks/payment/usePayStep';
import { useEdgeToEdgeStyle } from '../hooks/ui/useEdgeToEdgeStyle';
import { useLayout } from '../hooks/ui/useLayout';
import type { ScreenProps } from '../navigation/types';
import { selectAgeCheck } from '../store/selectors/lineSelectors';
import { spacing } from '../theme';

/** Pay's step for an age check that was postponed. */
export function AgeCheckScreen({ route }: ScreenProps<'AgeCheck'>): ReactElement {
  const check = useAppSelector(selectAgeCheck);
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const { isPhoneLandscape } = useLayout();
  usePayStep(route);
  useScanBesideCart();

  return (
    <OrderScreen title="Age check">
      {check && (
        <>
          <ScrollArea contentStyle={styles.content}>
            <Card style={styles.card}>
              {!isPhoneLandscape && (
                <View style={styles.icon}>
                  <IconTile icon={IdCard} tone="warning" size="medium" />
                </View>
              )}
              <CenteredHeading {...describeAgeCheck(check)} />
              <LatestBirthDate age={check.age} />
            </Card>
          </ScrollArea>
          <Footer style={edgeToEdgeStyle}>
            <AgeCheckButtons check={check} />
          </Footer>
        </>
      )}
    </OrderScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  card: { gap: spacing.lg },
  icon: { alignItems: 'center' },
});
