import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { useSessionStore } from '@/hooks/useAccount';
import { usePlaceName, useSessionTitle } from '@/hooks/useSession';
import { normalizeTitle } from '@/logic/session/normalizeTitle';
import { MAX_TITLE_LENGTH, type Session } from '@/logic/session/session';

interface GameMenuProps {
  session: Session;
  isOpen: boolean;
  /** Shown between Rename and Delete. */
  extraItems?: MenuItem[];
  onClose(): void;
  onDeleted?(): void;
}

/** A game's ⋯ menu, with the sheets that Rename and Delete open. */
export function GameMenu({ session, isOpen, extraItems = [], onClose, onDeleted }: GameMenuProps) {
  const title = useSessionTitle(session);
  const placeName = usePlaceName(session);
  const editSession = useSessionStore((state) => state.editSession);
  const deleteSession = useSessionStore((state) => state.deleteSession);
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  if (openSheet === 'rename') {
    return (
      <TextEntrySheet
        title="Rename game"
        field={{
          label: 'Title',
          placeholder: placeName,
          maxLength: MAX_TITLE_LENGTH,
          hint: 'Leave it empty to use the place name.',
        }}
        initialText={session.title ?? ''}
        onSubmit={(text) => editSession(session.id, { title: normalizeTitle(text) })}
        onClose={closeSheet}
      />
    );
  }
  if (openSheet === 'delete') {
    return (
      <ConfirmSheet
        title="Delete this game?"
        message={`“${title}” and its heatmap and stats will be removed from all your phones. You can't undo this.`}
        confirmLabel="Delete game"
        isDestructive
        onConfirm={() => deleteSession(session.id).then(onDeleted)}
        onClose={closeSheet}
      />
    );
  }
  if (!isOpen) return null;
  const items = [
    { label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
    ...extraItems,
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenSheet('delete') },
  ];
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
