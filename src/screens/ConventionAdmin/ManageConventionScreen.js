import { StyleSheet } from 'react-native';
import { useConvention } from '../../api/conventions';
import { useSalesTotals } from '../../api/registrations';
import IconAction from '../../components/Controls/IconAction';
import PillButton from '../../components/Controls/PillButton';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import ConventionCard from '../../components/ConventionAdmin/ConventionCard';
import {
  confirmCancellation,
  confirmDraftDeletion,
  confirmFullRefund,
  confirmPublication,
} from '../../components/ConventionAdmin/conventionDialogs';
import ProgramSections from '../../components/ConventionAdmin/ProgramSections';
import NoticeBanner from '../../components/Display/NoticeBanner';
import ListRow from '../../components/Lists/ListRow';
import RowGroup from '../../components/Lists/RowGroup';
import ScreenFooter from '../../components/Screens/ScreenFooter';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { openScreen } from '../../navigation/navigationRef';
import { formatMoney, getConventionStatus } from '../../utils/convention';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  publishButton: { flex: 1, maxWidth: 400, marginLeft: 'auto' },
  destructiveButton: { alignSelf: 'center', marginTop: 12 },
});

function lacksPaymentInstructions(convention) {
  return (
    !convention.acceptsCards &&
    convention.paymentInstructions === '' &&
    convention.ticketTypes.some((ticketType) => ticketType.priceCents > 0)
  );
}

function ManageConventionScreen({ route }) {
  const params = { conventionId: route.params.conventionId };
  const query = useConvention(params, { staleTime: 0 });
  const { data: totals } = useSalesTotals(params.conventionId);
  const title = translate('conventionAdmin.manageTitle');

  function renderScreen(convention) {
    const status = getConventionStatus(convention);
    return (
      <ScreenFrame
        header={
          <ScreenHeader title={title}>
            <IconAction
              icon="eye-outline"
              label={translate('conventionAdmin.preview')}
              onPress={() => openScreen('Convention', params)}
            />
          </ScreenHeader>
        }
        footer={
          status === 'draft' && (
            <ScreenFooter>
              <PillButton
                icon="bullhorn-outline"
                label={translate('conventionAdmin.publish')}
                onPress={() => confirmPublication(convention)}
                style={styles.publishButton}
              />
            </ScreenFooter>
          )
        }
      >
        <ScrollContent onRefresh={query.refetch}>
          <ConventionCard
            convention={convention}
            icon="pencil-outline"
            onPress={
              convention.cancelled
                ? undefined
                : () => openScreen('ConventionEditor', params)
            }
          />
          {lacksPaymentInstructions(convention) && (
            <NoticeBanner
              icon="cash-clock"
              title={translate('conventionAdmin.noInstructions.title')}
              message={translate('conventionAdmin.noInstructions.message')}
              action={{
                label: translate('conventionAdmin.noInstructions.action'),
                onPress: () => openScreen('FederationSettings'),
              }}
            />
          )}
          {status === 'cancelled' && totals?.sold > 0 && (
            <PillButton
              tone="error"
              icon="cash-refund"
              label={translate('conventionAdmin.refundAll')}
              onPress={() => confirmFullRefund(convention, totals)}
            />
          )}
          <RowGroup>
            <ListRow
              hasChevron
              icon="ticket-confirmation-outline"
              title={translate('registrations.title')}
              subtitle={
                totals &&
                translate('registrations.summary', {
                  sold: totals.sold,
                  total: formatMoney(totals.paidCents),
                  unpaid: totals.unpaidCount,
                })
              }
              onPress={() => openScreen('Registrations', params)}
            />
            {status === 'published' && (
              <ListRow
                hasChevron
                icon="cash-register"
                title={translate('ticketSale.title')}
                onPress={() => openScreen('SellTicket', params)}
              />
            )}
            <ListRow
              hasChevron
              icon="qrcode-scan"
              title={translate('checkIn.title')}
              onPress={() => openScreen('CheckIn', params)}
            />
            <ListRow
              hasChevron
              icon="badge-account-outline"
              title={translate('checkInStaff.title')}
              onPress={() => openScreen('CheckInStaff', params)}
            />
          </RowGroup>
          <ProgramSections convention={convention} />
          {status === 'draft' && (
            <PillButton
              tone="error"
              label={translate('conventionAdmin.deleteDraft')}
              onPress={() => confirmDraftDeletion(convention)}
              style={styles.destructiveButton}
            />
          )}
          {status === 'published' && (
            <PillButton
              tone="error"
              label={translate('conventionAdmin.cancel')}
              onPress={() => confirmCancellation(convention)}
              style={styles.destructiveButton}
            />
          )}
        </ScrollContent>
      </ScreenFrame>
    );
  }

  return (
    <ConventionLoader query={query} title={title}>
      {renderScreen}
    </ConventionLoader>
  );
}

export default ManageConventionScreen;
