export const MEDIA_ROUTES = [];
