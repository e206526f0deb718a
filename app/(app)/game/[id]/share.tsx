import { GameRoute } from '@/components/game/GameRoute';
import { ShareScreen } from '@/components/share/ShareScreen';

export default function ShareRoute() {
  return <GameRoute>{(session) => <ShareScreen session={session} />}</GameRoute>;
}
