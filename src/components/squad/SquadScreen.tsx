import { router, useLocalSearchParams } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { RecapList } from '@/components/recap/RecapList';
import { IconButton } from '@/components/ui/IconButton';
import type { Option } from '@/components/ui/Pill';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SectionTabs } from '@/components/ui/SectionTabs';
import { useSelectedSquad, useSquads, useSquadStore } from '@/hooks/squad/useSquads';
import { InviteSheet } from './InviteSheet';
import { JoinSheet } from './JoinSheet';
import { LeaderboardSection } from './LeaderboardSection';
import { MembersSection } from './MembersSection';
import { NoSquadSection } from './NoSquadSection';
import { SquadNameSheet } from './SquadNameSheet';
import { SquadSwitcher } from './SquadSwitcher';

type Section = 'leaderboard' | 'members' | 'recaps';

const SECTION_OPTIONS: Option<Section>[] = [
  { value: 'leaderboard', label: 'Leaderboard' },
  { value: 'members', label: 'Members' },
  { value: 'recaps', label: 'Recaps' },
];

export function SquadScreen() {
  const squads = useSquads();
  const squad = useSelectedSquad();
  const createSquad = useSquadStore((state) => state.createSquad);
  // The section is a route parameter, so that navigating to /squad resets it.
  const params = useLocalSearchParams();
  const section = SECTION_OPTIONS.find(({ value }) => value === params.section)?.value ?? 'leaderboard';
  const [openSheet, setOpenSheet] = useState<'create' | 'join' | 'invite' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openInvite = () => setOpenSheet('invite');
  const openJoin = () => setOpenSheet('join');
  const openCreate = () => setOpenSheet('create');

  function renderSection() {
    if (section === 'recaps')
      return (
        <ScreenScroll>
          <RecapList />
        </ScreenScroll>
      );
    if (!squad) return <NoSquadSection squads={squads} onCreate={openCreate} onJoin={openJoin} />;
    if (section === 'leaderboard') return <LeaderboardSection squad={squad} onInvite={openInvite} />;
    return <MembersSection key={squad.id} squad={squad} onInvite={openInvite} onJoin={openJoin} />;
  }

  return (
    <Screen>
      <TabHeader
        eyebrow={
          squad && squads.value ? (
            <SquadSwitcher
              squads={squads.value}
              selectedSquad={squad}
              onCreate={openCreate}
              onJoin={openJoin}
            />
          ) : (
            'The people you play with'
          )
        }
        title="Squad"
        actions={squad && <IconButton icon={UserPlus} label="Invite players" onPress={openInvite} />}
      />
      <SectionTabs
        label="Squad sections"
        options={SECTION_OPTIONS}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      {renderSection()}
      {openSheet === 'invite' && squad && <InviteSheet squad={squad} onClose={closeSheet} />}
      {openSheet === 'join' && <JoinSheet onClose={closeSheet} />}
      {openSheet === 'create' && (
        <SquadNameSheet
          title="Create a squad"
          initialText=""
          submitLabel="Create squad"
          hint="Members see each other's monthly totals and the games they play together."
          onSubmit={createSquad}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
