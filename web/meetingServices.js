export function createMeetingServices() {
  return {};
}
