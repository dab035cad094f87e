import { useChannel } from '../../api/channels';
import { getChannelTitle, isPrivateChannel } from '../../utils/channels';
import { translate } from '../../utils/translation';

function describeChannel(channel) {
  const title = getChannelTitle(channel);
  return isPrivateChannel(channel) ? title : `# ${title}`;
}

/** Returns the meeting's `title`, and its `channelTitle` unless that already serves as the title. */
export function useMeetingTitle(channelId, meeting) {
  const channel = useChannel(channelId);
  const channelTitle = channel && describeChannel(channel);
  return meeting?.sessionName
    ? { title: meeting.sessionName, channelTitle }
    : { title: channelTitle ?? translate('meetings.untitled') };
}
