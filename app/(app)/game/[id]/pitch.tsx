import { Stack } from 'expo-router';
import { GameRoute } from '@/components/game/GameRoute';
import { PitchMapperScreen } from '@/components/mapper/PitchMapperScreen';

/** iOS's swipe back would compete with dragging a corner or the map. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export default function PitchMapperRoute() {
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <GameRoute>{(session) => <PitchMapperScreen session={session} />}</GameRoute>
    </>
  );
}
