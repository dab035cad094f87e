import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';
import EmptyState from '../Screens/EmptyState';
import RequestState, { hasUsableData } from '../Screens/RequestState';
import ScreenFrame from '../Screens/ScreenFrame';
import ScreenHeader from '../Screens/ScreenHeader';

/** Renders the screen `children(convention)`, or a screen named `title` until `query` has one. */
function ConventionLoader({ query, title, skeleton, children }) {
  const viewer = useViewer();
  if (hasUsableData(query) && query.data) {
    return children(query.data);
  }
  const planAction = isStateOfficer(viewer) && {
    icon: 'plus',
    label: translate('convention.none.plan'),
    onPress: () => openScreen('ConventionList'),
  };
  return (
    <ScreenFrame header={<ScreenHeader title={title} />}>
      <RequestState query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            title={translate('convention.none.title')}
            message={translate('convention.none.message')}
            action={planAction}
          />
        )}
      </RequestState>
    </ScreenFrame>
  );
}

export default ConventionLoader;
