import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { useVenueStore } from '@/hooks/useAccount';
import type { Session } from '@/logic/session/session';
import { MAX_VENUE_NAME_LENGTH } from '@/logic/venue/venue';

const TITLE = 'Rename venue';

export function RenameVenueSheet({ session, onClose }: { session: Session; onClose(): void }) {
  const { venueId } = session;
  const venue = useVenueStore((state) => (venueId === null ? undefined : state.venuesById[venueId]));
  const renameVenue = useVenueStore((state) => state.renameVenue);

  if (!venue) {
    return (
      <BottomSheet title={TITLE} onClose={onClose}>
        <AppText color="textSecondary">
          {"This venue isn't on your phone yet. Check your connection and try again."}
        </AppText>
        <Button label="OK" variant="secondary" onPress={onClose} />
      </BottomSheet>
    );
  }
  return (
    <TextEntrySheet
      title={TITLE}
      field={{
        label: 'Venue name',
        placeholder: venue.defaultName,
        maxLength: MAX_VENUE_NAME_LENGTH,
        autoCapitalize: 'words',
        hint: `Used for all your games here. Leave it empty for “${venue.defaultName}”.`,
      }}
      initialText={venue.name ?? ''}
      onSubmit={(text) => renameVenue(venue.id, text)}
      onClose={onClose}
    />
  );
}
