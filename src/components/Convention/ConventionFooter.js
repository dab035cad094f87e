import { StyleSheet, View } from 'react-native';
import { useRegister } from '../../api/registrations';
import { openScreen } from '../../navigation/navigationRef';
import { useIsOffline } from '../../stores/connection';
import { showErrorSnackbar } from '../../stores/overlays';
import { formatCountdown, formatMoney } from '../../utils/convention';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import ThemedText from '../Display/ThemedText';
import ScreenFooter from '../Screens/ScreenFooter';
import { useCardForm } from './useCardForm';
import { useRegistrationState } from './useRegistrationState';

const styles = StyleSheet.create({
  summary: { flex: 1 },
  button: { flex: 1.1, maxWidth: 260 },
});

/** The next step for the viewer: register, pay or open the ticket. A reason replaces the price. */
function ConventionFooter({ convention, selectedType, closedReason }) {
  const { registration } = convention;
  const { state, remainingSeconds } = useRegistrationState(registration);
  const hasCardForm = Boolean(useCardForm(convention));
  const isOffline = useIsOffline();
  const register = useRegister();
  const params = { conventionId: convention.id };

  function submitRegistration() {
    register.mutate(selectedType.id, {
      onSuccess: ({ status }) =>
        openScreen(
          status === 'paid' ? 'MyTicket' : 'ConventionPayment',
          params
        ),
      onError: showErrorSnackbar,
    });
  }

  function getContent() {
    if (state === 'paid') {
      return {
        title: registration.ticketName,
        detail: translate('registrations.statuses.paid'),
        button: {
          icon: 'qrcode',
          label: translate('ticket.title'),
          onPress: () => openScreen('MyTicket', params),
        },
      };
    }
    if (
      state === 'reserved' &&
      selectedType?.id === registration.ticketTypeId
    ) {
      return {
        title: formatMoney(registration.priceCents),
        detail: translate('convention.heldFor', {
          time: formatCountdown(remainingSeconds),
        }),
        button: {
          label: translate('convention.finishPaying'),
          onPress: () => openScreen('ConventionPayment', params),
        },
      };
    }
    const isRegisteredTypeShown =
      !selectedType || selectedType.id === registration?.ticketTypeId;
    if (
      state === 'expired' &&
      !hasCardForm &&
      isRegisteredTypeShown &&
      !['lapsed', 'ended'].includes(closedReason)
    ) {
      return {
        title: formatMoney(registration.priceCents),
        detail: registration.ticketName,
        button: {
          label: translate('convention.howToPay'),
          onPress: () => openScreen('ConventionPayment', params),
        },
      };
    }
    const label = translate('convention.register');
    const reason = closedReason ?? (isOffline ? 'offline' : null);
    if (reason) {
      return {
        title: translate(`convention.closed.${reason}.title`),
        detail: translate(`convention.closed.${reason}.detail`),
        button: { label, disabled: true },
      };
    }
    return {
      title: selectedType.priceCents
        ? formatMoney(selectedType.priceCents)
        : translate('convention.free'),
      detail: selectedType.name,
      button: {
        label,
        isBusy: register.isPending,
        onPress: submitRegistration,
      },
    };
  }

  const { title, detail, button } = getContent();
  return (
    <ScreenFooter>
      <View style={styles.summary}>
        <ThemedText variant="titleLarge" numberOfLines={2}>
          {title}
        </ThemedText>
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={2}
        >
          {detail}
        </ThemedText>
      </View>
      <PillButton {...button} style={!button.disabled && styles.button} />
    </ScreenFooter>
  );
}

export default ConventionFooter;
