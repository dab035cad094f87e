import { navigationRef } from './navigationRef';

/** Shows `message` in its conversation, and returns to that screen if it is already in the stack. */
export function openMessage({ channelId, id }) {
  const conversationRoute = navigationRef
    .getRootState()
    .routes.findLast((route) => route.name === 'Conversation');
  navigationRef.navigate(
    'Conversation',
    { channelId, messageId: id },
    { pop: conversationRoute?.params.channelId === channelId }
  );
}
