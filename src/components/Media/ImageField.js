import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { buildApiUrl } from '../../api/client';
import { RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';
import FieldMessage from '../Forms/FieldMessage';
import UploadProgressBar from './UploadProgressBar';
import { usePastedImage } from './usePastedImage';
import { useUploadField } from './useUploadField';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  column: { gap: 8 },
  frame: {
    borderRadius: RADII.input,
    borderWidth: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyFrame: { borderStyle: 'dashed' },
  besideFrame: { flex: 1, gap: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  placeholder: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  prompt: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
  pending: { opacity: 0.5 },
});

const frameStyles = StyleSheet.create({
  wide: { aspectRatio: 16 / 9 },
  emptyWide: { minHeight: 72 },
  banner: { aspectRatio: 3 },
  avatar: { width: 88, height: 88, borderRadius: RADII.pill },
  emoji: { width: 88, height: 88 },
});

function getPreviewUri(
  { upload, file, value, errorMessage, canRetry },
  initialUrl
) {
  if (upload) {
    return buildApiUrl(upload.thumbnailUrl);
  }
  if (file) {
    return errorMessage && !canRetry ? null : file.uri;
  }
  return initialUrl && value !== null ? buildApiUrl(initialUrl) : null;
}

/**
 * Picks and uploads the image for the field `name` of a `useApiForm` form: its id, or null once removed.
 *
 * `shape` is 'wide', 'banner', 'avatar' or 'emoji'. `initialUrl` is the media URL of the saved image,
 * which shows until it is replaced or removed. A 'wide' or 'emoji' field also takes a pasted image.
 * `placeholder` is the artwork that others see while there is no image.
 */
function ImageField({
  form,
  name,
  label,
  shape = 'wide',
  initialUrl,
  placeholder,
}) {
  const { colors } = useTheme();
  const field = useUploadField({
    form,
    name,
    purpose: shape === 'emoji' ? 'emoji' : 'image',
  });
  usePastedImage(field.start, shape === 'wide' || shape === 'emoji');
  const uri = getPreviewUri(field, initialUrl);
  const isSmall = shape === 'avatar' || shape === 'emoji';
  const isBlank = !uri && !placeholder;
  const hasContent = Boolean(uri || field.file);
  const hasPrompt = !uri && !isSmall;

  /** A small placeholder shows initials, so it names the frame as its picture instead. */
  function getFrameLabel() {
    if (hasPrompt) {
      return `${label}, ${translate('media.chooseImage')}`;
    }
    return uri || isBlank ? label : undefined;
  }

  return (
    <View>
      <View style={isSmall ? styles.row : styles.column}>
        {!isSmall && <ThemedText variant="labelLarge">{label}</ThemedText>}
        <PressableSurface
          aria-label={getFrameLabel()}
          onPress={field.pick}
          style={[
            styles.frame,
            frameStyles[shape === 'wide' && !uri ? 'emptyWide' : shape],
            isBlank && styles.emptyFrame,
            {
              backgroundColor: colors.highlight,
              borderColor: colors[isBlank ? 'outline' : 'outlineVariant'],
            },
            field.error && { borderColor: colors.error },
          ]}
        >
          {uri && (
            <Image
              source={{ uri }}
              resizeMode={
                shape === 'wide' || shape === 'emoji' ? 'contain' : 'cover'
              }
              style={[
                StyleSheet.absoluteFill,
                field.file && !field.upload && styles.pending,
              ]}
            />
          )}
          {!uri && placeholder && (
            <View
              {...(isSmall && { 'role': 'img', 'aria-label': label })}
              style={styles.placeholder}
            >
              {placeholder}
            </View>
          )}
          {isBlank && isSmall && (
            <GlyphIcon name="image-plus-outline" size={28} color="primary" />
          )}
          {hasPrompt && (
            <View
              style={[
                styles.prompt,
                placeholder && { backgroundColor: colors.surface },
              ]}
            >
              <GlyphIcon name="image-plus-outline" size={20} color="primary" />
              <ThemedText variant="labelLarge" color="primary">
                {translate('media.chooseImage')}
              </ThemedText>
            </View>
          )}
        </PressableSurface>
        {(isSmall || hasContent) && (
          <View style={isSmall ? styles.besideFrame : styles.column}>
            {isSmall && <ThemedText variant="labelLarge">{label}</ThemedText>}
            {field.isUploading && (
              <UploadProgressBar progress={field.progress} />
            )}
            <View style={styles.actions}>
              {field.canRetry && (
                <PillButton
                  isSmall
                  label={translate('common.retry')}
                  onPress={field.retry}
                />
              )}
              <PillButton
                isSmall
                tone="tonal"
                label={translate(hasContent ? 'media.change' : 'media.choose')}
                aria-label={translate(
                  hasContent ? 'media.changeField' : 'media.chooseField',
                  { label }
                )}
                onPress={field.pick}
              />
              {hasContent && (
                <PillButton
                  isSmall
                  tone="quiet"
                  label={translate('media.remove')}
                  aria-label={translate('media.removeField', { label })}
                  onPress={field.remove}
                />
              )}
            </View>
          </View>
        )}
      </View>
      <FieldMessage error={field.error} />
    </View>
  );
}

export default ImageField;
