import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useLocale } from '../../hooks/app/useLocale';
import type { PriceUpdate } from '../../store/selectors/cartSelectors';
import { PayStepCard } from '../order/PayStepCard';
import { CardHeading } from '../ui/CardHeading';
import { Text } from '../ui/Text';
import { describePriceUpdate } from './describePriceUpdate';
import { PriceAnswerButtons } from './PriceAnswerButtons';

export function PriceUpdateCard({ update }: { update: PriceUpdate }): ReactElement {
  const locale = useLocale();
  const { line, product } = update;

  return (
    <PayStepCard
      heading={
        <CardHeading icon={Tag}>
          <Text weight="medium" numberOfLines={3}>
            {line.qty > 1 && `${line.qty} × `}
            {line.nameSnapshot}
          </Text>
          <Text weight="semibold" color="accentText">
            {describePriceUpdate(line, product, locale)}
          </Text>
        </CardHeading>
      }
    >
      <PriceAnswerButtons updates={[update]} lineName={line.nameSnapshot} />
    </PayStepCard>
  );
}
