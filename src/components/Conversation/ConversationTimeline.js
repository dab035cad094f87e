import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useBlockedIds } from '../../api/blocks';
import { FLOATING_SHADOW } from '../../constants/layout';
import { useOutboxStore } from '../../stores/outbox';
import { useViewer } from '../../stores/session';
import { buildMessageRows } from '../../utils/messageRows';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import EmptyState from '../Screens/EmptyState';
import FailureState from '../Screens/FailureState';
import ListSkeleton from '../Screens/ListSkeleton';
import ScrollContent from '../Screens/ScrollContent';
import MessageList from './MessageList';
import { useReadPosition } from './useReadPosition';

// With fewer unread messages, the "New" divider is usually in view.
const MIN_UNREAD_JUMP_COUNT = 8;
const MAX_EXACT_UNREAD_COUNT = 99;

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  unreadButton: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    ...FLOATING_SHADOW,
  },
  latestButton: {
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    ...FLOATING_SHADOW,
  },
});

function describeUnreadCount(count) {
  return translate('conversation.unreadCount', {
    count,
    total:
      count > MAX_EXACT_UNREAD_COUNT ? `${MAX_EXACT_UNREAD_COUNT}+` : count,
  });
}

/** The messages of a channel in each of their states, with the buttons that jump within them. */
function ConversationTimeline({ channel, timeline, revealedIds, isLocating }) {
  const viewerId = useViewer().id;
  const blockedSenderIds = useBlockedIds();
  const outboxItems = useOutboxStore(
    useShallow(({ items }) =>
      items.filter((item) => item.channelId === channel.id)
    )
  );
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  // Null until the list has reported the rows in view.
  const [oldestSeenSequence, setOldestSeenSequence] = useState(null);
  const { messages, isLoaded, isSynchronized, newer } = timeline;

  // Catching up after missed events discards older pages, so the one in view is fetched again.
  const topSequenceRef = useRef(Infinity);
  const restorePosition = useEffectEvent(() => {
    if (isScrolledUp && topSequenceRef.current < messages[0]?.sequence) {
      timeline.jumpToSequence(topSequenceRef.current);
    }
  });
  useEffect(() => restorePosition(), [timeline.generation]);

  function handleSequenceSeen(sequence) {
    topSequenceRef.current = sequence;
    setOldestSeenSequence((oldest) => Math.min(oldest ?? Infinity, sequence));
  }

  const isAtLatest = !newer.hasPage && !isScrolledUp;
  const { unreadCount, lastReadSequence } = useReadPosition(
    channel,
    isAtLatest && isSynchronized && !isLocating
      ? (messages.at(-1)?.sequence ?? null)
      : null
  );

  const rows = useMemo(
    () =>
      buildMessageRows({
        messages,
        outboxItems: newer.hasPage ? [] : outboxItems,
        viewerId,
        lastReadSequence: unreadCount > 0 ? lastReadSequence : null,
        blockedSenderIds,
        revealedIds,
      }),
    [
      messages,
      newer.hasPage,
      outboxItems,
      viewerId,
      unreadCount,
      lastReadSequence,
      blockedSenderIds,
      revealedIds,
    ]
  );

  const firstUnreadSequence =
    rows.find((row) => row.startsUnread)?.message.sequence ??
    lastReadSequence + 1;

  if (!isLoaded && outboxItems.length === 0 && timeline.error) {
    return (
      <ScrollContent>
        <FailureState error={timeline.error} onRetry={timeline.reload} />
      </ScrollContent>
    );
  }
  if (isLocating || (!isLoaded && rows.length === 0)) {
    return <ListSkeleton />;
  }
  if (rows.length === 0) {
    const stateKey = channel.canPost
      ? 'conversation.empty'
      : 'conversation.emptyReadOnly';
    return (
      <ScrollContent>
        <EmptyState
          title={translate(`${stateKey}.title`)}
          message={translate(`${stateKey}.message`)}
        />
      </ScrollContent>
    );
  }
  return (
    <View style={styles.timeline}>
      <MessageList
        key={timeline.anchorSequence}
        channel={channel}
        rows={rows}
        timeline={timeline}
        onScrolledUpChange={setIsScrolledUp}
        onSequenceSeen={handleSequenceSeen}
      />
      {isAtLatest &&
        unreadCount >= MIN_UNREAD_JUMP_COUNT &&
        oldestSeenSequence > firstUnreadSequence && (
          <PillButton
            isSmall
            tone="gold"
            icon="arrow-up"
            label={describeUnreadCount(unreadCount)}
            onPress={() => timeline.jumpToSequence(firstUnreadSequence)}
            style={styles.unreadButton}
          />
        )}
      {!isAtLatest && (
        <PillButton
          isSmall
          icon="arrow-down"
          label={translate('conversation.jumpToLatest')}
          onPress={timeline.jumpToLatest}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

export default ConversationTimeline;
