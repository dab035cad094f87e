export function createEventServices() {
  return {};
}
