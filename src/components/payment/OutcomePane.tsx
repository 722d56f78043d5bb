import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEdgeToEdgeStyle } from '../../hooks/ui/useEdgeToEdgeStyle';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';
import { ButtonRow } from '../ui/ButtonRow';
import { Footer } from '../ui/Footer';
import { ScrollArea } from '../ui/ScrollArea';

interface OutcomePaneProps {
  headline: ReactNode;
  /** The payment's figures. */
  details: ReactNode;
  notice: ReactNode;
  secondaryAction?: ReactNode;
  mainAction: ReactNode;
}

/** The result of a payment: stacked, or in two columns on a phone in landscape. */
export function OutcomePane({
  headline,
  details,
  notice,
  secondaryAction,
  mainAction,
}: OutcomePaneProps): ReactElement {
  const { isPhoneLandscape, isShort, isShortLandscape, isTwoPane } = useLayout();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const Actions = isShortLandscape ? ButtonRow : Fragment;

  if (isPhoneLandscape) {
    return (
      <>
        <View style={styles.columns}>
          <View style={styles.column}>
            <ScrollArea>{headline}</ScrollArea>
          </View>
          <View style={styles.column}>
            <ScrollArea contentStyle={styles.centered}>
              {notice}
              {details}
            </ScrollArea>
          </View>
        </View>
        <Footer isFullWidth style={edgeToEdgeStyle}>
          <ButtonRow>
            {/* An empty cell keeps the main action in the right half. */}
            <View>{secondaryAction}</View>
            {mainAction}
          </ButtonRow>
        </Footer>
      </>
    );
  }
  return (
    <>
      <ScrollArea>
        {headline}
        {/* On a short screen the figures may scroll out of view, but the notice must not. */}
        {isShort && notice}
        {details}
        {!isShort && notice}
      </ScrollArea>
      <Footer variant={isTwoPane ? 'plain' : 'bar'}>
        <Actions>
          {secondaryAction}
          {mainAction}
        </Actions>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  centered: { justifyContent: 'center', paddingLeft: spacing.xs },
});
