import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { ConversationContext } from '../../context/conversationContext';
import { canContainLink } from '../../utils/links';
import { isEmojiOnly, splitMessageText } from '../../utils/messageText';
import { translate } from '../../utils/translation';
import ThemedText from '../Display/ThemedText';
import CustomEmojiImage from '../Media/CustomEmojiImage';
import LinkedText from '../Media/LinkedText';
import MentionText from './MentionText';

const styles = StyleSheet.create({
  large: { fontSize: 34, lineHeight: 44 },
  inlineEmoji: { transform: [{ translateY: 4 }] },
  largeEmoji: { transform: [{ translateY: 8 }] },
});

/**
 * The text of a message, with its links, mentions and custom emoji. A few emoji alone are large.
 * Links and mentions get `onLongPress`, because on a phone they take the touch from their row.
 */
function MessageText({
  text,
  isEdited,
  color = 'onSurface',
  onLongPress,
  ...props
}) {
  const { emojiShortcodes } = useContext(ConversationContext);
  const segments = splitMessageText(text, emojiShortcodes);
  const isLarge = isEmojiOnly(segments);
  const textProps = { color, style: isLarge && styles.large };

  function renderSegment(segment, index) {
    if (segment.profileId) {
      return (
        <MentionText
          key={index}
          profileId={segment.profileId}
          onLongPress={onLongPress}
        />
      );
    }
    if (segment.shortcode) {
      return (
        <CustomEmojiImage
          key={index}
          isInline
          shortcode={segment.shortcode}
          size={isLarge ? 36 : 19}
          style={isLarge ? styles.largeEmoji : styles.inlineEmoji}
        />
      );
    }
    if (!canContainLink(segment.text)) {
      return segment.text;
    }
    return (
      <LinkedText
        key={index}
        text={segment.text}
        onLinkLongPress={onLongPress}
        {...textProps}
      />
    );
  }

  return (
    <ThemedText {...textProps} {...props}>
      {segments.map(renderSegment)}
      {isEdited && (
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
        >{` ${translate('messages.edited')}`}</ThemedText>
      )}
    </ThemedText>
  );
}

export default MessageText;
