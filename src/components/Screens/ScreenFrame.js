import { useContext } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH } from '../../constants/layout';
import { useWideLayout } from '../../utils/useWideLayout';
import CallBar from '../Meetings/CallBar';
import OfflineBanner from './OfflineBanner';
import PinnedBar from './PinnedBar';

const MIN_TOP_INSET = 6;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  raisedHeader: { borderBottomWidth: 1 },
  wideHeader: { paddingTop: 8 },
  footer: { borderTopWidth: 1 },
});

/**
 * The frame of every screen: safe areas, status bar, `header`, offline banner, content, call bar and
 * `footer`, kept above the keyboard and at a readable `maxWidth`.
 *
 * `background` is a theme color name. `isHeaderRaised` puts the header on a bordered surface.
 * `hasArtworkTop` lets the content extend under a light status bar; it then handles the top inset.
 * Outside the wide layout such a screen fills the width, so that its artwork reaches both edges.
 */
function ScreenFrame({
  header,
  footer,
  background = 'background',
  maxWidth = CONTENT_MAX_WIDTH,
  isHeaderRaised,
  hasArtworkTop,
  hasCallBar = true,
  avoidsKeyboard = true,
  offlineMessage,
  children,
}) {
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWide = useWideLayout();
  const isAboveTabBar =
    useContext(BottomTabBarHeightContext) !== undefined && !isWide;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const isFullBleed = hasArtworkTop && !isWide;
  const column = [styles.column, !isFullBleed && { maxWidth }];
  const raisedSurface = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };
  const hasDarkTop = dark || hasArtworkTop || background === 'brand';

  return (
    <KeyboardAvoidingView
      dataSet={{ screenFrame: true }}
      behavior="padding"
      enabled={avoidsKeyboard && isFocused}
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        {
          backgroundColor: colors[background],
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isFocused && (
        <StatusBar barStyle={hasDarkTop ? 'light-content' : 'dark-content'} />
      )}
      <View
        style={[
          !hasArtworkTop && { paddingTop: Math.max(insets.top, MIN_TOP_INSET) },
          isHeaderRaised && [styles.raisedHeader, raisedSurface],
        ]}
      >
        <PinnedBar
          style={[
            column,
            header && isWide && !isHeaderRaised && styles.wideHeader,
          ]}
        >
          {header}
        </PinnedBar>
      </View>
      <View style={[styles.fill, column]}>
        {!hasArtworkTop && <OfflineBanner message={offlineMessage} />}
        <View style={styles.fill}>{children}</View>
        {hasArtworkTop && <OfflineBanner message={offlineMessage} />}
        {hasCallBar && isFocused && <CallBar isAboveTabBar={isAboveTabBar} />}
      </View>
      <View
        style={[
          { paddingBottom: bottomInset },
          footer && [styles.footer, raisedSurface],
        ]}
      >
        <PinnedBar style={column}>{footer}</PinnedBar>
      </View>
    </KeyboardAvoidingView>
  );
}

export default ScreenFrame;
