import type { GameAnalysisState } from '@/hooks/game/useGameAnalysis';
import type { Session } from '@/logic/session/session';

export interface GameTabProps {
  session: Session;
  analysisState: GameAnalysisState;
}
