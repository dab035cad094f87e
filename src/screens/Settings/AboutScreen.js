import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import packageInfo from '../../../package.json';
import HemicycleArt from '../../components/Brand/HemicycleArt';
import SectionHeader from '../../components/Display/SectionHeader';
import ThemedText from '../../components/Display/ThemedText';
import ListRow from '../../components/Lists/ListRow';
import RowGroup from '../../components/Lists/RowGroup';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { RADII } from '../../constants/layout';
import licenses from '../../constants/licenses.gen.json';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  hero: { alignItems: 'center', padding: 24, borderRadius: RADII.card },
  name: { marginTop: 12 },
});

function AboutScreen() {
  const { colors } = useTheme();
  return (
    <ScreenFrame header={<ScreenHeader title={translate('settings.about')} />}>
      <ScrollContent tabIndex={0}>
        <View style={[styles.hero, { backgroundColor: colors.brand }]}>
          <HemicycleArt width={220} />
          <ThemedText
            variant="headlineMedium"
            color="onBrand"
            style={styles.name}
          >
            {translate('app.name')}
          </ThemedText>
          <ThemedText color="onBrandVariant">
            {translate('about.version', { version: packageInfo.version })}
          </ThemedText>
        </View>
        <SectionHeader title={translate('about.licenses')} />
        <RowGroup>
          {licenses.map(({ name, license }) => (
            <ListRow key={name} title={name} detail={license} />
          ))}
        </RowGroup>
      </ScrollContent>
    </ScreenFrame>
  );
}

export default AboutScreen;
