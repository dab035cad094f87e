import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useUnreadTotal } from '../../api/channels';
import { TABS } from '../../navigation/tabs';
import HomeTabButton from './HomeTabButton';
import TabButton from './TabButton';

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', borderTopWidth: 1 },
  slot: { flex: 1 },
});

/** The five-tab bar with Home raised in the center. */
function BottomTabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const unreadTotal = useUnreadTotal();
  const selectedName = state.routes[state.index].name;

  function selectTab(name) {
    // Lists listen to tabPress to scroll to their top.
    const target = state.routes.find((route) => route.name === name).key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map((tab) => {
        const Button = tab.name === 'Home' ? HomeTabButton : TabButton;
        return (
          <View key={tab.name} style={styles.slot}>
            <Button
              tab={tab}
              isSelected={tab.name === selectedName}
              badgeCount={tab.name === 'Chat' ? unreadTotal : 0}
              onPress={() => selectTab(tab.name)}
            />
          </View>
        );
      })}
    </View>
  );
}

export default BottomTabBar;
