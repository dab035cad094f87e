import { confirmCancellation } from '../../components/Account/accountDialogs';
import ProgressStep from '../../components/Account/ProgressStep';
import StatusFrame from '../../components/Account/StatusFrame';
import PillButton from '../../components/Controls/PillButton';
import { useViewer } from '../../stores/session';
import { getFirstName } from '../../utils/text';
import { formatDayAndTime } from '../../utils/time';
import { translate } from '../../utils/translation';

function PendingScreen({ navigation }) {
  const viewer = useViewer();
  return (
    <StatusFrame
      title={translate('pending.title', { name: getFirstName(viewer.name) })}
      message={translate('pending.message')}
      tag={{ label: translate('pending.status'), tone: 'warning' }}
      actions={
        <>
          <PillButton
            icon="pencil-outline"
            label={translate('account.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <PillButton
            tone="quiet"
            label={translate('pending.cancel')}
            onPress={confirmCancellation}
          />
        </>
      }
    >
      <ProgressStep
        state="done"
        title={translate('pending.sent')}
        detail={formatDayAndTime(viewer.appliedAt)}
      />
      <ProgressStep
        state="current"
        title={translate('pending.review')}
        detail={translate('pending.reviewDetail', {
          chapter: viewer.chapter.name,
        })}
      />
      <ProgressStep
        state="upcoming"
        title={translate('pending.seat')}
        detail={translate('pending.seatDetail')}
      />
    </StatusFrame>
  );
}

export default PendingScreen;
