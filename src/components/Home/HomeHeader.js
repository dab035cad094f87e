import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useViewer } from '../../stores/session';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import OwnProfileButton from '../Controls/OwnProfileButton';
import ThemedText from '../Display/ThemedText';
import NotificationBell from '../Notifications/NotificationBell';

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 4,
  },
  text: { flex: 1 },
});

function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour < 4 || hour >= 17) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

/** The greeting and chapter name. In the wide layout, the rail has the bell and the avatar. */
function HomeHeader() {
  const viewer = useViewer();
  const isWide = useWideLayout();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={1}
        >
          {translate(`home.greetings.${getDayPeriod()}`, {
            name: getFirstName(viewer.name),
          })}
        </ThemedText>
        <ThemedText
          variant="headlineMedium"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {viewer.chapter.name}
        </ThemedText>
      </View>
      {!isWide && <NotificationBell />}
      {!isWide && <OwnProfileButton />}
    </View>
  );
}

export default HomeHeader;
