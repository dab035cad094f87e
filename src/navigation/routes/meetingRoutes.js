export const MEETING_ROUTES = [];
