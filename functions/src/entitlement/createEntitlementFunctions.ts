export type EntitlementDependencies = object;

export function createEntitlementFunctions(_dependencies: EntitlementDependencies) {
  return {};
}
