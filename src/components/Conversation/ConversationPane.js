import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useCustomEmoji } from '../../api/emoji';
import { ConversationContext } from '../../context/conversationContext';
import { translate } from '../../utils/translation';
import MessageComposer from '../Composer/MessageComposer';
import EmojiPicker from '../Emoji/EmojiPicker';
import LiveMeetingBanner from '../Meetings/LiveMeetingBanner';
import MessageActionSheet from '../Messages/MessageActionSheet';
import { addReaction } from '../Messages/messageCommands';
import ReactorSheet from '../Messages/ReactorSheet';
import UnsentActionSheet from '../Messages/UnsentActionSheet';
import ScreenFrame from '../Screens/ScreenFrame';
import ConversationHeader from './ConversationHeader';
import ConversationTimeline from './ConversationTimeline';
import PostingNotice from './PostingNotice';
import { useTimeline } from './useTimeline';

/** The header, messages and composer of one channel, and the sheets that its messages open. */
function ConversationPane({ channel, linkedMessageId, onLinkHandled }) {
  const timeline = useTimeline(channel);
  const { isLoaded, jumpToMessage } = timeline;
  // `{kind, message}`, where kind is 'actions', 'unsent', 'emoji' or 'reactors'.
  const [sheet, setSheet] = useState(null);
  const [revealedIds, setRevealedIds] = useState(() => new Set());
  const [startedAtLink] = useState(Boolean(linkedMessageId));

  const customEmoji = useCustomEmoji();
  const canReply = !channel.postingRestriction;
  const canReact =
    canReply || channel.postingRestriction === 'channel_read_only';
  const conversation = useMemo(
    () => ({
      canReply,
      canReact,
      emojiShortcodes: new Set(customEmoji.map((emoji) => emoji.shortcode)),
      jumpToMessage,
      showActions: (message) =>
        setSheet({ kind: message.id ? 'actions' : 'unsent', message }),
      pickReaction: (message) => setSheet({ kind: 'emoji', message }),
      showReactors: (message) => setSheet({ kind: 'reactors', message }),
      revealMessages: (messageIds) =>
        setRevealedIds((ids) => new Set([...ids, ...messageIds])),
    }),
    [canReply, canReact, customEmoji, jumpToMessage]
  );

  const finishLink = useEffectEvent(onLinkHandled);
  useEffect(() => {
    if (isLoaded && linkedMessageId) {
      jumpToMessage(linkedMessageId).then(() => finishLink());
    }
  }, [isLoaded, linkedMessageId, jumpToMessage]);

  /** A sheet reports its closing after an animation, when another may have replaced it. */
  function closeSheet() {
    setSheet((current) => (current === sheet ? null : current));
  }

  return (
    <ConversationContext value={conversation}>
      <ScreenFrame
        background="surface"
        maxWidth="100%"
        offlineMessage={translate('states.offline.messagesQueued')}
        isHeaderRaised
        header={<ConversationHeader channel={channel} />}
        footer={
          canReply ? (
            <MessageComposer channel={channel} onSend={timeline.jumpToLatest} />
          ) : (
            <PostingNotice restriction={channel.postingRestriction} />
          )
        }
      >
        <LiveMeetingBanner channel={channel} />
        <ConversationTimeline
          channel={channel}
          timeline={timeline}
          revealedIds={revealedIds}
          isLocating={
            startedAtLink && Boolean(linkedMessageId) && !timeline.target
          }
        />
      </ScreenFrame>
      {sheet?.kind === 'actions' && (
        <MessageActionSheet
          channel={channel}
          message={sheet.message}
          conversation={conversation}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'unsent' && (
        <UnsentActionSheet item={sheet.message} onClose={closeSheet} />
      )}
      {sheet?.kind === 'emoji' && (
        <EmojiPicker
          onSelect={(emoji) => addReaction(sheet.message, emoji)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'reactors' && (
        <ReactorSheet messageId={sheet.message.id} onClose={closeSheet} />
      )}
    </ConversationContext>
  );
}

export default ConversationPane;
