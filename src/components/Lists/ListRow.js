import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useLargeText } from '../../utils/useLargeText';
import PressableSurface from '../Controls/PressableSurface';
import CountBadge, { addCountToLabel } from '../Display/CountBadge';
import GlyphIcon from '../Display/GlyphIcon';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  accessoryLine: { alignItems: 'flex-start', marginTop: 2 },
  detail: { flexShrink: 1, maxWidth: '50%' },
});

/**
 * A row of a card, list or sheet. It starts with `icon` or a `leading` element, and ends with
 * `detail`, `badgeCount`, an `accessory` (a tag or text button), a `trailing` icon or a chevron. Large
 * text moves `detail` and `accessory` below the title. With `onPress` the row is one button.
 */
function ListRow({
  icon,
  leading,
  title,
  subtitle,
  detail,
  accessory,
  badgeCount,
  trailing,
  hasChevron,
  isDestructive,
  style,
  ...props
}) {
  const isTextLarge = useLargeText();
  const detailText = Boolean(detail) && (
    <ThemedText
      variant="bodySmall"
      color="onSurfaceVariant"
      numberOfLines={1}
      style={!isTextLarge && styles.detail}
    >
      {detail}
    </ThemedText>
  );
  const content = (
    <>
      {icon && (
        <GlyphIcon
          name={icon}
          color={isDestructive ? 'error' : 'onSurfaceVariant'}
        />
      )}
      {leading}
      <View style={styles.text}>
        <ThemedText
          aria-label={
            badgeCount ? addCountToLabel(title, badgeCount) : undefined
          }
          variant="titleMedium"
          weight={leading ? 'semiBold' : 'medium'}
          color={isDestructive ? 'error' : 'onSurface'}
          numberOfLines={2}
        >
          {title}
        </ThemedText>
        {Boolean(subtitle) && (
          <ThemedText
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={2}
          >
            {subtitle}
          </ThemedText>
        )}
        {isTextLarge && detailText}
        {isTextLarge && accessory && (
          <View style={styles.accessoryLine}>{accessory}</View>
        )}
      </View>
      {!isTextLarge && detailText}
      <CountBadge count={badgeCount} />
      {!isTextLarge && accessory}
      {trailing}
      {hasChevron && !isTextLarge && (
        <GlyphIcon name="chevron-right" size={20} />
      )}
    </>
  );
  if (!props.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <PressableSurface isRow style={[styles.row, style]} {...props}>
      {content}
    </PressableSurface>
  );
}

export default ListRow;
