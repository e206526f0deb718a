import { GameDetailScreen } from '@/components/game/GameDetailScreen';
import { GameRoute } from '@/components/game/GameRoute';

export default function GameDetailRoute() {
  return <GameRoute>{(session) => <GameDetailScreen session={session} />}</GameRoute>;
}
