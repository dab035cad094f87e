import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useConvention } from '../../api/conventions';
import IconAction from '../../components/Controls/IconAction';
import PillButton from '../../components/Controls/PillButton';
import { confirmWithdrawal } from '../../components/Convention/confirmWithdrawal';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import TicketCard from '../../components/Convention/TicketCard';
import EmptyState from '../../components/Screens/EmptyState';
import QrCodeSkeleton from '../../components/Screens/QrCodeSkeleton';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { openScreen } from '../../navigation/navigationRef';
import { LIGHT_THEME } from '../../utils/themes';
import { translate } from '../../utils/translation';

const TICKET_MAX_WIDTH = 440;

const styles = StyleSheet.create({
  content: { gap: 24, paddingHorizontal: 24, paddingTop: 12 },
});

function renderMissingTicket({ id, title, registration }) {
  const key = registration ? 'unpaid' : 'missing';
  const screenName = registration ? 'ConventionPayment' : 'Convention';
  return (
    <ScreenFrame header={<ScreenHeader title={translate('ticket.title')} />}>
      <EmptyState
        icon="ticket-outline"
        title={translate(`ticket.${key}.title`)}
        message={translate(`ticket.${key}.message`, { title })}
        action={{
          label: translate(`ticket.${key}.action`),
          onPress: () => openScreen(screenName, { conventionId: id }),
        }}
      />
    </ScreenFrame>
  );
}

function renderTicket(convention) {
  const { registration } = convention;
  const canWithdraw =
    registration.status === 'paid' &&
    registration.priceCents === 0 &&
    !registration.admittedAt;
  return (
    <ScreenFrame
      background="brand"
      offlineMessage={translate('ticket.offline')}
      maxWidth={TICKET_MAX_WIDTH}
      header={
        <ScreenHeader title={translate('ticket.title')} color="onBrand">
          {canWithdraw && (
            <IconAction
              icon="trash-can-outline"
              color="onBrand"
              label={translate('payment.withdraw.action')}
              onPress={() => confirmWithdrawal(registration)}
            />
          )}
        </ScreenHeader>
      }
    >
      <ScrollContent contentStyle={styles.content}>
        <TicketCard convention={convention} />
        <ThemeProvider theme={LIGHT_THEME}>
          <PillButton
            tone="tonal"
            icon="calendar-text-outline"
            label={translate('ticket.viewAgenda')}
            onPress={() =>
              openScreen('Agenda', { conventionId: convention.id })
            }
          />
        </ThemeProvider>
      </ScrollContent>
    </ScreenFrame>
  );
}

function MyTicketScreen({ route }) {
  const query = useConvention(route.params);
  return (
    <ConventionLoader
      query={query}
      skeleton={<QrCodeSkeleton />}
      title={translate('ticket.title')}
    >
      {(convention) =>
        ['paid', 'refunded'].includes(convention.registration?.status)
          ? renderTicket(convention)
          : renderMissingTicket(convention)
      }
    </ConventionLoader>
  );
}

export default MyTicketScreen;
