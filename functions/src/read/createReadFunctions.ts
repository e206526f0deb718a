export type ReadDependencies = object;

export function createReadFunctions(_dependencies: ReadDependencies) {
  return {};
}
