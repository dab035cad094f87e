import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ChannelList from './ChannelList';
import ChannelListHeader from './ChannelListHeader';

const styles = StyleSheet.create({ pane: { flex: 1 } });

/** The channel list of the wide layout, beside the chat screens. */
function ChannelListPane({ selectedChannelId }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.pane, { paddingTop: insets.top + 6 }]}>
      <ChannelListHeader />
      <ChannelList selectedChannelId={selectedChannelId} />
    </View>
  );
}

export default ChannelListPane;
