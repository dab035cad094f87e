export const CONVERSATION_ROUTES = [];
