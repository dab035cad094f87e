import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useConvention } from '../../api/conventions';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import PaymentPanel from '../../components/Convention/PaymentPanel';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { FORM_MAX_WIDTH } from '../../constants/layout';
import { translate } from '../../utils/translation';

/** Becomes My ticket once the registration is paid, here, on another device or by an officer. */
function PaymentScreen({ route, navigation }) {
  const query = useConvention(route.params);
  const isFocused = useIsFocused();
  const isPaid = query.data?.registration?.status === 'paid';
  const title = translate('payment.title');

  useEffect(() => {
    if (isPaid && isFocused) {
      navigation.replace('MyTicket', route.params);
    }
  }, [isPaid, isFocused, navigation, route.params]);

  return (
    <ConventionLoader query={query} title={title}>
      {(convention) => (
        <ScreenFrame
          background="surface"
          offlineMessage={translate('payment.needsConnection')}
          maxWidth={FORM_MAX_WIDTH}
          avoidsKeyboard={false}
          header={<ScreenHeader title={title} />}
        >
          <PaymentPanel convention={convention} />
        </ScreenFrame>
      )}
    </ConventionLoader>
  );
}

export default PaymentScreen;
