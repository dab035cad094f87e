import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import SurfaceCard from '../Display/SurfaceCard';
import ScreenFrame from './ScreenFrame';
import ScrollContent from './ScrollContent';

const PAGE_MAX_WIDTH = 1040;

const styles = StyleSheet.create({
  content: { gap: 24, paddingTop: 18 },
  hero: { borderRadius: RADII.sheet, overflow: 'hidden' },
  toolbar: { position: 'absolute', top: 8, left: 4, right: 4 },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: 32 },
  main: { flex: 1, gap: 16 },
  card: { width: 352 },
  summary: { padding: SCREEN_MARGIN, borderBottomWidth: 1 },
});

/**
 * The wide layout of an event or convention: `toolbar` over `hero`, then `children` beside a card that
 * holds the optional `summary` and the phone layout's `footer`.
 */
function WideDetailScreen({
  hero,
  toolbar,
  summary,
  footer,
  offlineMessage,
  onRefresh,
  children,
}) {
  const { colors } = useTheme();
  return (
    <ScreenFrame
      background="surface"
      maxWidth={PAGE_MAX_WIDTH}
      offlineMessage={offlineMessage}
    >
      <ScrollContent onRefresh={onRefresh} contentStyle={styles.content}>
        <View style={styles.hero}>
          {hero}
          <View style={styles.toolbar}>{toolbar}</View>
        </View>
        <View style={styles.columns}>
          <View style={styles.main}>{children}</View>
          <SurfaceCard isPadded={false} style={styles.card}>
            {summary && (
              <View
                style={[styles.summary, { borderColor: colors.outlineVariant }]}
              >
                {summary}
              </View>
            )}
            {footer}
          </SurfaceCard>
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}

export default WideDetailScreen;
