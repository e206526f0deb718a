import type { SquadDependencies } from '@functions/squad/createSquadFunctions';

export const squadDependencies: SquadDependencies = {};
