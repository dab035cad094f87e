import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  fetchMessage,
  fetchMessagePage,
  isConversationBehind,
  synchronizeConversation,
} from '../../api/messageHistory';
import { useConnectionStore } from '../../stores/connection';
import {
  getConversation,
  retainConversation,
  useConversation,
  useMessageStore,
} from '../../stores/messages';
import { showErrorSnackbar } from '../../stores/overlays';
import { listMessageRun } from '../../utils/conversationState';

// Fetching again renews the page's media URLs, which expire after a week.
const MAX_PAGE_AGE_MS = 24 * 60 * 60_000;

/** Loads one more page at a time. `status` is 'idle', 'loading' or 'failed'. */
function usePageLoader(channelId, query) {
  const [status, setStatus] = useState('idle');
  const isLoadingRef = useRef(false);

  async function loadPage() {
    if (!query || isLoadingRef.current) {
      return;
    }
    isLoadingRef.current = true;
    setStatus('loading');
    try {
      await fetchMessagePage(channelId, query);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isLoadingRef.current = false;
    }
  }

  return { hasPage: Boolean(query), status, loadPage };
}

/** Fetches the latest page ahead of the background synchronization, if the cached one will not do. */
function useLatestPage({ id, revision }) {
  const isRestored = useMessageStore((state) => state.isRestored);
  const isConnected = useConnectionStore(
    (state) => state.socketStatus === 'connected'
  );
  useEffect(() => retainConversation(id), [id]);
  useEffect(() => {
    const isExpired =
      Date.now() - getConversation(id).fetchedAt > MAX_PAGE_AGE_MS;
    if (isRestored && (isExpired || isConversationBehind(id, revision))) {
      synchronizeConversation(id, revision);
    }
  }, [id, revision, isRestored, isConnected]);
}

/**
 * The consecutive messages on screen: the latest ones, or those around `anchorSequence` after a jump
 * to an older message. `target` is `{sequence}` after each jump, with a null sequence for the latest.
 */
export function useTimeline(channel) {
  const channelId = channel.id;
  const conversation = useConversation(channelId);
  const error = useMessageStore((state) => state.errors[channelId]);
  const [{ anchorSequence, target }, setView] = useState({
    anchorSequence: null,
    target: null,
  });
  useLatestPage(channel);

  const isLoaded = conversation.syncedRevision !== null;
  const messages = useMemo(
    () => listMessageRun(conversation, anchorSequence),
    [conversation, anchorSequence]
  );
  const firstSequence = messages[0]?.sequence;
  const lastSequence = messages.at(-1)?.sequence;
  const older = usePageLoader(
    channelId,
    isLoaded && firstSequence > 1 && { cursor: firstSequence }
  );
  const newer = usePageLoader(
    channelId,
    lastSequence < conversation.lastSequence && { after: lastSequence }
  );

  const jumpToLatest = useCallback(
    () => setView({ anchorSequence: null, target: { sequence: null } }),
    []
  );

  const jumpToSequence = useCallback(
    async (sequence) => {
      const isInRun = (anchor) =>
        listMessageRun(getConversation(channelId), anchor).some(
          (message) => message.sequence === sequence
        );
      try {
        if (!isInRun(null)) {
          await fetchMessagePage(channelId, { around: sequence });
        }
        setView((view) => ({
          anchorSequence: isInRun(view.anchorSequence)
            ? view.anchorSequence
            : sequence,
          target: { sequence },
        }));
      } catch (fetchError) {
        showErrorSnackbar(fetchError);
      }
    },
    [channelId]
  );

  const jumpToMessage = useCallback(
    async (messageId) => {
      try {
        const message =
          getConversation(channelId).messages[messageId] ??
          (await fetchMessage(channelId, messageId));
        await jumpToSequence(message.sequence);
      } catch (fetchError) {
        showErrorSnackbar(fetchError);
      }
    },
    [channelId, jumpToSequence]
  );

  // Catching up after missed events discards the messages around the anchor.
  const isAnchorMissing = anchorSequence !== null && messages.length === 0;
  useEffect(() => {
    if (isAnchorMissing) {
      fetchMessagePage(channelId, { around: anchorSequence })
        .then(
          ({ items }) =>
            !items.some(({ sequence }) => sequence === anchorSequence) &&
            jumpToLatest()
        )
        .catch(jumpToLatest);
    }
  }, [isAnchorMissing, channelId, anchorSequence, jumpToLatest]);

  return {
    messages,
    isLoaded: isLoaded && !isAnchorMissing,
    isSynchronized: isLoaded && conversation.syncedRevision >= channel.revision,
    error,
    reload: () => synchronizeConversation(channelId),
    generation: conversation.generation,
    anchorSequence,
    target,
    older,
    newer,
    jumpToLatest,
    jumpToMessage,
    jumpToSequence,
  };
}
