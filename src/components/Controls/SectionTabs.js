import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { useReducedMotion } from '../../utils/useReducedMotion';
import { useWideLayout } from '../../utils/useWideLayout';
import CountBadge, { addCountToLabel } from '../Display/CountBadge';
import ThemedText from '../Display/ThemedText';
import PressableSurface from './PressableSurface';

// Leaves part of the previous tab visible, which shows that the row scrolls.
const SCROLL_MARGIN = 96;

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: 4 },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 12 },
  wideTab: { flexGrow: 0, marginRight: 8 },
  label: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});

/** Underlined tabs within a screen. `tabs` holds `{key, label, count}`. */
function SectionTabs({ tabs, selectedKey, onSelect }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isWide = useWideLayout();
  const scrollRef = useRef(null);
  // Widths, because a browser reports no layout for a tab that moves without resizing.
  const [widthsByKey, setWidthsByKey] = useState({});
  const selectedIndex = tabs.findIndex(({ key }) => key === selectedKey);
  const selectedOffset = tabs
    .filter((tab, index) => index < selectedIndex)
    .reduce((offset, { key }) => offset + (widthsByKey[key] ?? 0), 0);

  const scrollToSelectedTab = useCallback(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  useEffect(scrollToSelectedTab, [scrollToSelectedTab]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToSelectedTab}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {tabs.map(({ key, label, count }) => {
        const isSelected = key === selectedKey;
        return (
          <PressableSurface
            key={key}
            isRow
            role="tab"
            aria-label={addCountToLabel(label, count)}
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            onLayout={({ nativeEvent: { layout } }) =>
              setWidthsByKey((widths) => ({ ...widths, [key]: layout.width }))
            }
            style={[styles.tab, isWide && styles.wideTab]}
          >
            <View style={styles.label}>
              <ThemedText
                variant="titleSmall"
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
              >
                {label}
              </ThemedText>
              <CountBadge
                count={count}
                tone={isSelected ? 'primary' : 'neutral'}
              />
              {isSelected && (
                <View
                  style={[
                    styles.indicator,
                    { backgroundColor: colors.primary },
                  ]}
                />
              )}
            </View>
          </PressableSurface>
        );
      })}
    </ScrollView>
  );
}

export default SectionTabs;
