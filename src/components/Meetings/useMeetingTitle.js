import { useChannel } from '../../api/channels';
import { getChannelTitle } from '../../utils/channels';
import { translate } from '../../utils/translation';

/** Returns the meeting's `title`, and its `channelTitle` unless that already serves as the title. */
export function useMeetingTitle(channelId, meeting) {
  const { data: channel } = useChannel(channelId);
  const channelTitle = channel ? getChannelTitle(channel) : null;
  return meeting?.sessionName
    ? { title: meeting.sessionName, channelTitle }
    : { title: channelTitle ?? translate('meetings.untitled') };
}
