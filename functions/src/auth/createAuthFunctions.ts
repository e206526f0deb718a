export type AuthDependencies = object;

export function createAuthFunctions(_dependencies: AuthDependencies) {
  return {};
}
