import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { findClosedReason, isOnSale } from '../../utils/convention';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import PillButton from '../Controls/PillButton';
import SectionHeader from '../Display/SectionHeader';
import LinkedText from '../Media/LinkedText';
import ScreenFrame from '../Screens/ScreenFrame';
import { usePullToRefresh } from '../Screens/usePullToRefresh';
import WideDetailScreen from '../Screens/WideDetailScreen';
import AgendaTimeline from './AgendaTimeline';
import ConventionFooter from './ConventionFooter';
import ConventionHero from './ConventionHero';
import ConventionToolbar from './ConventionToolbar';
import RegistrationNotice from './RegistrationNotice';
import TicketTypePicker from './TicketTypePicker';
import { useRegistrationState } from './useRegistrationState';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    gap: 10,
    padding: SCREEN_MARGIN,
    paddingTop: 20,
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginVertical: 4 },
  toolbar: { position: 'absolute', top: 0, left: 0, right: 0 },
  // The section header has its own space above the title.
  widePicker: { marginTop: -12 },
});

function renderStaffTools(convention, viewer) {
  const params = { conventionId: convention.id };
  return (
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
  );
}

function ConventionDetails({ convention, onRefresh }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useWideLayout();
  const viewer = useViewer();
  const refreshControl = usePullToRefresh(onRefresh);
  const [chosenTypeId, setChosenTypeId] = useState(null);
  const { registration, ticketTypes } = convention;
  const { state } = useRegistrationState(registration);
  const closedReason = findClosedReason(convention, viewer);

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

  const offlineMessage = translate('convention.offline');
  const introduction = (
    <>
      <RegistrationNotice
        convention={convention}
        state={state}
        closedReason={closedReason}
      />
      {convention.description !== '' && (
        <LinkedText text={convention.description} />
      )}
      {convention.canCheckIn && renderStaffTools(convention, viewer)}
    </>
  );
  const picker = state !== 'paid' &&
    !convention.cancelled &&
    ticketTypes.length > 0 && (
      <TicketTypePicker
        ticketTypes={ticketTypes}
        selectedType={selectedType}
        canSelect={canSelect}
        onSelect={setChosenTypeId}
      />
    );
  const agenda = (
    <View>
      <SectionHeader title={translate('convention.agenda')} />
      <AgendaTimeline agenda={convention.agenda} />
    </View>
  );
  const footer = (
    <ConventionFooter
      convention={convention}
      selectedType={selectedType}
      closedReason={closedReason}
    />
  );

  if (isWide) {
    return (
      <WideDetailScreen
        hero={<ConventionHero convention={convention} />}
        toolbar={<ConventionToolbar convention={convention} />}
        summary={picker && <View style={styles.widePicker}>{picker}</View>}
        footer={footer}
        offlineMessage={offlineMessage}
        onRefresh={onRefresh}
      >
        {introduction}
        {agenda}
      </WideDetailScreen>
    );
  }
  return (
    <ScreenFrame
      hasArtworkTop
      offlineMessage={offlineMessage}
      background="surface"
      footer={footer}
    >
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      <View style={styles.fill}>
        <ScrollView tabIndex={0} refreshControl={refreshControl}>
          <ConventionHero convention={convention} />
          <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
            {introduction}
            {picker}
            {agenda}
          </View>
        </ScrollView>
        <ConventionToolbar convention={convention} style={styles.toolbar} />
      </View>
    </ScreenFrame>
  );
}

export default ConventionDetails;
