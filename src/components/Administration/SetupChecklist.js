import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import {
  useDismissSetupChecklist,
  useSetupChecklist,
} from '../../api/administration';
import { RADII } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { confirmAction } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import GlyphIcon from '../Display/GlyphIcon';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import ListRow from '../Lists/ListRow';

const STEPS = [
  { key: 'hasReviewedSettings', screen: 'FederationSettings' },
  { key: 'hasChapters', screen: 'ChapterList' },
  { key: 'hasRoster', screen: 'RosterImport' },
  { key: 'hasPresidents', screen: 'Console', params: { tab: 'roles' } },
  { key: 'hasSecondStateOfficer', screen: 'Console', params: { tab: 'roles' } },
];

const styles = StyleSheet.create({
  header: { gap: 12, padding: 16, marginBottom: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  progress: { flexDirection: 'row', gap: 4 },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill },
});

/** What a state officer sets up first. It is absent once it is complete or dismissed. */
function SetupChecklist({ style }) {
  const { colors } = useTheme();
  const { data: checklist } = useSetupChecklist();
  const dismissal = useDismissSetupChecklist();
  const doneCount = STEPS.filter(({ key }) => checklist?.[key]).length;
  if (!checklist || checklist.dismissed || doneCount === STEPS.length) {
    return null;
  }

  function confirmDismissal() {
    confirmAction({
      title: translate('setup.dismissTitle'),
      message: translate('setup.dismissMessage'),
      confirmLabel: translate('setup.dismissConfirm'),
      onConfirm: () => dismissal.mutateAsync(),
    });
  }

  return (
    <SurfaceCard isPadded={false} style={style}>
      <View style={[styles.header, { backgroundColor: colors.brand }]}>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <ThemedText variant="labelSmall" color="gold">
              {translate('setup.progress', { doneCount, total: STEPS.length })}
            </ThemedText>
            <ThemedText variant="headlineSmall" color="onBrand" role="heading">
              {translate('setup.title')}
            </ThemedText>
          </View>
          <IconAction
            icon="close"
            label={translate('setup.dismissConfirm')}
            color="onBrandVariant"
            size={36}
            onPress={confirmDismissal}
          />
        </View>
        <View style={styles.progress}>
          {STEPS.map(({ key }, index) => (
            <View
              key={key}
              style={[
                styles.segment,
                {
                  backgroundColor:
                    index < doneCount ? colors.gold : colors.homeButton,
                },
              ]}
            />
          ))}
        </View>
      </View>
      {STEPS.map(({ key, screen, params }) => (
        <ListRow
          key={key}
          hasChevron
          leading={
            <GlyphIcon
              name={checklist[key] ? 'check-circle' : 'circle-outline'}
              color={checklist[key] ? 'success' : 'outline'}
            />
          }
          title={translate(`setup.steps.${key}.title`)}
          subtitle={translate(
            checklist[key] ? 'common.done' : `setup.steps.${key}.hint`
          )}
          onPress={() => openScreen(screen, params)}
        />
      ))}
    </SurfaceCard>
  );
}

export default SetupChecklist;
