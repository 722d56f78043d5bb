import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocale } from '../../hooks/app/useLocale';
import { selectItemCount } from '../../store/selectors/cartSelectors';
import { formatCount, formatInteger } from '../../utils/formatCount';
import { Button } from '../ui/Button';

export function CartButton(): ReactElement {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const itemCount = useAppSelector(selectItemCount);
  return (
    <Button
      variant="tinted"
      icon={ShoppingCart}
      label={formatInteger(itemCount, locale)}
      aria-label={`Cart, ${formatCount(itemCount, 'item', locale)}`}
      onPress={() => navigation.navigate('Cart')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 80 } });
