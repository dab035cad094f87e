import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { buildApiUrl } from '../../api/client';
import { RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';
import UploadProgressBar from '../Media/UploadProgressBar';

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 8,
    paddingVertical: 4,
  },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
  },
  status: { flex: 1, gap: 6 },
});

/** The image of the next message. `attachment` is the result of `useAttachment`. */
function AttachmentBar({ attachment }) {
  const { colors } = useTheme();
  const { file, upload, progress, isUploading, errorMessage } = attachment;
  const status = isUploading
    ? translate('composer.uploading', { percent: Math.round(progress * 100) })
    : translate(
        attachment.isWaiting ? 'composer.photoWaiting' : 'composer.photoReady'
      );
  return (
    <View style={styles.bar}>
      <View
        aria-hidden
        style={[
          styles.thumbnail,
          {
            backgroundColor: errorMessage
              ? colors.errorContainer
              : colors.surfaceVariant,
          },
        ]}
      >
        {errorMessage ? (
          <GlyphIcon name="image-off-outline" color="onErrorContainer" />
        ) : (
          <Image
            source={{
              uri: upload ? buildApiUrl(upload.thumbnailUrl) : file.uri,
            }}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.status}>
        <ThemedText
          variant="bodyMedium"
          color={errorMessage ? 'error' : 'onSurfaceVariant'}
          role={errorMessage ? 'alert' : undefined}
        >
          {errorMessage || status}
        </ThemedText>
        {isUploading && <UploadProgressBar progress={progress} />}
      </View>
      {attachment.canRetry && (
        <IconAction
          icon="refresh"
          iconSize={20}
          color="primary"
          label={translate('composer.retryUpload')}
          onPress={attachment.retry}
        />
      )}
      <IconAction
        icon="close"
        iconSize={20}
        color="onSurfaceVariant"
        label={translate('composer.removePhoto')}
        onPress={attachment.reset}
      />
    </View>
  );
}

export default AttachmentBar;
