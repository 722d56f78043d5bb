import { useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegistry } from '../../hooks/useRegistry';
import { IsDialogOpenContext, OverlayRegistryContext } from './overlayContexts';
import { ToastHost } from './ToastHost';

/**
 * Draws dialogs and toasts over `children`. React Native's Modal is not used: on Android it is a
 * separate window, which takes the scanner's focus and covers toasts.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [dialogs, registerDialog] = useRegistry<ReactNode>();
  const [footerHeights, registerFooterHeight] = useRegistry<number>();
  const registry = useMemo(
    () => ({ registerDialog, registerFooterHeight }),
    [registerDialog, registerFooterHeight],
  );
  const isDialogOpen = dialogs.size > 0;

  return (
    <OverlayRegistryContext value={registry}>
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
          <ToastHost footerHeight={Math.max(0, ...footerHeights.values())} />
        </View>
      </IsDialogOpenContext>
    </OverlayRegistryContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
