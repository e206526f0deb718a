import { useAsyncAction } from '@/hooks/useAsyncAction';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { playCommitHaptic } from './haptics';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows `getErrorMessage(error)` when it rejects. */
  onConfirm(): Promise<unknown>;
  getErrorMessage?(error: unknown): string;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  getErrorMessage = () => "That didn't work. Try again.",
  onClose,
}: ConfirmSheetProps) {
  const confirm = useAsyncAction(async () => {
    await onConfirm();
    playCommitHaptic();
    onClose();
  });

  // The sheet stays open until the result is known, so that an error is shown.
  function handleCancel() {
    if (!confirm.isPending) onClose();
  }

  return (
    <BottomSheet title={title} onClose={handleCancel}>
      <AppText color="textSecondary">{message}</AppText>
      <FieldError message={confirm.error ? getErrorMessage(confirm.error) : null} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={confirm.isPending}
        onPress={confirm.runAction}
      />
      <Button label="Cancel" variant="plain" isDisabled={confirm.isPending} onPress={onClose} />
    </BottomSheet>
  );
}
