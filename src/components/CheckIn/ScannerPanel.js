import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { useServices } from '../../context/servicesContext';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import NoticeBanner from '../Display/NoticeBanner';

const HEIGHT_RATIO = 0.28;

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    overflow: 'hidden',
  },
  target: {
    height: '72%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: RADII.tile,
  },
  torch: { position: 'absolute', right: 10, bottom: 10 },
});

/** The camera, once it is allowed. It is off while another screen is on top. */
function ScannerPanel({ onScan }) {
  const { scanner, permissions } = useServices();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  // Null until the member has answered the system's prompt.
  const [isAllowed, setIsAllowed] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    permissions.requestPermission('camera').then(setIsAllowed);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        permissions.checkPermission('camera').then(setIsAllowed);
      }
    });
    return () => subscription.remove();
  }, [permissions]);

  if (isAllowed === false) {
    return (
      <NoticeBanner
        icon="camera-off-outline"
        title={translate('checkIn.cameraDenied.title')}
        message={translate('checkIn.cameraDenied.message')}
        action={{
          label: translate('checkIn.cameraDenied.action'),
          onPress: () => permissions.openSettings(),
        }}
      />
    );
  }
  return (
    <View
      style={[
        styles.panel,
        { height: height * HEIGHT_RATIO, backgroundColor: colors.brand },
      ]}
    >
      {isAllowed && isFocused && (
        <scanner.View isTorchOn={isTorchOn} onScan={onScan} />
      )}
      <View style={[styles.target, { borderColor: colors.gold }]} />
      <IconAction
        icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
        label={translate(isTorchOn ? 'checkIn.torchOff' : 'checkIn.torchOn')}
        fill="surface"
        iconSize={20}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
}

export default ScannerPanel;
