import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';
import ThemedText from '../Display/ThemedText';
import TappableImage from '../Media/TappableImage';

const PREVIEW_LINE_COUNT = 5;

const styles = StyleSheet.create({
  copy: { gap: 4, padding: 12, borderRadius: RADII.input },
  images: { gap: 8, marginTop: 4, maxWidth: 220 },
});

/** Reported content as it was. Its links are left as plain text, since they may be harmful. */
function StoredCopy({ targetType, content, isPreview }) {
  const { colors } = useTheme();
  const { title, text, images } = content;
  // The title of a message or reply names where it was posted.
  const hasSource = ['message', 'reply'].includes(targetType) && title !== '';
  const isBlank = text === '' && images.length === 0;
  return (
    <View style={[styles.copy, { backgroundColor: colors.surfaceVariant }]}>
      <ThemedText
        variant="labelMedium"
        color="onSurfaceVariant"
        numberOfLines={2}
      >
        {translate(
          `reports.${hasSource ? 'sources' : 'targets'}.${targetType}`,
          { title }
        )}
      </ThemedText>
      {title !== '' && !hasSource && (
        <ThemedText variant="titleSmall">{title}</ThemedText>
      )}
      {text !== '' && (
        <ThemedText
          selectable={!isPreview}
          numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}
        >
          {text}
        </ThemedText>
      )}
      {isBlank && (
        <ThemedText color="onSurfaceVariant">
          {translate('reports.case.noText')}
        </ThemedText>
      )}
      {images.length > 0 && (
        <View style={styles.images}>
          {images.map((image, index) => (
            <TappableImage key={index} image={image} />
          ))}
        </View>
      )}
    </View>
  );
}

export default StoredCopy;
