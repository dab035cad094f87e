import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { confirmPayment, useRegister } from '../../api/registrations';
import { SCREEN_MARGIN } from '../../constants/layout';
import { closeScreen } from '../../navigation/navigationRef';
import { useIsOffline } from '../../stores/connection';
import { showErrorSnackbar } from '../../stores/overlays';
import { formatMoney } from '../../utils/convention';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import NoticeBanner from '../Display/NoticeBanner';
import EmptyState from '../Screens/EmptyState';
import { confirmWithdrawal } from './confirmWithdrawal';
import OrderSummary from './OrderSummary';
import PaymentInstructions from './PaymentInstructions';
import { useCardForm } from './useCardForm';
import { useRegistrationState } from './useRegistrationState';

const KEYBOARD_CLEARANCE = 96;

const styles = StyleSheet.create({
  content: { gap: 12, padding: SCREEN_MARGIN, paddingTop: 8 },
});

function PaymentPanel({ convention }) {
  const { registration } = convention;
  const { state, remainingSeconds } = useRegistrationState(registration);
  const CardForm = useCardForm(convention);
  const isOffline = useIsOffline();
  const register = useRegister();
  const reserveAction = {
    label: translate('payment.reserveAgain'),
    isBusy: register.isPending,
    onPress: () =>
      register.mutate(registration.ticketTypeId, {
        onError: showErrorSnackbar,
      }),
  };

  if (state === 'none' || state === 'refunded') {
    return (
      <EmptyState
        icon="ticket-outline"
        title={translate('payment.nothingDue.title')}
        message={translate('payment.nothingDue.message')}
        action={{
          label: translate('common.back'),
          onPress: () => closeScreen(),
        }}
      />
    );
  }
  if (state === 'expired' && CardForm) {
    return (
      <EmptyState
        icon="timer-off-outline"
        title={translate('convention.notices.expired.title')}
        message={translate('convention.notices.expired.message')}
        action={reserveAction}
      />
    );
  }
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <OrderSummary
        convention={convention}
        remainingSeconds={remainingSeconds}
      />
      {state === 'expired' && (
        <NoticeBanner
          icon="account-clock-outline"
          title={translate('convention.notices.awaitingOfficer.title')}
          message={translate('convention.notices.awaitingOfficer.message')}
        />
      )}
      {CardForm ? (
        <CardForm
          submitLabel={
            isOffline
              ? translate('payment.offline')
              : translate('payment.pay', {
                  total: formatMoney(registration.priceCents),
                })
          }
          isDisabled={isOffline}
          onToken={(token) => confirmPayment(registration.id, token)}
        />
      ) : (
        <PaymentInstructions convention={convention} />
      )}
      {state === 'expired' && <PillButton tone="tonal" {...reserveAction} />}
      <PillButton
        tone="quiet"
        label={translate('payment.withdraw.action')}
        onPress={() => confirmWithdrawal(registration)}
      />
    </KeyboardAwareScrollView>
  );
}

export default PaymentPanel;
