import { useState } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { Button } from './Button';
import { FormSheet } from './FormSheet';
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

/**
 * Holds the text inside the overlay. Props arrive there one render late, and a TextInput whose `value` lags
 * reverts each keystroke natively, which moves the cursor and interrupts autocorrection.
 */
function SheetTextField({ defaultValue, onChangeText, ...field }: TextFieldProps) {
  const [text, setText] = useState(defaultValue);
  function handleChangeText(newText: string) {
    setText(newText);
    onChangeText?.(newText);
  }
  return <TextField {...field} value={text} onChangeText={handleChangeText} />;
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

  // The sheet stays open until the result is known, so that an error is shown.
  function handleCancel() {
    if (!submit.isPending) onClose();
  }

  return (
    <FormSheet
      title={title}
      hasChanges={text !== initialText && !submit.isPending}
      discardMessage="What you typed will be lost."
      onClose={handleCancel}
      footer={<Button label={submitLabel} isLoading={submit.isPending} onPress={submit.runAction} />}
    >
      <SheetTextField
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        {...field}
        defaultValue={text}
        error={submit.error ? getErrorMessage(submit.error) : validationMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submit.runAction()}
      />
    </FormSheet>
  );
}
