import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import GlyphIcon from '../Display/GlyphIcon';
import HemicycleArt from './HemicycleArt';

const styles = StyleSheet.create({
  icon: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});

/** The pale hemicycle of empty states and short forms. `icon` replaces the lectern. */
function StateArt({ icon, width }) {
  const { dark } = useTheme();
  return (
    <View>
      <HemicycleArt
        width={width}
        palette={dark ? 'dark' : 'light'}
        hasMark={!icon}
      />
      {icon && (
        <GlyphIcon
          name={icon}
          size={width * 0.17}
          color="primary"
          style={styles.icon}
        />
      )}
    </View>
  );
}

export default StateArt;
