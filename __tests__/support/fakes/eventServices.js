export function createFakeEventServices() {
  return {};
}
