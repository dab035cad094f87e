import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { translate } from '../../utils/translation';
import { useReducedMotion } from '../../utils/useReducedMotion';
import { useWideLayout } from '../../utils/useWideLayout';
import MessageRow from '../Messages/MessageRow';
import ConversationIntro from './ConversationIntro';
import PageStatus from './PageStatus';
import { useBottomAnchor } from './useBottomAnchor';
import { useViewportFill } from './useViewportFill';

const HIGHLIGHT_DURATION_MS = 2500;
// Leaves some of the preceding messages in view above a jump's target.
const TARGET_OFFSET = { viewOffset: -120 };
// Pooled rows stay mounted, and each older page renders all of them again.
const MAX_POOLED_ROW_COUNT = 2;
const INTRO_ROW = { key: 'intro' };

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

const styles = StyleSheet.create({
  wideContent: { paddingHorizontal: 8 },
  end: { height: 18 },
});

/** A run of blocked messages has one row, so the row of a sequence is the last that starts by then. */
function findRowIndex(rows, sequence) {
  return sequence
    ? rows.findLastIndex((row) => row.message?.sequence <= sequence)
    : -1;
}

function getRowType({ message, hasHeader }) {
  return message ? `${hasHeader}:${Boolean(message.image)}` : 'intro';
}

/** The virtualized rows. It starts at the timeline's target or at the bottom, and scrolls to each later target. */
function MessageList({
  channel,
  rows,
  timeline,
  onScrolledUpChange,
  onSequenceSeen,
}) {
  const { target, older, newer } = timeline;
  const isMotionReduced = useReducedMotion();
  const isWide = useWideLayout();
  const listRef = useRef(null);
  const hasIntro = timeline.isLoaded && !older.hasPage;
  const data = useMemo(
    () => (hasIntro ? [INTRO_ROW, ...rows] : rows),
    [hasIntro, rows]
  );
  const [start] = useState(() => ({
    target,
    index: findRowIndex(data, target?.sequence),
  }));
  const [fadedTarget, setFadedTarget] = useState(null);
  const highlightedSequence = target === fadedTarget ? null : target?.sequence;

  const { listProps, anchorIfAtEnd, anchorToEnd, releaseAnchor } =
    useBottomAnchor({
      listRef,
      startsAtEnd: start.index < 0,
      isEndLoaded: !newer.hasPage,
      onScrolledUpChange,
    });
  const fillProps = useViewportFill({
    listRef,
    startsAtEnd: start.index < 0,
    lastIndex: data.length - 1,
  });

  const scrollToTarget = useEffectEvent(() => {
    const index = findRowIndex(data, target?.sequence);
    if (index < 0) {
      anchorToEnd();
    } else if (target === start.target) {
      onScrolledUpChange(true);
    } else {
      releaseAnchor();
      listRef.current.scrollToIndex({
        index,
        viewPosition: 0.4,
        animated: !isMotionReduced,
      });
    }
  });

  // A target near the end causes no scroll event, which would otherwise restore the anchor.
  const finishJump = useEffectEvent(() => {
    setFadedTarget(target);
    anchorIfAtEnd();
  });

  useEffect(() => {
    scrollToTarget();
    const timer =
      target?.sequence && setTimeout(() => finishJump(), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target]);

  const channelId = channel.id;
  const renderRow = useCallback(
    ({ item: { key, ...row } }) =>
      key === INTRO_ROW.key ? (
        <ConversationIntro channelId={channelId} />
      ) : (
        <MessageRow
          {...row}
          isHighlighted={
            Boolean(highlightedSequence) &&
            row.message.sequence === highlightedSequence
          }
        />
      ),
    [channelId, highlightedSequence]
  );

  function handleViewableRows({ viewableItems }) {
    const sequences = viewableItems
      .map(({ item }) => item?.message?.sequence)
      .filter(Boolean);
    onSequenceSeen(Math.min(...sequences));
  }

  return (
    <FlashList
      ref={listRef}
      role="region"
      aria-label={translate('conversation.messages')}
      data={data}
      keyExtractor={(row) => row.key}
      getItemType={getRowType}
      renderItem={renderRow}
      {...fillProps}
      maxItemsInRecyclePool={MAX_POOLED_ROW_COUNT}
      contentContainerStyle={isWide && styles.wideContent}
      {...(start.index >= 0 && {
        initialScrollIndex: start.index,
        initialScrollIndexParams: TARGET_OFFSET,
      })}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={<PageStatus loader={older} />}
      ListFooterComponent={
        newer.hasPage ? (
          <PageStatus loader={newer} />
        ) : (
          <View style={styles.end} />
        )
      }
      onStartReached={older.loadPage}
      onStartReachedThreshold={1}
      onEndReached={newer.loadPage}
      onEndReachedThreshold={1}
      {...listProps}
      onViewableItemsChanged={handleViewableRows}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
}

export default MessageList;
