import { z } from 'zod';
import { monthSchema } from '@/logic/ranking/ranking';
import { inviteCodeSchema } from '@/logic/squad/inviteCode';
import { type Squad, squadNameSchema, type SquadPreview } from '@/logic/squad/squad';
import { createAccountCallable, documentIdSchema } from '../platform/callable';
import { consumeRateLimit, DAY_MS, HOUR_MS, type RateLimit } from '../platform/rateLimit';
import { findTeammates } from './findTeammates';
import { createInvitePageFunction } from './invitePage';
import { createSquad, joinSquad, leaveSquad, removeMember } from './membership';
import { readLeaderboard } from './readLeaderboard';
import { readSquadsOfPlayer, requireInvitingSquad } from './squadDocuments';
import { renameSquad, replaceInviteCode } from './squadSettings';

/** A preview and a join each count as one attempt. */
export const JOIN_ATTEMPT_LIMIT: RateLimit = { name: 'joinAttempts', maxCount: 20, windowMs: HOUR_MS };
export const SQUAD_CREATION_LIMIT: RateLimit = { name: 'squadCreations', maxCount: 20, windowMs: DAY_MS };
export const TEAMMATE_LIMIT: RateLimit = { name: 'teammateRequests', maxCount: 300, windowMs: HOUR_MS };

export interface SquadDependencies {
  /** Returns the address of the `invite` function. */
  getInvitePageUrl(): string;
  /** Returns the link that opens the app's join screen. */
  getJoinScreenUrl(code: string): string;
}

const squadInputSchema = z.object({ squadId: documentIdSchema });
const codeInputSchema = z.object({ code: inviteCodeSchema });

export function createSquadFunctions({ getInvitePageUrl, getJoinScreenUrl }: SquadDependencies) {
  async function listSquads(uid: string): Promise<{ squads: Squad[] }> {
    const squads = (await readSquadsOfPlayer(uid)).map(({ id, name, ownerId, memberIds, inviteCode }) => ({
      id,
      name,
      ownerId,
      memberCount: memberIds.length,
      inviteCode,
      inviteUrl: `${getInvitePageUrl()}?code=${inviteCode}`,
    }));
    return { squads: squads.sort((first, second) => first.name.localeCompare(second.name)) };
  }

  /** Creates a callable that runs `changeSquad` and replies with the caller's squads. */
  function createChangeCallable<Input>(
    inputSchema: z.ZodType<Input>,
    changeSquad: (uid: string, input: Input) => Promise<void>,
  ) {
    return createAccountCallable(inputSchema, async (input, { uid }) => {
      await changeSquad(uid, input);
      return listSquads(uid);
    });
  }

  return {
    invite: createInvitePageFunction(getJoinScreenUrl),

    listSquads: createAccountCallable(z.object({}), (_input, { uid }) => listSquads(uid)),

    createSquad: createAccountCallable(z.object({ name: squadNameSchema }), async ({ name }, { uid }) => {
      await consumeRateLimit(SQUAD_CREATION_LIMIT, uid);
      const { id } = await createSquad(uid, name);
      return { squadId: id, ...(await listSquads(uid)) };
    }),

    previewSquad: createAccountCallable(codeInputSchema, async ({ code }, { uid }): Promise<SquadPreview> => {
      await consumeRateLimit(JOIN_ATTEMPT_LIMIT, uid);
      const { name, memberIds } = await requireInvitingSquad(code);
      return { name, memberCount: memberIds.length, isMember: memberIds.includes(uid) };
    }),

    joinSquad: createAccountCallable(codeInputSchema, async ({ code }, { uid }) => {
      await consumeRateLimit(JOIN_ATTEMPT_LIMIT, uid);
      const squadId = await joinSquad(uid, code);
      return { squadId, ...(await listSquads(uid)) };
    }),

    leaveSquad: createChangeCallable(squadInputSchema, (uid, { squadId }) => leaveSquad(uid, squadId)),

    renameSquad: createChangeCallable(
      squadInputSchema.extend({ name: squadNameSchema }),
      (uid, { squadId, name }) => renameSquad(uid, squadId, name),
    ),

    replaceInviteCode: createChangeCallable(squadInputSchema, (uid, { squadId }) =>
      replaceInviteCode(uid, squadId),
    ),

    removeSquadMember: createChangeCallable(
      squadInputSchema.extend({ memberUid: documentIdSchema }),
      (uid, { squadId, memberUid }) => removeMember(uid, squadId, memberUid),
    ),

    getLeaderboard: createAccountCallable(
      squadInputSchema.extend({ month: monthSchema }),
      ({ squadId, month }, { uid }) => readLeaderboard(uid, squadId, month),
    ),

    getTeammates: createAccountCallable(
      z.object({ sessionId: documentIdSchema, includeTracks: z.boolean() }),
      async ({ sessionId, includeTracks }, { uid }) => {
        await consumeRateLimit(TEAMMATE_LIMIT, uid);
        return { teammates: await findTeammates(uid, sessionId, includeTracks) };
      },
      { memory: '512MiB' },
    ),
  };
}
