import { useState } from 'react';
import { createCameraFilter, type CameraFilter } from '../../domain/scanning/cameraFilter';
import { findProductsByBarcode } from '../../store/thunks/catalog/catalogThunks';
import { useAppDispatch } from '../app/reduxHooks';
import { useConfig } from '../app/useConfig';

/** Returns the screen's own `CameraFilter`, which looks codes up in the catalog. */
export function useCameraFilter(): CameraFilter {
  const dispatch = useAppDispatch();
  const { cameraRepeatIntervalMs } = useConfig();
  const [filterCodes] = useState(() =>
    createCameraFilter({
      repeatIntervalMs: cameraRepeatIntervalMs,
      findProductIds: code => dispatch(findProductsByBarcode(code)).map(product => product.id),
    }),
  );
  return filterCodes;
}
