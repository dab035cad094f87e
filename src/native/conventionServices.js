export function createConventionServices() {
  return {};
}
