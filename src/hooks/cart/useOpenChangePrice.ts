import { selectCartLine } from '../../store/selectors/cartSelectors';
import { selectCanChangePrice } from '../../store/selectors/lineSelectors';
import { useAppSelector } from '../app/reduxHooks';
import { useAppNavigation } from '../app/useAppNavigation';

/** Returns what a tap on a line does, or undefined if its price cannot be changed. */
export function useOpenChangePrice(lineId: string): (() => void) | undefined {
  const navigation = useAppNavigation();
  const canChangePrice = useAppSelector(state =>
    selectCanChangePrice(state, selectCartLine(state, lineId)),
  );
  return canChangePrice ? () => navigation.navigate('ChangePrice', { lineId }) : undefined;
}
