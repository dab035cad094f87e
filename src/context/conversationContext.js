import { createContext } from 'react';

/**
 * What message rows share: `{canReact, canReply, emojiShortcodes, showActions, pickReaction,
 * showReactors, jumpToMessage, revealMessages}`.
 * The value keeps its identity as messages arrive, so that they render no other row.
 */
export const ConversationContext = createContext(null);
