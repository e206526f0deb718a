import { useState } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { playCommitHaptic } from './haptics';
import { SAVE_FAILED_MESSAGE } from './messages';
import { TextField, type TextFieldProps } from './TextField';

interface TextEntrySheetProps {
  title: string;
  field: TextFieldProps;
  initialText: string;
  submitLabel?: string;
  /** Returns the message for invalid `text`, or null. */
  validateText?(text: string): string | null;
  /** The sheet closes when this resolves, and keeps the text and shows an error when it rejects. */
  onSubmit(text: string): Promise<unknown>;
  getErrorMessage?(error: unknown): string;
  onClose(): void;
}

export function TextEntrySheet({
  title,
  field,
  initialText,
  submitLabel = 'Save',
  validateText,
  onSubmit,
  getErrorMessage = () => SAVE_FAILED_MESSAGE,
  onClose,
}: TextEntrySheetProps) {
  const [text, setText] = useState(initialText);
  const [validationMessage, setValidationMessage] = useState<string | null>(null);
  const submit = useAsyncAction(async () => {
    const message = validateText?.(text) ?? null;
    setValidationMessage(message);
    if (message !== null) return;
    await onSubmit(text);
    playCommitHaptic();
    onClose();
  });

  function handleChangeText(newText: string) {
    setText(newText);
    setValidationMessage(null);
    submit.clearError();
  }

  return (
    <BottomSheet title={title} onClose={onClose} isDismissible={text === initialText}>
      <TextField
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        {...field}
        value={text}
        error={submit.error ? getErrorMessage(submit.error) : validationMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submit.runAction()}
      />
      <Button label={submitLabel} isLoading={submit.isPending} onPress={submit.runAction} />
    </BottomSheet>
  );
}
