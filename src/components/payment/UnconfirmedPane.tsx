import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import type { WriteActivity } from '../../store/slices/submissionSlice';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { ErrorText } from '../ui/ErrorText';
import { OutcomePane } from './OutcomePane';

interface UnconfirmedPaneProps extends Pick<
  ComponentProps<typeof OutcomePane>,
  'details' | 'notice'
> {
  subject: 'sale' | 'refund';
  title: string;
  message: string;
  errorMessage?: string | null;
  /** Says what cancelling leads to. */
  cancelMessage: string;
  activity: WriteActivity;
  /** Shown before Cancel. */
  extraAction?: ReactNode;
  onResend: () => void;
  onCancel: () => void;
}

/** A sale or a refund whose outcome is unknown, with the buttons that resend and cancel it. */
export function UnconfirmedPane({
  subject,
  title,
  message,
  errorMessage,
  cancelMessage,
  activity,
  extraAction,
  onResend,
  onCancel,
  ...paneProps
}: UnconfirmedPaneProps): ReactElement {
  const size = useLayout().isShort ? 'medium' : 'large';
  const isOffline = useAppSelector(selectIsOffline);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const isDisabled = activity !== 'idle' || isOffline;
  useAnnouncement(title);

  function confirmCancel(): void {
    setIsConfirmingCancel(false);
    onCancel();
  }

  return (
    <>
      <OutcomePane
        {...paneProps}
        headline={
          <EmptyState
            icon={CircleQuestionMark}
            tone="warning"
            titleVariant="title"
            title={title}
            message={message}
          >
            <ErrorText message={errorMessage} align="center" />
          </EmptyState>
        }
        secondaryAction={
          <ButtonRow>
            {extraAction}
            <Button
              variant="destructive"
              size={size}
              label={`Cancel ${subject}`}
              busy={activity === 'cancelling'}
              disabled={isDisabled}
              onPress={() => setIsConfirmingCancel(true)}
            />
          </ButtonRow>
        }
        mainAction={
          <Button
            size={size}
            label="Try again"
            busy={activity === 'resending'}
            disabled={isDisabled}
            onPress={onResend}
          />
        }
      />
      {isConfirmingCancel && (
        <ConfirmDialog
          icon={CircleQuestionMark}
          tone="error"
          title={`Cancel this ${subject}?`}
          message={cancelMessage}
          confirmLabel={`Cancel ${subject}`}
          cancelLabel={`Keep ${subject}`}
          onConfirm={confirmCancel}
          onCancel={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}
