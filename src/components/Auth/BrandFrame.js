import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import HemicycleArt from '../Brand/HemicycleArt';
import ThemedText from '../Display/ThemedText';

// The height that the form and the title need on a phone; the artwork gets the rest.
const RESERVED_HEIGHT = 620;
const MIN_ART_WIDTH = 170;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  wideContent: { flexDirection: 'row' },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 24,
  },
  name: { marginTop: 16 },
  tagline: { paddingHorizontal: 24, textAlign: 'center' },
  panel: {
    alignItems: 'center',
    padding: 24,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  widePanel: {
    width: 520,
    justifyContent: 'center',
    borderTopRightRadius: 0,
    borderBottomLeftRadius: RADII.sheet,
  },
  form: { width: '100%', maxWidth: 400, gap: 12 },
});

/** The signed-out frame: the brand artwork above a panel, or beside it in the wide layout. */
function BrandFrame({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isWide = useWideLayout();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const availableHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const artWidth = isWide
    ? Math.min(560, width - 600)
    : Math.min(356, width - 40, Math.max(MIN_ART_WIDTH, availableHeight * 1.9));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.brand }]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <View style={[styles.hero, { paddingTop: insets.top + 16 }]}>
          {!isKeyboardVisible && <HemicycleArt width={artWidth} />}
          <ThemedText
            variant="displaySmall"
            color="onBrand"
            style={styles.name}
          >
            {translate('app.name')}
          </ThemedText>
          {!isKeyboardVisible && (
            <ThemedText style={styles.tagline} color="onBrandVariant">
              {translate('app.tagline')}
            </ThemedText>
          )}
        </View>
        <View
          style={[
            styles.panel,
            isWide && styles.widePanel,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom + 16,
            },
          ]}
        >
          <View style={styles.form}>{children}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

export default BrandFrame;
