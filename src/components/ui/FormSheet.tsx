import { useState } from 'react';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { DiscardChangesSheet } from './DiscardChangesSheet';

interface FormSheetProps extends BottomSheetProps {
  hasChanges: boolean;
  discardMessage: string;
}

/** A sheet that asks for confirmation before it closes with changes. `children` unmount meanwhile, so keep the draft above it. */
export function FormSheet({ hasChanges, discardMessage, onClose, ...sheet }: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard) {
    return (
      <DiscardChangesSheet
        message={discardMessage}
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return <BottomSheet {...sheet} onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose} />;
}
