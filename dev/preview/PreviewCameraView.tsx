import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { CameraViewProps } from '../../src/adapters/types';
import { sleep } from '../../src/utils/sleep';
import { createCenteredBarcode, useCameraEvents } from '../adapters/fakeCamera';
import { SAMPLE_BARCODES } from '../sampleBarcodes';
import { appConfig, deviceOptions } from './previewOptions';
import './camera.css';

/** Longer than the app's repeat filter, so that every click on a sample counts. */
const REPEAT_DELAY_MS = appConfig.cameraRepeatIntervalMs + 100;

function SampleBarcodes({ onCodesDetected }: Pick<CameraViewProps, 'onCodesDetected'>) {
  const queuesByCode = useRef(new Map<string, Promise<void>>());
  const listenerRef = useRef<typeof onCodesDetected | null>(null);

  useEffect(() => {
    listenerRef.current = onCodesDetected;
    return () => {
      listenerRef.current = null;
    };
  }, [onCodesDetected]);

  function enqueueFrame(code: string): void {
    const previousFrame = queuesByCode.current.get(code) ?? Promise.resolve();
    const frame = previousFrame.then(() => {
      listenerRef.current?.([createCenteredBarcode(code)]);
      return sleep(REPEAT_DELAY_MS);
    });
    queuesByCode.current.set(code, frame);
  }

  return (
    <aside className="camera-samples" aria-label="Sample barcodes">
      {SAMPLE_BARCODES.map(({ label, code }) => (
        <button
          key={code}
          aria-label={`Sample barcode: ${label}`}
          // Showing a barcode to a camera moves no focus.
          onMouseDown={event => event.preventDefault()}
          onClick={() => enqueueFrame(code)}
        >
          {label}
        </button>
      ))}
    </aside>
  );
}

export function PreviewCameraView(props: CameraViewProps): ReactElement {
  const { isActive, isTorchOn, onCodesDetected, onError } = props;
  const reportError = useEffectEvent(onError);
  useCameraEvents(props);

  useEffect(() => {
    if (deviceOptions.camera === 'error') {
      reportError(new Error('The camera option is "error"'), 'fatal');
    } else if (deviceOptions.camera === 'busy') {
      reportError(new Error('The camera option is "busy"'), 'busy');
    }
  }, []);

  if (deviceOptions.camera === 'crash') {
    throw new Error('PreviewCameraView throws while the camera query parameter is "crash"');
  }

  // The portal keeps the samples clickable whatever the app draws over the camera image.
  return (
    <div className="camera-image" data-torch={isTorchOn}>
      {isActive &&
        createPortal(<SampleBarcodes onCodesDetected={onCodesDetected} />, document.body)}
    </div>
  );
}
