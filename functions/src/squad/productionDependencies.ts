import { projectID } from 'firebase-functions/params';
import { requireParameter } from '../platform/requireParameter';
import type { SquadDependencies } from './createSquadFunctions';

export const squadDependencies: SquadDependencies = {
  getInvitePageUrl: () => `https://us-central1-${requireParameter(projectID)}.cloudfunctions.net/invite`,
  getJoinScreenUrl: (code) => `turfprint://join/${code}`,
};
