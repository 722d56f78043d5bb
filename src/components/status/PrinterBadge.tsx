import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectPrinterState, type PrinterState } from '../../store/selectors/printerSelectors';
import { selectConnectionValue } from '../../store/slices/connectionSlice';
import type { Tone } from '../../theme';
import { StatusBadge } from '../ui/StatusBadge';

/** `label` must fit beside the title of Sell in a window 360 wide. */
export const PRINTER_PRESENTATIONS: Record<
  PrinterState,
  { label: string; longLabel: string; tone: Tone }
> = {
  not_set_up: { label: 'Not set up', longLabel: 'Printer not set up', tone: 'neutral' },
  checking: { label: 'Checking', longLabel: 'Checking printer', tone: 'neutral' },
  ready: { label: 'Ready', longLabel: 'Printer ready', tone: 'neutral' },
  printing: { label: 'Printing', longLabel: 'Printing', tone: 'info' },
  unreachable: { label: 'No reply', longLabel: 'Printer unreachable', tone: 'warning' },
  paper_out: { label: 'Paper out', longLabel: 'Printer out of paper', tone: 'warning' },
  cover_open: { label: 'Cover open', longLabel: 'Printer cover open', tone: 'warning' },
};

export function PrinterBadge(): ReactElement {
  const { isLandscape, isTablet } = useLayout();
  const isReconnecting = useAppSelector(state => selectConnectionValue(state) === 'reconnecting');
  const { label, longLabel, tone } = PRINTER_PRESENTATIONS[useAppSelector(selectPrinterState)];
  // Beside "Reconnecting", a second label would cut off the title of a phone in portrait.
  const phoneLabel = isReconnecting && !isLandscape ? undefined : label;
  return (
    <StatusBadge
      icon={Printer}
      label={isTablet ? longLabel : phoneLabel}
      tone={tone}
      aria-label={longLabel}
    />
  );
}
