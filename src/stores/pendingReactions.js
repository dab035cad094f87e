/** Reactions that are shown ahead of the server's acknowledgement, as `{messageId, emoji, active}`. */
import { useShallow } from 'zustand/react/shallow';
import { createAccountStore } from './accountStore';

const usePendingReactionStore = createAccountStore({ changes: [] });

export function usePendingReactions(messageId) {
  return usePendingReactionStore(
    useShallow(({ changes }) =>
      changes.filter((change) => change.messageId === messageId)
    )
  );
}

/** Shows `change` until the returned function is called. */
export function addPendingReaction(change) {
  usePendingReactionStore.setState(({ changes }) => ({
    changes: [...changes, change],
  }));
  return () =>
    usePendingReactionStore.setState(({ changes }) => ({
      changes: changes.filter((other) => other !== change),
    }));
}
