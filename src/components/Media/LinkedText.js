import { Text } from 'react-native';
import Autolink from 'react-native-autolink';
import { useTheme } from 'react-native-paper';
import { isWebUrl } from '../../utils/links';
import ThemedText from '../Display/ThemedText';
import { useOpenLink } from './useOpenLink';

/** A ThemedText whose http and https addresses are links. Each is shown exactly as it was written. */
function LinkedText({
  text,
  linkColor = 'primary',
  onLinkLongPress,
  ...props
}) {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const linkStyle = {
    color: colors[linkColor],
    textDecorationLine: 'underline',
  };

  function renderLink(_shortenedText, match, index) {
    const url = match.getAnchorHref();
    if (!isWebUrl(url)) {
      return match.getMatchedText();
    }
    return (
      <Text
        key={index}
        role="link"
        style={linkStyle}
        onPress={() => openLink(url)}
        onLongPress={onLinkLongPress}
      >
        {match.getMatchedText()}
      </Text>
    );
  }

  return (
    <Autolink
      as={ThemedText}
      text={text}
      email={false}
      renderLink={renderLink}
      renderText={(part) => part}
      {...props}
    />
  );
}

export default LinkedText;
