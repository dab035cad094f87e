import { useDisabledCategories } from '../../api/notifications';
import ThemedText from '../../components/Display/ThemedText';
import RowGroup from '../../components/Lists/RowGroup';
import PermissionBanner from '../../components/Notifications/PermissionBanner';
import PreferenceRow from '../../components/Notifications/PreferenceRow';
import ListSkeleton from '../../components/Screens/ListSkeleton';
import RequestState from '../../components/Screens/RequestState';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { useViewer } from '../../stores/session';
import { isLeader } from '../../utils/members';
import { translate } from '../../utils/translation';

const ICONS_BY_CATEGORY = {
  messages: 'chat-outline',
  social: 'account-heart-outline',
  chapter: 'school-outline',
  state: 'bullhorn-outline',
  sign_ups: 'calendar-check-outline',
  membership: 'card-account-details-outline',
  outcomes: 'lifebuoy',
  leadership: 'shield-account-outline',
};

function NotificationSettingsScreen() {
  const viewer = useViewer();
  const query = useDisabledCategories();
  const categories = Object.keys(ICONS_BY_CATEGORY).filter(
    (category) => category !== 'leadership' || isLeader(viewer)
  );
  return (
    <ScreenFrame
      header={<ScreenHeader title={translate('notifications.settings')} />}
    >
      <RequestState query={query} skeleton={<ListSkeleton />}>
        {({ disabledCategories }) => (
          <ScrollContent>
            <PermissionBanner />
            <RowGroup>
              {categories.map((category) => (
                <PreferenceRow
                  key={category}
                  category={category}
                  icon={ICONS_BY_CATEGORY[category]}
                  isEnabled={!disabledCategories.includes(category)}
                />
              ))}
            </RowGroup>
            <ThemedText variant="bodySmall" color="onSurfaceVariant">
              {translate('notifications.settingsNote')}
            </ThemedText>
          </ScrollContent>
        )}
      </RequestState>
    </ScreenFrame>
  );
}

export default NotificationSettingsScreen;
