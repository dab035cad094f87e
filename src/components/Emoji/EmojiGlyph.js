import { getCustomShortcode } from '../../utils/emojiCatalog';
import ThemedText from '../Display/ThemedText';
import CustomEmojiImage from '../Media/CustomEmojiImage';

// An emoji glyph is wider than its font size.
const FONT_SIZE_RATIO = 0.86;

/** A Unicode emoji, or the image of a `:shortcode:`, about `size` dp wide. */
function EmojiGlyph({ value, size }) {
  const shortcode = getCustomShortcode(value);
  if (shortcode) {
    return <CustomEmojiImage shortcode={shortcode} size={size} />;
  }
  return (
    <ThemedText
      allowFontScaling={false}
      style={{
        fontSize: Math.round(size * FONT_SIZE_RATIO),
        lineHeight: size + 4,
      }}
    >
      {value}
    </ThemedText>
  );
}

export default EmojiGlyph;
