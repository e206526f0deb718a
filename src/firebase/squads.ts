import type { Functions } from 'firebase/functions';
import { leaderboardSchema } from '@/logic/squad/leaderboard';
import { squadEntrySchema, squadListSchema, squadPreviewSchema } from '@/logic/squad/squad';
import { teammateListSchema } from '@/logic/squad/teammates';
import { callFunction } from './callFunction';

export function createSquadClient(functions: Functions) {
  const callForSquadList = (name: string, input: object) =>
    callFunction(functions, name, input, squadListSchema);
  return {
    listSquads: () => callForSquadList('listSquads', {}),
    createSquad: (name: string) => callFunction(functions, 'createSquad', { name }, squadEntrySchema),
    previewSquad: (code: string) => callFunction(functions, 'previewSquad', { code }, squadPreviewSchema),
    joinSquad: (code: string) => callFunction(functions, 'joinSquad', { code }, squadEntrySchema),
    leaveSquad: (squadId: string) => callForSquadList('leaveSquad', { squadId }),
    renameSquad: (squadId: string, name: string) => callForSquadList('renameSquad', { squadId, name }),
    replaceInviteCode: (squadId: string) => callForSquadList('replaceInviteCode', { squadId }),
    removeMember: (squadId: string, memberUid: string) =>
      callForSquadList('removeSquadMember', { squadId, memberUid }),
    getLeaderboard: (squadId: string, month: string) =>
      callFunction(functions, 'getLeaderboard', { squadId, month }, leaderboardSchema),
    getTeammates: (sessionId: string, includeTracks: boolean) =>
      callFunction(functions, 'getTeammates', { sessionId, includeTracks }, teammateListSchema),
  };
}
