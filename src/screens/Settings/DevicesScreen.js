import { StyleSheet } from 'react-native';
import { useDevices } from '../../api/devices';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import DeviceCard from '../../components/Settings/DeviceCard';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({ content: { paddingTop: 8 } });

/** The list is never empty: it includes this device. */
function DevicesScreen() {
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
        query={useDevices()}
        renderItem={(device) => <DeviceCard device={device} />}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

export default DevicesScreen;
