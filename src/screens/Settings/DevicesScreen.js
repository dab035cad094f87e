import { StyleSheet } from 'react-native';
import { useDevices } from '../../api/devices';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import DeviceCard from '../../components/Settings/DeviceCard';
import SignOutOthersButton from '../../components/Settings/SignOutOthersButton';
import { CARD_GAP, SCREEN_MARGIN } from '../../constants/layout';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  content: { paddingTop: 8 },
  button: { marginHorizontal: SCREEN_MARGIN, marginBottom: CARD_GAP },
});

/** The list is never empty: it includes this device. */
function DevicesScreen() {
  const query = useDevices();
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('devices.title')}
          subtitle={translate('devices.subtitle')}
        />
      }
    >
      <PagedList
        isCards
        query={query}
        header={
          query.items.length > 1 ? (
            <SignOutOthersButton style={styles.button} />
          ) : null
        }
        renderItem={(device) => <DeviceCard device={device} />}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

export default DevicesScreen;
