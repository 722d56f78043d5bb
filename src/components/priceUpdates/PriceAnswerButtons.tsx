import type { ReactElement } from 'react';
import { acceptPrice, declinePrice } from '../../domain/cart/cartLines';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import type { PriceUpdate } from '../../store/selectors/cartSelectors';
import { answerPriceUpdates } from '../../store/thunks/cart/cartThunks';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { showFailure } from '../ui/showFailure';

interface PriceAnswerButtonsProps {
  updates: readonly PriceUpdate[];
  /** The name of the one line that the buttons answer. Without it they answer the whole list. */
  lineName?: string;
}

export function PriceAnswerButtons({ updates, lineName }: PriceAnswerButtonsProps): ReactElement {
  const dispatch = useAppDispatch();
  const isForList = lineName === undefined;

  function getButtonProps(verb: string, answer: typeof acceptPrice) {
    return {
      size: isForList ? 'large' : 'small',
      label: isForList ? `${verb} all` : verb,
      'aria-label': isForList ? `${verb} all` : `${verb} price of ${lineName}`,
      onPress: () => showFailure(dispatch(answerPriceUpdates(updates, answer))),
    } as const;
  }

  return (
    <ButtonRow>
      <Button variant="outline" {...getButtonProps('Keep', declinePrice)} />
      <Button
        variant={isForList ? 'primary' : 'tinted'}
        {...getButtonProps('Update', acceptPrice)}
      />
    </ButtonRow>
  );
}
