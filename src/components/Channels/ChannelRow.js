import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { getChannelTitle } from '../../utils/channels';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import CountBadge, { addCountToLabel } from '../Display/CountBadge';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';
import RowWithActions from '../Lists/RowWithActions';
import JoinMeetingButton from '../Meetings/JoinMeetingButton';
import LiveMeetingLabel from '../Meetings/LiveMeetingLabel';
import { showChannelMenu } from './channelActions';
import ChannelIcon from './ChannelIcon';
import { useChannelPreview } from './useChannelPreview';

const styles = StyleSheet.create({
  container: { marginHorizontal: 8, borderRadius: RADII.input },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADII.input,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});

/** One conversation of the channel list. A live `meeting` replaces its last message and time. */
function ChannelRow({ channel, timeText, meeting, isSelected }) {
  const { colors } = useTheme();
  const { muted, unreadCount } = channel;
  const preview = useChannelPreview(channel, !isSelected);
  const title = getChannelTitle(channel);
  const isUnread = unreadCount > 0 && !muted;
  const label = addCountToLabel(title, unreadCount);

  return (
    <RowWithActions
      actions={meeting && <JoinMeetingButton meeting={meeting} />}
      style={[
        styles.container,
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <PressableSurface
        isRow
        onPress={() => openScreen('Conversation', { channelId: channel.id })}
        onLongPress={() => showChannelMenu(channel)}
        style={styles.row}
      >
        <ChannelIcon
          channel={channel}
          tone={isUnread || isSelected ? 'tonal' : 'neutral'}
          tileStyle={isSelected && { backgroundColor: colors.surface }}
        />
        <View style={styles.fill}>
          <View style={styles.line}>
            <ThemedText
              aria-label={
                muted ? translate('channels.mutedLabel', { label }) : label
              }
              variant="titleMedium"
              weight={isUnread || isSelected ? 'bold' : 'medium'}
              color={muted ? 'onSurfaceVariant' : 'onSurface'}
              numberOfLines={1}
              style={styles.fill}
            >
              {title}
            </ThemedText>
            {muted && <GlyphIcon name="bell-off-outline" size={15} />}
            {timeText && !meeting && (
              <ThemedText
                variant="labelMedium"
                maxFontSizeMultiplier={1.3}
                weight={isUnread ? 'semiBold' : 'regular'}
                color={isUnread ? 'primary' : 'onSurfaceVariant'}
              >
                {timeText}
              </ThemedText>
            )}
          </View>
          <View style={styles.line}>
            <View style={styles.fill}>
              {meeting ? (
                <LiveMeetingLabel meeting={meeting} />
              ) : (
                <ThemedText
                  variant="bodyMedium"
                  color="onSurfaceVariant"
                  numberOfLines={1}
                >
                  {preview.prefix && (
                    <ThemedText
                      variant="labelLarge"
                      color={preview.prefix.color}
                    >
                      {preview.prefix.label}
                    </ThemedText>
                  )}
                  {preview.text}
                </ThemedText>
              )}
            </View>
            <CountBadge
              count={unreadCount}
              tone={muted ? 'neutral' : 'primary'}
            />
          </View>
        </View>
      </PressableSurface>
    </RowWithActions>
  );
}

export default memo(ChannelRow);
