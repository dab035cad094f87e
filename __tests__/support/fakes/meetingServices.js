export function createFakeMeetingServices() {
  return {};
}
