import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { refreshResources } from '../../api/queryClient';
import { FORM_MAX_WIDTH, RADII, SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import CoverArt from '../Brand/CoverArt';
import LogoMark from '../Brand/LogoMark';
import IconAction from '../Controls/IconAction';
import StatusTag from '../Display/StatusTag';
import SurfaceCard from '../Display/SurfaceCard';
import TextColumn from '../Display/TextColumn';
import ThemedText from '../Display/ThemedText';
import ScreenFrame from '../Screens/ScreenFrame';
import ScrollContent from '../Screens/ScrollContent';
import ConfirmEmailBanner from './ConfirmEmailBanner';

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
  },
  logo: {
    width: 28,
    height: 28,
    borderRadius: RADII.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: 8,
  },
  fill: { flex: 1 },
  content: { paddingTop: 12, paddingBottom: 16 },
  card: { marginTop: 8 },
  chapter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderBottomWidth: 1,
  },
  details: { padding: 16 },
  actions: { paddingTop: 16, gap: 4 },
  atBottom: { marginTop: 'auto' },
});

/** The start screen of an account that is not active: its chapter card with `tag` and `children`, then `actions`. */
function StatusFrame({ title, message, tag, actions, children }) {
  const { colors } = useTheme();
  const { chapter, status } = useViewer();
  const isWide = useWideLayout();
  const isSuspended = status === 'suspended';

  const header = (
    <View style={styles.header}>
      <View style={[styles.logo, { backgroundColor: colors.logo }]}>
        <LogoMark size={20} />
      </View>
      <ThemedText variant="titleLarge" style={styles.fill}>
        {translate('app.name')}
      </ThemedText>
      {!isSuspended && (
        <>
          <IconAction
            icon="help-circle-outline"
            label={translate('account.support')}
            onPress={() => openScreen('Support')}
          />
          <IconAction
            icon="cog-outline"
            label={translate('account.settings')}
            onPress={() => openScreen('Settings')}
          />
        </>
      )}
    </View>
  );

  return (
    <ScreenFrame header={header} maxWidth={FORM_MAX_WIDTH}>
      <ScrollContent
        contentStyle={styles.content}
        onRefresh={() => refreshResources(['me'])}
      >
        <ThemedText variant="headlineMedium" role="heading">
          {title}
        </ThemedText>
        <ThemedText color="onSurfaceVariant">{message}</ThemedText>
        {!isSuspended && <ConfirmEmailBanner />}
        <SurfaceCard isPadded={false} style={styles.card}>
          <CoverArt
            id={chapter.id}
            pattern="arches"
            palette="plum"
            height={140}
          />
          <View
            style={[styles.chapter, { borderColor: colors.outlineVariant }]}
          >
            <TextColumn>
              <ThemedText variant="titleLarge">{chapter.name}</ThemedText>
              <ThemedText variant="bodySmall" color="onSurfaceVariant">
                {chapter.campus}
              </ThemedText>
            </TextColumn>
            <StatusTag {...tag} />
          </View>
          <View style={styles.details}>{children}</View>
        </SurfaceCard>
        <View style={[styles.actions, !isWide && styles.atBottom]}>
          {actions}
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}

export default StatusFrame;
