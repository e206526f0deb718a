import { DEFAULT_DEV_BASE_PORT, getFunctionUrl, getPorts } from '@dev/backend/addresses';
import { readBackendAddress } from '@dev/backend/environment';
import type { SquadDependencies } from '@functions/squad/createSquadFunctions';

export const squadDependencies: SquadDependencies = {
  getInvitePageUrl: () => getFunctionUrl(readBackendAddress(DEFAULT_DEV_BASE_PORT), 'invite'),
  getJoinScreenUrl(code) {
    const { host, basePort } = readBackendAddress(DEFAULT_DEV_BASE_PORT);
    return `http://${host}:${getPorts(basePort).app}/join/${code}`;
  },
};
