import { useRef, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { useSquadStore } from '@/hooks/squad/useSquads';
import { inviteCodeSchema } from '@/logic/squad/inviteCode';
import type { SquadPreview } from '@/logic/squad/squad';
import { JoinButton } from './JoinButton';
import { SharedDataList } from './SharedDataList';
import { ALREADY_MEMBER_MESSAGE, getSquadErrorMessage, validateInviteCode } from './squadMessages';

/** Asks for a code, then for confirmation. */
export function JoinSheet({ onClose }: { onClose(): void }) {
  const previewSquad = useSquadStore((state) => state.previewSquad);
  const [invite, setInvite] = useState<{ code: string; preview: SquadPreview } | null>(null);
  // TextEntrySheet also calls onClose after a successful submit, before this component renders again.
  const isCodeAccepted = useRef(false);

  async function findSquad(text: string): Promise<void> {
    const code = inviteCodeSchema.parse(text);
    setInvite({ code, preview: await previewSquad(code) });
    isCodeAccepted.current = true;
  }

  if (invite) {
    const { name, isMember } = invite.preview;
    return (
      <BottomSheet
        title={name}
        footer={<JoinButton code={invite.code} isMember={isMember} onJoin={onClose} />}
        onClose={onClose}
      >
        {isMember ? <AppText color="textSecondary">{ALREADY_MEMBER_MESSAGE}</AppText> : <SharedDataList />}
      </BottomSheet>
    );
  }
  return (
    <TextEntrySheet
      title="Join with code"
      field={{
        label: 'Invite code',
        hint: 'Anyone in the squad can give you its code.',
        autoCapitalize: 'characters',
        autoComplete: 'off',
        autoCorrect: false,
      }}
      initialText=""
      submitLabel="Find squad"
      validateText={validateInviteCode}
      onSubmit={findSquad}
      getErrorMessage={getSquadErrorMessage}
      onClose={() => isCodeAccepted.current || onClose()}
    />
  );
}
