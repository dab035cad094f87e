import { StyleSheet, View } from 'react-native';
import { translate } from '../../utils/translation';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';
import TappableImage from '../Media/TappableImage';
import DeliveryStatus from './DeliveryStatus';
import LinkPreviewCard from './LinkPreviewCard';
import MessageText from './MessageText';
import QuoteLine from './QuoteLine';
import ReactionRow from './ReactionRow';

const ICONS_BY_WITHHELD_REASON = {
  deleted: 'trash-can-outline',
  hidden: 'eye-off-outline',
  reported: 'flag-outline',
};

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  noteText: { flexShrink: 1 },
  image: { maxWidth: 300, marginVertical: 4 },
});

function renderNote(icon, text) {
  return (
    <View style={styles.note}>
      <GlyphIcon name={icon} size={16} />
      <ThemedText
        variant="bodyMedium"
        color="onSurfaceVariant"
        style={styles.noteText}
      >
        {text}
      </ThemedText>
    </View>
  );
}

/** A link at the end of the text is shown only as its preview. */
function getVisibleText({ text, linkPreview }) {
  return linkPreview && text.endsWith(linkPreview.url)
    ? text.slice(0, -linkPreview.url.length).trimEnd()
    : text;
}

/** Gives screen readers, which cannot long-press a row, the same actions on its content. */
function getActionProps(onLongPress) {
  return (
    onLongPress && {
      accessibilityActions: [
        { name: 'longpress', label: translate('messages.actions.open') },
      ],
      onAccessibilityAction: onLongPress,
    }
  );
}

/** Everything of a message below its sender's name. */
function MessageBody({ message, withheldReason, ownReactions, onLongPress }) {
  if (withheldReason) {
    return renderNote(
      ICONS_BY_WITHHELD_REASON[withheldReason],
      translate(`messages.withheld.${withheldReason}`)
    );
  }
  const text = getVisibleText(message);
  const actionProps = getActionProps(onLongPress);
  return (
    <>
      {message.replyToId && (
        <QuoteLine
          channelId={message.channelId}
          messageId={message.replyToId}
          onLongPress={onLongPress}
        />
      )}
      {text !== '' && (
        <MessageText
          text={text}
          isEdited={Boolean(message.editedAt)}
          color={message.id ? 'onSurface' : 'onSurfaceVariant'}
          onLongPress={onLongPress}
          {...actionProps}
        />
      )}
      {message.text === '' &&
        !message.image &&
        renderNote('image-off-outline', translate('messages.photoRemoved'))}
      {message.image && (
        <TappableImage
          image={message.image}
          onLongPress={onLongPress}
          style={styles.image}
          {...actionProps}
        />
      )}
      {message.linkPreview && (
        <LinkPreviewCard
          preview={message.linkPreview}
          onLongPress={onLongPress}
          {...actionProps}
        />
      )}
      {message.pinned && (
        <View style={styles.note}>
          <GlyphIcon name="pin" size={13} color="tertiary" />
          <ThemedText variant="labelMedium" color="tertiary">
            {translate('messages.pinned')}
          </ThemedText>
        </View>
      )}
      {message.id ? (
        <ReactionRow message={message} ownReactions={ownReactions} />
      ) : (
        <DeliveryStatus item={message} />
      )}
    </>
  );
}

export default MessageBody;
