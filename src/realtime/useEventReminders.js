export function useEventReminders() {}
