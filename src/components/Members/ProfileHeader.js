import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import GlyphIcon from '../Display/GlyphIcon';
import MemberAvatar from '../Display/MemberAvatar';
import RoleTag from '../Display/RoleTag';
import ThemedText from '../Display/ThemedText';
import ProfileBanner from './ProfileBanner';

const BANNER_HEIGHT = 140;
const WIDE_BANNER_HEIGHT = 200;

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, overflow: 'hidden' },
  card: {
    margin: SCREEN_MARGIN,
    marginBottom: 0,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  body: { gap: 8, padding: SCREEN_MARGIN, paddingTop: 0 },
  avatar: {
    alignSelf: 'flex-start',
    marginTop: -44,
    marginLeft: -4,
    padding: 4,
    borderRadius: RADII.pill,
  },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  campusRow: { flexDirection: 'row', gap: 6 },
  shrink: { flexShrink: 1, minWidth: 0 },
  actions: { maxWidth: 400, gap: 8, marginTop: 8 },
});

/** Banner, avatar, name, chapter and bio, above the actions in `children`. */
function ProfileHeader({ profile, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useWideLayout();
  const surface = { backgroundColor: colors.surface };
  const details = [
    profile.chapter.campus,
    profile.gradYear &&
      translate('members.classOf', { year: profile.gradYear }),
  ];

  return (
    <View
      style={[
        styles.header,
        isWide && styles.card,
        surface,
        { borderColor: colors.outlineVariant },
      ]}
    >
      <ProfileBanner
        profile={profile}
        height={isWide ? WIDE_BANNER_HEIGHT : BANNER_HEIGHT + insets.top}
      />
      <View style={styles.body}>
        <View style={[styles.avatar, surface]}>
          <MemberAvatar profile={profile} size={88} />
        </View>
        <View style={styles.nameRow}>
          <ThemedText
            variant="headlineSmall"
            role="heading"
            style={styles.shrink}
          >
            {profile.name}
          </ThemedText>
          <RoleTag role={profile.role} />
        </View>
        <View style={styles.campusRow}>
          <GlyphIcon name="school-outline" size={18} />
          <ThemedText
            variant="bodyMedium"
            color="onSurfaceVariant"
            style={styles.shrink}
          >
            {details.filter(Boolean).join(' · ')}
          </ThemedText>
        </View>
        {profile.bio !== '' && <ThemedText>{profile.bio}</ThemedText>}
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

export default ProfileHeader;
