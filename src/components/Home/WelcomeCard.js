import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { dismissWelcome, useIsWelcomeVisible } from '../../stores/welcome';
import { getFirstName } from '../../utils/text';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import IconTile from '../Display/IconTile';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import ListRow from '../Lists/ListRow';

const STEPS = [
  {
    key: 'profile',
    icon: 'account-edit-outline',
    tone: 'tonal',
    screenName: 'EditProfile',
  },
  {
    key: 'chat',
    icon: 'hand-wave-outline',
    tone: 'tertiary',
    screenName: 'Chat',
  },
  {
    key: 'events',
    icon: 'calendar-check-outline',
    tone: 'success',
    screenName: 'Events',
  },
];

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginTop: 16, paddingBottom: 8 },
  header: {
    flexDirection: 'row',
    paddingLeft: 16,
    paddingRight: 4,
    paddingTop: 4,
    paddingBottom: 6,
  },
  text: { flex: 1, gap: 2, paddingTop: 10 },
});

/** First steps for a new member. Absent for everyone else, and once dismissed. */
function WelcomeCard() {
  const viewer = useViewer();
  if (!useIsWelcomeVisible(viewer)) {
    return null;
  }
  return (
    <SurfaceCard isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <ThemedText variant="titleLarge" role="heading">
            {translate('home.welcome.title', {
              name: getFirstName(viewer.name),
            })}
          </ThemedText>
          <ThemedText variant="bodyMedium" color="onSurfaceVariant">
            {translate('home.welcome.message')}
          </ThemedText>
        </View>
        <IconAction
          icon="close"
          label={translate('home.welcome.dismiss')}
          color="onSurfaceVariant"
          iconSize={20}
          onPress={() => dismissWelcome(viewer.id)}
        />
      </View>
      {STEPS.map(({ key, icon, tone, screenName }) => (
        <ListRow
          key={key}
          hasChevron
          leading={<IconTile icon={icon} tone={tone} size={36} />}
          title={translate(`home.welcome.steps.${key}`)}
          onPress={() => openScreen(screenName)}
        />
      ))}
    </SurfaceCard>
  );
}

export default WelcomeCard;
