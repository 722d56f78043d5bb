import type { ReactElement } from 'react';
import { DialogPanel, type DialogPanelProps } from './DialogPanel';
import { Overlay } from './Overlay';

/**
 * A dialog that is open while it is mounted and its screen is focused. OverlayProvider renders its
 * content, so the content has no navigation context and receives props one render late. Keep a
 * text field's state inside the content, as ControlledTextField does.
 */
export function Dialog(props: DialogPanelProps): ReactElement {
  return (
    <Overlay>
      <DialogPanel {...props} />
    </Overlay>
  );
}
