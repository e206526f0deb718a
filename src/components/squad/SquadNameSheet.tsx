import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { MAX_SQUAD_NAME_LENGTH } from '@/logic/squad/squad';
import { getSquadErrorMessage, validateSquadName } from './squadMessages';

interface SquadNameSheetProps {
  title: string;
  initialText: string;
  submitLabel?: string;
  hint?: string;
  onSubmit(name: string): Promise<void>;
  onClose(): void;
}

export function SquadNameSheet({ hint, ...sheetProps }: SquadNameSheetProps) {
  return (
    <TextEntrySheet
      field={{ label: 'Squad name', hint, maxLength: MAX_SQUAD_NAME_LENGTH, autoCapitalize: 'words' }}
      validateText={validateSquadName}
      getErrorMessage={getSquadErrorMessage}
      {...sheetProps}
    />
  );
}
