export function createSessionFunctions() {
  return {};
}
