import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import CountBadge, { addCountToLabel } from '../Display/CountBadge';
import GlyphIcon from '../Display/GlyphIcon';
import TabLabel from './TabLabel';

const BAR_COLORS = {
  indicator: 'primaryContainer',
  selectedIcon: 'primary',
  icon: 'onSurfaceVariant',
};
const RAIL_COLORS = {
  indicator: 'brandIndicator',
  selectedIcon: 'brand',
  icon: 'onBrandVariant',
};

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    width: 52,
    height: 30,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 0, left: '50%', marginLeft: 6 },
});

/** A tab of the bar or, with `isOnRail`, of the rail. */
function TabButton({ tab, isSelected, badgeCount, isOnRail, onPress }) {
  const { colors } = useTheme();
  const colorNames = isOnRail ? RAIL_COLORS : BAR_COLORS;
  const label = translate(`tabs.${tab.name}`);
  return (
    <PressableSurface
      role="tab"
      aria-label={addCountToLabel(label, badgeCount)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <View
        style={[
          styles.indicator,
          isSelected && { backgroundColor: colors[colorNames.indicator] },
        ]}
      >
        <GlyphIcon
          name={isSelected ? tab.selectedIcon : tab.icon}
          color={isSelected ? colorNames.selectedIcon : colorNames.icon}
        />
      </View>
      <TabLabel label={label} isSelected={isSelected} isOnRail={isOnRail} />
      <CountBadge
        count={badgeCount}
        tone={isOnRail ? 'gold' : 'primary'}
        ringColor={isOnRail ? 'brand' : 'surface'}
        style={styles.badge}
      />
    </PressableSurface>
  );
}

export default TabButton;
