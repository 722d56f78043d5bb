import type { Cents } from '../../domain/money/money';
import { selectLastOpeningFloat } from '../../store/slices/registerSlice';
import { useAppSelector } from '../app/reduxHooks';
import { useMoney } from '../app/useMoney';

const COMMON_FLOATS: Cents[] = [0, 10_000, 15_000, 20_000];
/** The last float has a longer label, so fewer buttons fit beside it. */
const FLOAT_COUNT_BESIDE_LAST = 2;

/** The floats that Open register offers, starting with the last one used on this device. */
export function useQuickFloats(): { value: Cents; label: string }[] {
  const money = useMoney();
  const lastFloat = useAppSelector(selectLastOpeningFloat);
  const options = COMMON_FLOATS.map(value => ({ value, label: money.formatShort(value) }));
  if (!lastFloat) {
    return options;
  }
  const otherOptions = options.filter(({ value }) => value !== 0 && value !== lastFloat);
  return [
    { value: lastFloat, label: `Last ${money.formatShort(lastFloat)}` },
    ...otherOptions.slice(0, FLOAT_COUNT_BESIDE_LAST),
  ];
}
