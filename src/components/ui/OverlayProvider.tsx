import { useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyedEntries } from '../../hooks/ui/useKeyedEntries';
import { IsDialogOpenContext, OverlayHostContext, type FooterArea } from './overlayContexts';
import { ToastHost } from './ToastHost';

/**
 * Draws dialogs and toasts over `children`. React Native's Modal is not used: on Android it is a
 * separate window, which takes the scanner's focus and covers toasts.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [dialogs, setDialog] = useKeyedEntries<ReactNode>();
  const [footerAreas, setFooterArea] = useKeyedEntries<FooterArea>();
  const overlayHost = useMemo(() => ({ setDialog, setFooterArea }), [setDialog, setFooterArea]);
  const isDialogOpen = dialogs.size > 0;

  return (
    <OverlayHostContext value={overlayHost}>
      <IsDialogOpenContext value={isDialogOpen}>
        <View style={styles.fill}>
          <View collapsable={false} aria-hidden={isDialogOpen} style={styles.fill}>
            {children}
          </View>
          {[...dialogs].map(([id, dialog], index) => (
            <View
              key={id}
              collapsable={false}
              aria-hidden={index < dialogs.size - 1}
              style={StyleSheet.absoluteFill}
            >
              {dialog}
            </View>
          ))}
          <ToastHost footerAreas={footerAreas} />
        </View>
      </IsDialogOpenContext>
    </OverlayHostContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
