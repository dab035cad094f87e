import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadTotal } from '../../api/channels';
import { openScreen } from '../../navigation/navigationRef';
import { TABS } from '../../navigation/tabs';
import OwnProfileButton from '../Controls/OwnProfileButton';
import NotificationBell from '../Notifications/NotificationBell';
import HomeTabButton from './HomeTabButton';
import TabButton from './TabButton';

const styles = StyleSheet.create({
  // The border separates the rail from screens that share its color.
  rail: { flexGrow: 0, flexShrink: 0, borderRightWidth: 1 },
  content: { width: 87, flexGrow: 1, justifyContent: 'space-between', gap: 20 },
  tabs: { gap: 20 },
  account: { alignItems: 'center', gap: 16 },
});

/** The wide layout's replacement for the tab bar. It scrolls in a short window. */
function NavigationRail({ selectedTabName }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadTotal = useUnreadTotal();
  return (
    <ScrollView
      role="navigation"
      showsVerticalScrollIndicator={false}
      style={[
        styles.rail,
        { backgroundColor: colors.brand, borderColor: colors.logo },
      ]}
      contentContainerStyle={[
        styles.content,
        {
          marginLeft: insets.left,
          paddingTop: insets.top + 16,
          paddingBottom: insets.bottom + 20,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        <HomeTabButton
          isOnRail
          isSelected={selectedTabName === 'Home'}
          onPress={() => openScreen('Home')}
        />
        {TABS.filter((tab) => tab.name !== 'Home').map((tab) => (
          <TabButton
            key={tab.name}
            isOnRail
            tab={tab}
            isSelected={tab.name === selectedTabName}
            badgeCount={tab.name === 'Chat' ? unreadTotal : 0}
            onPress={() => openScreen(tab.name)}
          />
        ))}
      </View>
      <View style={styles.account}>
        <NotificationBell isOnRail />
        <OwnProfileButton />
      </View>
    </ScrollView>
  );
}

export default NavigationRail;
