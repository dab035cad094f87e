import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { buildApiUrl } from '../../api/client';
import { RADII } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2.5;

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxHeight: 420,
    borderRadius: RADII.input,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/**
 * An image of the API that opens the viewer. It fills its parent's width, and reserves its height before
 * loading. `isFullSize` loads the original, for an image that is as wide as the screen.
 */
function TappableImage({
  image,
  label = translate('media.openImage'),
  isFullSize,
  style,
  ...props
}) {
  const { colors } = useTheme();
  // A URL instead of a flag, because lists recycle this component.
  const [failedUrl, setFailedUrl] = useState(null);
  const url = isFullSize ? image.url : image.thumbnailUrl;
  const aspectRatio = Math.min(
    Math.max(image.width / image.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO
  );
  return (
    <PressableSurface
      aria-label={label}
      onPress={() => openScreen('ImageViewer', { url: image.url })}
      style={[
        styles.frame,
        { aspectRatio, backgroundColor: colors.surfaceVariant },
        style,
      ]}
      {...props}
    >
      {failedUrl === url ? (
        <GlyphIcon name="image-off-outline" size={28} />
      ) : (
        <Image
          key={image.id}
          source={{ uri: buildApiUrl(url) }}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PressableSurface>
  );
}

export default TappableImage;
