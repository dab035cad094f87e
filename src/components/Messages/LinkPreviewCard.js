import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { buildApiUrl } from '../../api/client';
import { RADII } from '../../constants/layout';
import PressableSurface from '../Controls/PressableSurface';
import ThemedText from '../Display/ThemedText';
import { useOpenLink } from '../Media/useOpenLink';

const styles = StyleSheet.create({
  card: {
    maxWidth: 420,
    flexDirection: 'row',
    marginVertical: 4,
    borderWidth: 1,
    borderRadius: RADII.input,
    overflow: 'hidden',
  },
  image: { width: 76, minHeight: 76 },
  text: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});

function LinkPreviewCard({ preview, ...props }) {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  return (
    <PressableSurface
      role="link"
      onPress={() => openLink(preview.url)}
      style={[styles.card, { borderColor: colors.outlineVariant }]}
      {...props}
    >
      {preview.image && (
        <View
          aria-hidden
          style={[styles.image, { backgroundColor: colors.surfaceVariant }]}
        >
          <Image
            source={{ uri: buildApiUrl(preview.image.thumbnailUrl) }}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={styles.text}>
        {/* The end of a host name identifies the site, so a long one wraps instead of being cut. */}
        <ThemedText
          variant="labelMedium"
          weight="regular"
          color="onSurfaceVariant"
        >
          {preview.host}
        </ThemedText>
        <ThemedText variant="labelLarge" color="primary" numberOfLines={2}>
          {preview.title}
        </ThemedText>
        {preview.description !== '' && (
          <ThemedText
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={2}
          >
            {preview.description}
          </ThemedText>
        )}
      </View>
    </PressableSurface>
  );
}

export default LinkPreviewCard;
