import { useEffect } from 'react';
import {
  applyEventToChannelList,
  subscribeToChannelEvents,
} from '../api/channels';
import { restoreCollapsedSections } from '../stores/channelSections';

/** Keeps the last messages and unread counts of the channel list current. */
export function useChannelSync() {
  useEffect(() => {
    restoreCollapsedSections();
    return subscribeToChannelEvents(applyEventToChannelList);
  }, []);
}
