import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import type { Tone } from '../../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { NoticeStrip } from './NoticeStrip';

interface DismissibleStripProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
  /** The strip's text, in place of `title`. */
  summary?: string;
  isCollapsed?: boolean;
  onDismiss: () => void;
}

/** A strip that shows `message` in a dialog, where the cashier dismisses it. */
export function DismissibleStrip({
  message,
  summary,
  isCollapsed,
  onDismiss,
  ...heading
}: DismissibleStripProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <NoticeStrip
        {...heading}
        title={summary ?? heading.title}
        isCollapsed={isCollapsed}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          {...heading}
          message={message}
          onDismiss={() => setIsDialogOpen(false)}
          actions={<Button label="OK" onPress={onDismiss} />}
        />
      )}
    </>
  );
}
