import { useConvention } from '../../api/conventions';
import CheckInDesk from '../../components/CheckIn/CheckInDesk';
import ConventionLoader from '../../components/Convention/ConventionLoader';
import EmptyState from '../../components/Screens/EmptyState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { translate } from '../../utils/translation';

function CheckInScreen({ route }) {
  const query = useConvention(route.params);
  const title = translate('checkIn.title');
  return (
    <ConventionLoader query={query} title={title}>
      {(convention) => (
        <ScreenFrame
          background="surface"
          offlineMessage={translate('checkIn.offline')}
          header={<ScreenHeader title={title} subtitle={convention.title} />}
        >
          {convention.canCheckIn ? (
            <CheckInDesk conventionId={convention.id} />
          ) : (
            <EmptyState
              icon="badge-account-outline"
              title={translate('checkIn.notStaff.title')}
              message={translate('checkIn.notStaff.message')}
            />
          )}
        </ScreenFrame>
      )}
    </ConventionLoader>
  );
}

export default CheckInScreen;
