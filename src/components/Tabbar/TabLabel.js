import ThemedText from '../Display/ThemedText';

const BAR_COLORS = { selected: 'primary', unselected: 'onSurfaceVariant' };
const RAIL_COLORS = { selected: 'onBrand', unselected: 'onBrandVariant' };

function TabLabel({ label, isSelected, isOnRail }) {
  const colorNames = isOnRail ? RAIL_COLORS : BAR_COLORS;
  return (
    <ThemedText
      variant="labelMedium"
      weight={isSelected ? 'bold' : 'medium'}
      color={isSelected ? colorNames.selected : colorNames.unselected}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
    >
      {label}
    </ThemedText>
  );
}

export default TabLabel;
