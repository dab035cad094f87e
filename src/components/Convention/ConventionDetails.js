import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildApiUrl } from '../../api/client';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { closeScreen, openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import {
  findClosedReason,
  formatDateRangeWithYear,
  isOnSale,
} from '../../utils/convention';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import IconAction from '../Controls/IconAction';
import PillButton from '../Controls/PillButton';
import SectionHeader from '../Display/SectionHeader';
import LinkedText from '../Media/LinkedText';
import { useShareActions } from '../Media/useShareActions';
import ScreenFrame from '../Screens/ScreenFrame';
import { usePullToRefresh } from '../Screens/usePullToRefresh';
import AgendaTimeline from './AgendaTimeline';
import ConventionFooter from './ConventionFooter';
import ConventionHero from './ConventionHero';
import RegistrationNotice from './RegistrationNotice';
import TicketTypePicker from './TicketTypePicker';
import { useRegistrationState } from './useRegistrationState';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { gap: 10, padding: SCREEN_MARGIN, paddingTop: 20 },
  raisedSheet: {
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  tools: { flexDirection: 'row', gap: 8, marginVertical: 4 },
  buttons: {
    position: 'absolute',
    top: 8,
    left: 12,
    right: 12,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  wideButtons: { top: 32, left: 32, right: 32 },
});

function ConventionDetails({ convention, onRefresh }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useWideLayout();
  const viewer = useViewer();
  const { shareText } = useShareActions();
  const refreshControl = usePullToRefresh(onRefresh);
  const [chosenTypeId, setChosenTypeId] = useState(null);
  const { registration, ticketTypes } = convention;
  const { state } = useRegistrationState(registration);
  const closedReason = findClosedReason(convention, viewer);
  const params = { conventionId: convention.id };

  function canSelect(ticketType) {
    const isReserved =
      state === 'reserved' && ticketType.id === registration.ticketTypeId;
    return isReserved || (!closedReason && isOnSale(ticketType));
  }

  const selectableTypes = ticketTypes.filter(canSelect);
  const preferredTypeId = chosenTypeId ?? registration?.ticketTypeId;
  const selectedType =
    selectableTypes.find(({ id }) => id === preferredTypeId) ??
    selectableTypes[0];

  function shareConvention() {
    const url = buildApiUrl('/app/convention', params);
    shareText(
      `${convention.title}\n${formatDateRangeWithYear(convention)} · ${convention.location}\n${url}`
    );
  }

  return (
    <ScreenFrame
      hasArtworkTop
      offlineMessage={translate('convention.offline')}
      background="surface"
      footer={
        <ConventionFooter
          convention={convention}
          selectedType={selectedType}
          closedReason={closedReason}
        />
      }
    >
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      <View style={styles.fill}>
        <ScrollView refreshControl={refreshControl}>
          <ConventionHero convention={convention} />
          <View
            style={[
              styles.sheet,
              !isWide && styles.raisedSheet,
              { backgroundColor: colors.surface },
            ]}
          >
            <RegistrationNotice
              convention={convention}
              state={state}
              closedReason={closedReason}
            />
            {convention.description !== '' && (
              <LinkedText text={convention.description} />
            )}
            {convention.canCheckIn && (
              <View style={styles.tools}>
                {isStateOfficer(viewer) && (
                  <PillButton
                    isSmall
                    tone="tonal"
                    icon="tune-variant"
                    label={translate('conventionAdmin.manage')}
                    onPress={() => openScreen('ManageConvention', params)}
                  />
                )}
                <PillButton
                  isSmall
                  tone="tonal"
                  icon="qrcode-scan"
                  label={translate('checkIn.title')}
                  onPress={() => openScreen('CheckIn', params)}
                />
              </View>
            )}
            {state !== 'paid' &&
              !convention.cancelled &&
              ticketTypes.length > 0 && (
                <TicketTypePicker
                  ticketTypes={ticketTypes}
                  selectedType={selectedType}
                  canSelect={canSelect}
                  onSelect={setChosenTypeId}
                />
              )}
            <View>
              <SectionHeader title={translate('convention.agenda')} />
              <AgendaTimeline agenda={convention.agenda} />
            </View>
          </View>
        </ScrollView>
        <View
          pointerEvents="box-none"
          style={[styles.buttons, isWide && styles.wideButtons]}
        >
          <IconAction
            icon="arrow-left"
            label={translate('common.back')}
            fill="surface"
            size={40}
            onPress={() => closeScreen()}
          />
          {convention.published && (
            <IconAction
              icon="share-variant-outline"
              label={translate('convention.share')}
              fill="surface"
              size={40}
              iconSize={22}
              onPress={shareConvention}
            />
          )}
        </View>
      </View>
    </ScreenFrame>
  );
}

export default ConventionDetails;
