import { Image, Text } from 'react-native';
import { buildApiUrl } from '../../api/client';
import { useCustomEmoji } from '../../api/emoji';
import ThemedText from '../Display/ThemedText';

/** A custom emoji, or its `:shortcode:` if it does not exist. `isInline` inherits a parent Text's style. */
function CustomEmojiImage({ shortcode, size = 20, isInline, style }) {
  const emoji = useCustomEmoji().find((item) => item.shortcode === shortcode);
  const label = `:${shortcode}:`;
  if (!emoji) {
    return isInline ? (
      <Text>{label}</Text>
    ) : (
      <ThemedText variant="bodySmall">{label}</ThemedText>
    );
  }
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri: buildApiUrl(emoji.imageUrl) }}
      resizeMode="contain"
      style={[{ width: size, height: size }, style]}
    />
  );
}

export default CustomEmojiImage;
