import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { CodeScanScreen, RootStackParamList } from '../../navigation/types';
import { useAppNavigation } from '../app/useAppNavigation';
import { useHardwareScan, type ScanHandler } from './useHardwareScan';

/** Receives hardware scans, and the code that Scanner returns to the screen named by `returnTo`. */
export function useCodeScan(onScan: ScanHandler): void {
  const navigation = useAppNavigation();
  const cameraScan = useRoute<RouteProp<RootStackParamList, CodeScanScreen>>().params?.cameraScan;
  const handleCameraScan = useEffectEvent(onScan);

  useHardwareScan(onScan);
  useEffect(() => {
    if (cameraScan !== undefined) {
      navigation.setParams({ cameraScan: undefined });
      handleCameraScan(cameraScan);
    }
  }, [cameraScan, navigation]);
}
