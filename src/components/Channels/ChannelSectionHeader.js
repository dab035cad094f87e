import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../constants/layout';
import { toggleSection } from '../../stores/channelSections';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import CountBadge, { addCountToLabel } from '../Display/CountBadge';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    // Sets the title nearer to its own rows than to the section above.
    paddingTop: 16,
  },
  badge: { marginLeft: 'auto' },
});

/** Collapses and expands a section of the channel list. */
function ChannelSectionHeader({ section: { id, isCollapsed, unreadCount } }) {
  const title = translate(`channels.sections.${id}`);
  return (
    <PressableSurface
      isRow
      aria-label={addCountToLabel(title, unreadCount)}
      aria-expanded={!isCollapsed}
      onPress={() => toggleSection(id)}
      style={styles.header}
    >
      <ThemedText variant="labelSmall" color="onSurfaceVariant">
        {title}
      </ThemedText>
      <GlyphIcon
        name={isCollapsed ? 'chevron-right' : 'chevron-down'}
        size={16}
      />
      <CountBadge count={unreadCount} style={styles.badge} />
    </PressableSurface>
  );
}

export default ChannelSectionHeader;
