export type SquadDependencies = object;

export function createSquadFunctions(_dependencies: SquadDependencies) {
  return {};
}
