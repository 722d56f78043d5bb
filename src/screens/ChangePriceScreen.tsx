import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PriceChangeFields } from '../components/priceChange/PriceChangeFields';
import { Button } from '../components/ui/Button';
import { Header } from '../components/ui/Header';
import { KeypadLayout } from '../components/ui/KeypadLayout';
import { LinkButton } from '../components/ui/LinkButton';
import { Screen } from '../components/ui/Screen';
import { showFailure } from '../components/ui/showFailure';
import type { CartLine } from '../domain/cart/cart';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useAppNavigation } from '../hooks/app/useAppNavigation';
import { useGoBackWhen } from '../hooks/app/useGoBackWhen';
import { usePriceChangeForm } from '../hooks/cart/usePriceChangeForm';
import type { ScreenProps } from '../navigation/types';
import { selectCartLine } from '../store/selectors/cartSelectors';
import { undoPriceChange } from '../store/thunks/cart/priceChangeThunks';
import { spacing } from '../theme';

function ChangePriceForm({
  line,
  onFinished,
}: {
  line: CartLine;
  onFinished: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const form = usePriceChangeForm(line, onFinished);

  function undoChange(): void {
    showFailure(dispatch(undoPriceChange(line.id)));
    onFinished();
  }

  const links = (
    <View style={styles.links}>
      <LinkButton
        label="Type %"
        aria-label="Type a percentage"
        disabled={form.isBusy}
        onPress={() => form.setEntry({ mode: 'percent', value: null })}
      />
      {line.details?.priceChange && (
        <LinkButton
          label="Undo"
          aria-label="Undo price change"
          disabled={form.isBusy}
          onPress={undoChange}
        />
      )}
    </View>
  );

  return (
    <Screen
      layout="full"
      header={
        <Header
          title="Change price"
          onBack={navigation.goBack}
          isBackDisabled={form.isBusy}
          trailing={links}
        />
      }
    >
      <KeypadLayout
        onKeyPress={form.pressKey}
        isKeypadDisabled={form.isBusy}
        footer={
          <Button
            label="Change price"
            caption={form.needsManager ? 'Needs a manager' : undefined}
            busy={form.isBusy}
            onPress={form.submit}
          />
        }
      >
        <PriceChangeFields line={line} form={form} />
      </KeypadLayout>
    </Screen>
  );
}

export function ChangePriceScreen({ route }: ScreenProps<'ChangePrice'>): ReactElement | null {
  const line = useAppSelector(state => selectCartLine(state, route.params.lineId));
  const [isFinished, setIsFinished] = useState(false);

  useGoBackWhen(isFinished || !line);

  return line ? <ChangePriceForm line={line} onFinished={() => setIsFinished(true)} /> : null;
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', gap: spacing.lg } });
