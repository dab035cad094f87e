import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/navigationRef';
import { formatTicketCode } from '../../utils/convention';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import PillButton from '../Controls/PillButton';
import SectionHeader from '../Display/SectionHeader';
import SurfaceCard from '../Display/SurfaceCard';
import ThemedText from '../Display/ThemedText';
import ListRow from '../Lists/ListRow';
import LinkedText from '../Media/LinkedText';
import { useShareActions } from '../Media/useShareActions';

const styles = StyleSheet.create({ content: { gap: 12 } });

/** How to pay where a state officer records the payment. */
function PaymentInstructions({ convention }) {
  const { copyText } = useShareActions();
  const { paymentInstructions, registration } = convention;
  const code = formatTicketCode(registration.id);
  return (
    <View>
      <SectionHeader title={translate('convention.howToPay')} />
      <View style={styles.content}>
        <LinkedText
          text={paymentInstructions || translate('payment.noInstructions')}
        />
        {paymentInstructions === '' && (
          <PillButton
            tone="tonal"
            icon="lifebuoy"
            label={translate('convention.askSupport')}
            onPress={() => openScreen('Support')}
          />
        )}
        <SurfaceCard isPadded={false}>
          <ListRow
            icon="pound"
            title={code}
            subtitle={translate('payment.codeHint')}
            trailing={
              <IconAction
                icon="content-copy"
                iconSize={20}
                color="primary"
                label={translate('payment.copyCode')}
                onPress={() => copyText(code)}
              />
            }
          />
        </SurfaceCard>
        <ThemedText variant="bodyMedium" color="onSurfaceVariant">
          {translate('payment.afterPaying')}
        </ThemedText>
      </View>
    </View>
  );
}

export default PaymentInstructions;
