import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import PressableSurface from '../Controls/PressableSurface';
import GlyphIcon from '../Display/GlyphIcon';
import MemberAvatar from '../Display/MemberAvatar';
import RoleTag from '../Display/RoleTag';
import StandingTag from '../Display/StandingTag';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: 4,
    paddingRight: 12,
    borderRadius: RADII.sheet,
  },
  text: { flex: 1, gap: 4 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

/** The viewer's name, role and standing, which open their profile. */
function AccountRow() {
  const viewer = useViewer();
  return (
    <PressableSurface
      isRow
      onPress={() => openScreen('Profile', { profileId: viewer.id })}
      style={styles.row}
    >
      <MemberAvatar profile={viewer} size={56} />
      <View style={styles.text}>
        <ThemedText variant="titleMedium" numberOfLines={1}>
          {viewer.name}
        </ThemedText>
        <View style={styles.tags}>
          <RoleTag role={viewer.role} />
          <StandingTag standing={viewer.standing} />
        </View>
      </View>
      <GlyphIcon name="chevron-right" size={20} />
    </PressableSurface>
  );
}

export default AccountRow;
