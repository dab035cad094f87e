import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import IconTile from '../Display/IconTile';
import { TONES_BY_STANDING } from '../Display/StandingTag';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';

const ICONS_BY_STANDING = {
  good: 'check-decagram-outline',
  probation: 'alert-outline',
  lapsed: 'alert-circle-outline',
};

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
  button: { alignSelf: 'flex-start' },
});

/** The viewer's own standing, and how to restore it. */
function StandingCard({ profile: { standing, chapter, approvedAt } }) {
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.heading}>
        <IconTile
          icon={ICONS_BY_STANDING[standing]}
          tone={TONES_BY_STANDING[standing]}
        />
        <View style={styles.titles}>
          <ThemedText variant="titleMedium" role="heading">
            {translate(`standings.${standing}`)}
          </ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {translate('standingCard.memberSince', {
              chapter: chapter.name,
              date: moment(approvedAt).format('MMMM YYYY'),
            })}
          </ThemedText>
        </View>
      </View>
      <ThemedText variant="bodyMedium" color="onSurfaceVariant">
        {translate(`standingCard.${standing}`)}
      </ThemedText>
      {standing !== 'good' && (
        <PillButton
          isSmall
          tone="tonal"
          icon="account-search-outline"
          label={translate('standingCard.findLeaders')}
          onPress={() => openScreen('Directory', { chapterId: chapter.id })}
          style={styles.button}
        />
      )}
    </SurfaceCard>
  );
}

export default StandingCard;
