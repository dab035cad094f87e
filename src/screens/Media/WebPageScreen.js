import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import IconAction from '../../components/Controls/IconAction';
import { showLinkFailure } from '../../components/Media/useOpenLink';
import { useShareActions } from '../../components/Media/useShareActions';
import EmptyState from '../../components/Screens/EmptyState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { useServices } from '../../context/servicesContext';
import { useBackPress } from '../../navigation/useBackPress';
import { showActionSheet } from '../../stores/overlays';
import { getDisplayHost, isWebUrl } from '../../utils/links';
import { translate } from '../../utils/translation';

// The WebView hands a URL outside this list to other apps, without asking `isAllowedRequest`.
const ALL_ORIGINS = ['*'];

const styles = StyleSheet.create({
  progress: { position: 'absolute', top: 0, left: 0, height: 3 },
});

/** Frames load about:blank and about:srcdoc. */
function isAllowedRequest({ url }) {
  return isWebUrl(url) || url.startsWith('about:');
}

/** The in-app browser. The header always shows the host that is loaded. */
function WebPageScreen({ route, navigation }) {
  const { browser } = useServices();
  const { colors } = useTheme();
  const { copyText, shareText } = useShareActions();
  const webViewRef = useRef(null);
  const [page, setPage] = useState({
    url: route.params.url,
    title: '',
    canGoBack: false,
  });
  const [progress, setProgress] = useState(0);
  const url = isWebUrl(page.url) ? page.url : route.params.url;
  const reloadPage = () => webViewRef.current.reload();

  useBackPress(() => webViewRef.current.goBack(), page.canGoBack);

  /** Android would load a new window in a second WebView, which skips `isAllowedRequest`. */
  function openWindow({ nativeEvent: { targetUrl } }) {
    if (isWebUrl(targetUrl)) {
      navigation.push('WebPage', { url: targetUrl });
    }
  }

  function showOptions() {
    showActionSheet({
      title: getDisplayHost(url),
      actions: [
        page.canGoBack && {
          icon: 'arrow-left',
          label: translate('webPage.previous'),
          onPress: () => webViewRef.current.goBack(),
        },
        {
          icon: 'refresh',
          label: translate('webPage.reload'),
          onPress: reloadPage,
        },
        {
          icon: 'open-in-new',
          label: translate('webPage.openInBrowser'),
          onPress: () => browser.openExternally(url).catch(showLinkFailure),
        },
        {
          icon: 'link-variant',
          label: translate('webPage.copyLink'),
          onPress: () => copyText(url),
        },
        {
          icon: 'share-variant-outline',
          label: translate('webPage.shareLink'),
          onPress: () => shareText(url),
        },
      ],
    });
  }

  function renderError() {
    return (
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.background },
        ]}
      >
        <EmptyState
          icon="web-off"
          title={translate('webPage.failed.title')}
          message={translate('webPage.failed.message')}
          action={{
            label: translate('common.tryAgain'),
            icon: 'refresh',
            tone: 'tonal',
            onPress: reloadPage,
          }}
        />
      </View>
    );
  }

  const header = (
    <ScreenHeader
      title={route.params.title || page.title || translate('webPage.title')}
      subtitle={getDisplayHost(url)}
    >
      <IconAction
        icon="dots-horizontal"
        label={translate('common.options')}
        onPress={showOptions}
      />
    </ScreenHeader>
  );

  return (
    <ScreenFrame header={header} isHeaderRaised maxWidth="100%">
      <browser.WebView
        ref={webViewRef}
        source={{ uri: route.params.url }}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isAllowedRequest}
        onOpenWindow={openWindow}
        // iOS only. `browser.canEmbedPages` keeps the camera from pages on Android.
        mediaCapturePermissionGrantType="deny"
        allowsBackForwardNavigationGestures
        onNavigationStateChange={setPage}
        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
        renderError={renderError}
      />
      {progress < 1 && (
        <View
          style={[
            styles.progress,
            { width: `${progress * 100}%`, backgroundColor: colors.primary },
          ]}
        />
      )}
    </ScreenFrame>
  );
}

export default WebPageScreen;
