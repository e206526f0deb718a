import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scan from 'lucide-react-native/icons/scan';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import { memo, useState } from 'react';
import { TimelineSheet } from '@/components/timeline/TimelineSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { navigateBack } from '@/components/ui/navigateBack';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RenameVenueSheet } from '@/components/venue/RenameVenueSheet';
import { useExportGame } from '@/hooks/imports/useExportGame';
import { usePlaceName, useSessionTitle } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { formatDuration, formatGameDate } from '@/logic/format/time';
import type { Session } from '@/logic/session/session';
import { GameMenu } from './GameMenu';
import { GameSubtitle } from './GameSubtitle';

/** The title row of Game Detail, with its ⋯ menu and the sheets that the menu opens. */
export const GameHeader = memo(function GameHeader({ session }: { session: Session }) {
  const { id, startedAt, stats } = session;
  const title = useSessionTitle(session);
  const placeName = usePlaceName(session);
  const exportGame = useExportGame();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'timeline' | 'venue' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openShare = () => router.push(`/game/${id}/share`);

  const details = [
    formatGameDate(startedAt),
    formatDuration(stats.durationSec),
    ...(placeName === title ? [] : [placeName]),
  ];
  const hasGps = stats.centroid !== null;
  const menuItems: (MenuItem | false)[] = [
    hasGps && {
      label: stats.pitchId === null ? 'Map pitch' : 'Edit pitch',
      icon: Scan,
      onPress: () => router.push(`/game/${id}/pitch`),
    },
    { label: 'Trim and halves', icon: Scissors, onPress: () => setOpenSheet('timeline') },
    session.venueId !== null && { label: 'Rename venue', icon: MapPin, onPress: () => setOpenSheet('venue') },
    { label: 'Share', icon: Share, onPress: openShare },
    hasGps && {
      label: 'Export GPX',
      icon: Download,
      onPress: () =>
        exportGame(session).catch(() =>
          showToast("Couldn't export this game. Try again when online.", 'error'),
        ),
    },
  ];

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={<GameSubtitle details={details} />}
        actions={
          <>
            <IconButton icon={Share} label="Share game" onPress={openShare} />
            <IconButton icon={Ellipsis} label="Game options" onPress={() => setOpenSheet('menu')} />
          </>
        }
      />
      <GameMenu
        session={session}
        isOpen={openSheet === 'menu'}
        extraItems={menuItems.filter((item) => item !== false)}
        onClose={closeSheet}
        onDeleted={navigateBack}
      />
      {openSheet === 'timeline' && <TimelineSheet session={session} onClose={closeSheet} />}
      {openSheet === 'venue' && <RenameVenueSheet session={session} onClose={closeSheet} />}
    </>
  );
});
