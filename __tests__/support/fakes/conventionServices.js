export function createFakeConventionServices() {
  return {};
}
