import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ChannelListPane from '../components/Channels/ChannelListPane';
import NavigationRail from '../components/Tabbar/NavigationRail';
import { useAreScreensHidden } from '../stores/accessibility';
import { STACK_ROUTES } from './routeTable';

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  channelList: { width: 340, borderRightWidth: 1 },
  content: { flex: 1 },
});

function getSelectedTabName(stackState) {
  const tabsRoute = stackState.routes.find((route) => route.name === 'Tabs');
  const tabsState = tabsRoute?.state;
  return (
    tabsState?.routes[tabsState.index ?? 0].name ??
    tabsRoute?.params?.screen ??
    'Home'
  );
}

/** In the wide layout, puts the rail beside the stack, and the channel list beside chat screens. */
function NavigationShell({ state, hasRail, children }) {
  const { colors } = useTheme();
  const areScreensHidden = useAreScreensHidden();
  const topRoute = state.routes[state.index];
  const topEntry = STACK_ROUTES.find(({ name }) => name === topRoute.name);
  const tabName = topEntry?.tabName ?? getSelectedTabName(state);
  const isChat = topEntry ? topEntry.showsChannelList : tabName === 'Chat';

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={areScreensHidden}
      importantForAccessibility={
        areScreensHidden ? 'no-hide-descendants' : 'auto'
      }
      style={[styles.shell, { backgroundColor: colors.background }]}
    >
      {hasRail && (
        <NavigationRail selectedTabName={isChat ? 'Chat' : tabName} />
      )}
      {hasRail && isChat && (
        <View
          style={[styles.channelList, { borderColor: colors.outlineVariant }]}
        >
          <ChannelListPane selectedChannelId={topRoute.params?.channelId} />
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export default NavigationShell;
