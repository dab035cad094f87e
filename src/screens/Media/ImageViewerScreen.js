import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useQuery } from '@tanstack/react-query';
import { ThemeProvider } from 'react-native-paper';
import { buildApiUrl } from '../../api/client';
import IconAction from '../../components/Controls/IconAction';
import { useFileActions } from '../../components/Media/useFileActions';
import ZoomableImage from '../../components/Media/ZoomableImage';
import EmptyState from '../../components/Screens/EmptyState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { closeScreen } from '../../navigation/navigationRef';
import { useBackPress } from '../../navigation/useBackPress';
import { DARK_THEME } from '../../utils/themes';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ spinner: { flex: 1 } });

function fetchAspectRatio(uri) {
  return new Promise((resolve, reject) => {
    Image.getSize(
      uri,
      (width, height) => resolve(width / height),
      () => reject(new Error('The image did not load'))
    );
  });
}

/** Shows the media URL `url` at full size, always on a dark background. */
function ImageViewerScreen({ route }) {
  const { url, name } = route.params;
  const uri = buildApiUrl(url);
  const { saveFile, shareFile } = useFileActions();
  const [isTransferring, setIsTransferring] = useState(false);
  const query = useQuery({
    queryKey: ['imageAspectRatio', uri],
    queryFn: () => fetchAspectRatio(uri),
  });
  // For Escape on the laptop, since the navigator handles a back press only on Android.
  useBackPress(closeScreen);

  async function runTransfer(transferFile) {
    setIsTransferring(true);
    await transferFile({ url, name });
    setIsTransferring(false);
  }

  const isDisabled = isTransferring || !query.data;
  const header = (
    <ScreenHeader title={name}>
      <IconAction
        icon="tray-arrow-down"
        label={translate('media.saveImage')}
        disabled={isDisabled}
        onPress={() => runTransfer(saveFile)}
      />
      <IconAction
        icon="share-variant-outline"
        label={translate('media.shareImage')}
        disabled={isDisabled}
        onPress={() => runTransfer(shareFile)}
      />
    </ScreenHeader>
  );

  return (
    <ThemeProvider theme={DARK_THEME}>
      <ScreenFrame header={header} maxWidth="100%" avoidsKeyboard={false}>
        {query.isPending && (
          <ActivityIndicator
            size="large"
            color={DARK_THEME.colors.primary}
            aria-label={translate('common.loading')}
            style={styles.spinner}
          />
        )}
        {query.isLoadingError && (
          <EmptyState
            icon="image-off-outline"
            title={translate('media.imageFailed.title')}
            message={translate('media.imageFailed.message')}
            action={{
              label: translate('common.tryAgain'),
              icon: 'refresh',
              tone: 'tonal',
              onPress: () => query.refetch(),
            }}
          />
        )}
        {Boolean(query.data) && (
          <ZoomableImage
            uri={uri}
            aspectRatio={query.data}
            onDismiss={closeScreen}
          />
        )}
      </ScreenFrame>
    </ThemeProvider>
  );
}

export default ImageViewerScreen;
