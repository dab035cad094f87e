import { useTheme } from 'react-native-paper';
import { splitSearchMatches } from '../../utils/searchMatches';
import ThemedText from '../Display/ThemedText';

/** The children of a Text: `text` from shortly before its first match, with the matches of `query` marked. */
function HighlightedText({ text, query }) {
  const { colors } = useTheme();
  return splitSearchMatches(text, query).map((part, index) =>
    part.isMatch ? (
      <ThemedText
        key={index}
        weight="semiBold"
        color="onTertiaryContainer"
        style={{ backgroundColor: colors.tertiaryContainer }}
      >
        {part.text}
      </ThemedText>
    ) : (
      part.text
    )
  );
}

export default HighlightedText;
