import { useLiveMeetingQuery } from '../../api/meetings';
import { openScreen } from '../../navigation/navigationRef';
import { translate } from '../../utils/translation';
import EmptyState from '../Screens/EmptyState';
import RequestState from '../Screens/RequestState';
import ScreenFrame from '../Screens/ScreenFrame';
import ScrollContent from '../Screens/ScrollContent';
import LobbyCard from './LobbyCard';
import LobbySkeleton from './LobbySkeleton';
import MeetingHeader from './MeetingHeader';

/** What a notification or link opens: who is in the meeting, or that it has ended. */
function MeetingLobby({ channelId }) {
  const query = useLiveMeetingQuery(channelId);
  return (
    <ScreenFrame
      maxWidth="100%"
      header={
        <MeetingHeader
          channelId={channelId}
          meeting={query.data}
          closeLabel={translate('common.close')}
        />
      }
    >
      <RequestState query={query} skeleton={<LobbySkeleton />}>
        {(meeting) => (
          <ScrollContent>
            {meeting ? (
              <LobbyCard meeting={meeting} />
            ) : (
              <EmptyState
                icon="phone-hangup-outline"
                title={translate('meetings.ended.title')}
                message={translate('meetings.ended.message')}
                action={{
                  label: translate('meetings.ended.action'),
                  onPress: () => openScreen('Conversation', { channelId }),
                }}
              />
            )}
          </ScrollContent>
        )}
      </RequestState>
    </ScreenFrame>
  );
}

export default MeetingLobby;
