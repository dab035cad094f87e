import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import { useReducedMotion } from '../../utils/useReducedMotion';
import PillButton from '../Controls/PillButton';
import SectionHeader from '../Display/SectionHeader';
import ListSkeleton from '../Screens/ListSkeleton';
import PagedList from '../Screens/PagedList';
import RequestState, { hasUsableData } from '../Screens/RequestState';
import ScreenFrame from '../Screens/ScreenFrame';
import ResponseComposer from './ResponseComposer';

const styles = StyleSheet.create({
  subject: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  order: { marginRight: -12 },
});

/**
 * The screen of a post or thread (`subjectQuery`), with its responses (`responseQuery`) and the composer.
 * A response that the viewer sends is scrolled into view.
 */
function DiscussionFrame({
  header,
  subjectQuery,
  renderSubject,
  responseQuery,
  responseHeading,
  renderResponse,
  emptyState,
  isNewestFirst,
  onOrderChange,
  composerProps,
  onSend,
}) {
  const isMotionReduced = useReducedMotion();
  const list = useRef(null);
  const [sentId, setSentId] = useState(null);
  const scrolledId = useRef(null);
  const { items } = responseQuery;

  useEffect(() => {
    const index = items.findIndex((item) => item.id === sentId);
    if (index >= 0 && scrolledId.current !== sentId) {
      scrolledId.current = sentId;
      list.current?.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }
  }, [items, sentId, isMotionReduced]);

  async function sendResponse(text) {
    setSentId((await onSend(text)).id);
    // Oldest first, the new response would follow pages that are not loaded.
    if (responseQuery.hasNextPage) {
      onOrderChange(true);
    }
  }

  function renderList(subject) {
    return (
      <PagedList
        ref={list}
        isCards
        isSection
        query={responseQuery}
        renderItem={renderResponse}
        skeleton={<ListSkeleton isCards count={2} />}
        emptyState={emptyState}
        onRefresh={() =>
          Promise.all([subjectQuery.refetch(), responseQuery.refetch()])
        }
        header={
          <View style={styles.subject}>
            {renderSubject(subject)}
            <SectionHeader title={responseHeading}>
              {items.length > 1 && (
                <PillButton
                  isSmall
                  tone="link"
                  icon="swap-vertical"
                  label={translate(
                    isNewestFirst
                      ? 'discussion.newestFirst'
                      : 'discussion.oldestFirst'
                  )}
                  onPress={() => onOrderChange(!isNewestFirst)}
                  style={styles.order}
                />
              )}
            </SectionHeader>
          </View>
        }
      />
    );
  }

  return (
    <ScreenFrame
      header={header}
      offlineMessage={translate('states.offline.banner')}
      footer={
        hasUsableData(subjectQuery) && (
          <ResponseComposer {...composerProps} onSend={sendResponse} />
        )
      }
    >
      <RequestState query={subjectQuery}>{renderList}</RequestState>
    </ScreenFrame>
  );
}

export default DiscussionFrame;
