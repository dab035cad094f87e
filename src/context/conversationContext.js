import { createContext } from 'react';

/**
 * What a message row can do: `{canReact, canReply, showActions, pickReaction, showReactors,
 * jumpToMessage, revealMessages}`.
 * The value keeps its identity as messages arrive, so that they render no other row.
 */
export const ConversationContext = createContext(null);
