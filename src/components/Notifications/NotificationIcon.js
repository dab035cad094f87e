import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { NOTIFICATION_TYPES } from '../../constants/notificationTypes';
import GlyphIcon from '../Display/GlyphIcon';
import IconTile from '../Display/IconTile';
import MemberAvatar from '../Display/MemberAvatar';

const SIZE = 44;

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 22,
    height: 22,
    borderRadius: RADII.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** The actor's avatar with the type as a badge, or a tile for news from the organization. */
function NotificationIcon({ notification }) {
  const { colors } = useTheme();
  const { icon, tone, isPersonal } = NOTIFICATION_TYPES[notification.type];
  if (!isPersonal) {
    return <IconTile icon={icon} tone={tone} size={SIZE} />;
  }
  return (
    <View>
      <MemberAvatar profile={notification.actor} size={SIZE} />
      <View
        style={[
          styles.badge,
          { backgroundColor: colors.primary, borderColor: colors.surface },
        ]}
      >
        <GlyphIcon name={icon} size={11} color="onPrimary" />
      </View>
    </View>
  );
}

export default NotificationIcon;
