import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface DiscardChangesSheetProps {
  message: string;
  onDiscard(): void;
  onKeepEditing(): void;
}

export function DiscardChangesSheet({ message, onDiscard, onKeepEditing }: DiscardChangesSheetProps) {
  return (
    <BottomSheet title="Discard changes?" onClose={onKeepEditing}>
      <AppText color="textSecondary">{message}</AppText>
      <Button label="Discard" variant="danger" onPress={onDiscard} />
      <Button label="Keep editing" variant="plain" onPress={onKeepEditing} />
    </BottomSheet>
  );
}
