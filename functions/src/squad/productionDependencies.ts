import type { SquadDependencies } from './createSquadFunctions';

export const squadDependencies: SquadDependencies = {};
