import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import IconTile from '../Display/IconTile';
import MemberAvatar from '../Display/MemberAvatar';

const GROUP_AVATAR_RATIO = 0.6;

const styles = StyleSheet.create({
  frontAvatar: { position: 'absolute', right: 0, bottom: 0 },
});

function getTileProps({ kind, archived }, tone) {
  if (archived) {
    return { icon: 'archive-outline', tone: 'neutral' };
  }
  if (kind === 'state_board') {
    return { icon: 'bullhorn-outline', tone: 'tertiary' };
  }
  return { icon: kind === 'group' ? 'account-group-outline' : 'pound', tone };
}

/** The avatar of a DM, two avatars of a group, or the tile of a channel in `tone`. */
function ChannelIcon({ channel, size = 40, tone = 'tonal', tileStyle }) {
  const { colors } = useTheme();
  const [first, second] = channel.participants ?? [];
  if (channel.kind === 'dm') {
    return <MemberAvatar profile={first} size={size} />;
  }
  if (second) {
    const avatarSize = Math.round(size * GROUP_AVATAR_RATIO);
    return (
      <View style={{ width: size, height: size }}>
        <MemberAvatar profile={first} size={avatarSize} />
        <MemberAvatar
          profile={second}
          size={avatarSize}
          style={[
            styles.frontAvatar,
            { boxShadow: `0 0 0 2px ${colors.surface}` },
          ]}
        />
      </View>
    );
  }
  return (
    <IconTile {...getTileProps(channel, tone)} size={size} style={tileStyle} />
  );
}

export default ChannelIcon;
