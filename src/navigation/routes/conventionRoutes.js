export const CONVENTION_ROUTES = [];
