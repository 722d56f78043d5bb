import { useCallback, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { ReportInputContext } from '../../hooks/ui/useReportInput';
import { inputReceived } from '../../store/slices/appSlice';

/** Reports each touch on `children` to the idle timer, without taking the touch. */
export function InputTracker({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const reportInput = useCallback(() => {
    dispatch(inputReceived());
  }, [dispatch]);

  function observeTouch(): boolean {
    reportInput();
    return false;
  }

  return (
    <ReportInputContext value={reportInput}>
      <View onStartShouldSetResponderCapture={observeTouch} style={styles.fill}>
        {children}
      </View>
    </ReportInputContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
