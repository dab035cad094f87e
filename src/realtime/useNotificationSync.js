import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import {
  registerPushToken,
  useMarkNotificationsRead,
} from '../api/notifications';
import { refreshResources } from '../api/queryClient';
import { NOTIFICATION_TYPES } from '../constants/notificationTypes';
import { useServices } from '../context/servicesContext';
import { navigationRef, openScreen } from '../navigation/navigationRef';
import { isTabName } from '../navigation/tabs';
import { getViewer } from '../stores/session';
import { describeNotification } from '../utils/notificationText';
import { CONNECTED_EVENT, useSocketEvent } from './events';

const MAX_REMEMBERED_DELIVERIES = 200;

/** Alerts are an addition to the inbox, which shows everything whether or not they work. */
function ignoreAlertFailure() {}

function getOpenChannelId() {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return route?.name === 'Conversation' ? route.params.channelId : undefined;
}

function isConversationOnScreen(channelId) {
  return (
    AppState.currentState !== 'background' && channelId === getOpenChannelId()
  );
}

/** The member's status or role may have changed since the alert was shown. */
function canOpenScreen(name) {
  const routeNames = navigationRef.getRootState()?.routeNames ?? [];
  return routeNames.includes(isTabName(name) ? 'Tabs' : name);
}

function buildAlert(event) {
  const { notificationType: type, channelId, deliveryId, refId } = event;
  return {
    // A conversation has one alert, which its next message replaces.
    id: channelId ?? deliveryId,
    ...describeNotification({ ...event, type }),
    data: { ...NOTIFICATION_TYPES[type].getTarget(event, getViewer()), refId },
  };
}

/** Refreshes the inbox and shows an alert for each notification, from the socket or from a push. */
export function useNotificationSync() {
  const { localNotifications, push } = useServices();
  const { mutate: markRead } = useMarkNotificationsRead();
  const deliveryIdsRef = useRef([]);
  // Channel id to the id of the message that its alert quotes.
  const alertSourceIdsRef = useRef(new Map());

  function dismissAlert(channelId) {
    alertSourceIdsRef.current.delete(channelId);
    localNotifications.dismissNotification(channelId).catch(ignoreAlertFailure);
  }

  function handleNotification(event) {
    if (!getViewer() || deliveryIdsRef.current.includes(event.deliveryId)) {
      return;
    }
    deliveryIdsRef.current = [
      ...deliveryIdsRef.current,
      event.deliveryId,
    ].slice(-MAX_REMEMBERED_DELIVERIES);
    refreshResources(['notifications']);
    if (!isConversationOnScreen(event.channelId)) {
      alertSourceIdsRef.current.set(event.channelId, event.sourceId);
      localNotifications
        .displayNotification(buildAlert(event))
        .catch(ignoreAlertFailure);
    }
  }

  function handleMessageUpdate({ message }) {
    const isWithheld = message.deleted || message.hidden;
    if (
      isWithheld &&
      alertSourceIdsRef.current.get(message.channelId) === message.id
    ) {
      dismissAlert(message.channelId);
    }
  }

  /** Also arrives when another of the member's devices read the conversation. */
  function handleReadPosition({ channelId, unreadCount }) {
    if (unreadCount === 0) {
      dismissAlert(channelId);
    }
  }

  const handleNavigation = useEffectEvent(() => {
    const channelId = getOpenChannelId();
    if (channelId) {
      dismissAlert(channelId);
    }
  });
  const handlePush = useEffectEvent(handleNotification);
  const handlePress = useEffectEvent(({ screen, params, refId }) => {
    if (canOpenScreen(screen)) {
      openScreen(screen, params);
      if (refId) {
        markRead(refId);
      }
    }
  });

  useSocketEvent('notification', handleNotification);
  useSocketEvent('message.updated', handleMessageUpdate);
  useSocketEvent('unread', handleReadPosition);
  // Each connection registers again, which retries a failure and picks up a changed token.
  useSocketEvent(CONNECTED_EVENT, () =>
    push?.register().then(registerPushToken).catch(ignoreAlertFailure)
  );

  useEffect(() => push?.onMessage((event) => handlePush(event)), [push]);
  useEffect(
    () => localNotifications.subscribeToPresses((data) => handlePress(data)),
    [localNotifications]
  );

  useEffect(
    () => navigationRef.addListener('state', () => handleNavigation()),
    []
  );

  useEffect(() => {
    const accountId = getViewer()?.id;
    localNotifications.requestPermission().catch(ignoreAlertFailure);
    return () => {
      // Android also unmounts when its activity closes, and reminders must survive that.
      if (getViewer()?.id !== accountId) {
        localNotifications.clearNotifications().catch(ignoreAlertFailure);
      }
    };
  }, [localNotifications]);
}
