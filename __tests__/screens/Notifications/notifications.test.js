import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { emitEvent } from '../../../src/realtime/events';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { endSession } from '../../../src/stores/session';
import { createFakeAdapters } from '../../support/fakes/adapters';
import { setAirplaneMode } from '../../support/network';
import {
  pressControl,
  renderApp,
  waitForSocket,
} from '../../support/renderApp';
import { createAccount, createChapter } from '../../support/testApi';

const ID = '6f1c2a52-7d0e-4c55-9a3b-0d6f3e1b8c47';
const NEWS_EVENT = {
  type: 'notification',
  notificationType: 'chapter_news',
  deliveryId: ID,
  refId: ID,
  channelId: null,
  sourceId: null,
  actorName: 'Maya Okafor',
  subject: 'Pizza at 7',
};

let member;
let president;

async function renderConnectedApp(options) {
  const services = await renderApp({
    actor: member,
    path: 'notifications',
    ...options,
  });
  await waitForSocket();
  return services;
}

function postNews(text = 'Pizza at 7') {
  return president.call('POST', '/posts', { scope: 'chapter', text });
}

async function mentionMember() {
  const channel = await president.findChannel('chapter');
  await president.sendMessage(channel.id, `<@${member.id}> Can you table?`);
  return channel;
}

async function countUnread() {
  return (await member.call('GET', '/notifications/unread-count')).count;
}

function createDeniedServices() {
  const { localNotifications } = createFakeAdapters();
  localNotifications.getPermission.mockResolvedValue('denied');
  localNotifications.requestPermission.mockResolvedValue('denied');
  return { localNotifications };
}

beforeEach(async () => {
  const chapter = await createChapter();
  president = await createAccount(chapter, {
    name: 'Maya Okafor',
    role: 'chapter_president',
  });
  member = await createAccount(chapter, { name: 'Sam Delgado' });
});

describe('the inbox', () => {
  test('shows a notification as it arrives, also when alerts are denied', async () => {
    await renderConnectedApp({ services: createDeniedServices() });

    await postNews();

    expect(
      await screen.findByRole('button', {
        name: 'Unread, Chapter news from Maya Okafor',
      })
    ).toHaveTextContent(/Pizza at 7/);
  });

  test('opens the subject of a row', async () => {
    const post = await postNews();
    await renderConnectedApp();

    await pressControl(/Chapter news/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Post',
      params: { postId: post.id },
    });
  });

  test('marks an opened row as read', async () => {
    await renderConnectedApp();

    await pressControl(/^Unread, You’re in/);

    await waitFor(async () => expect(await countUnread()).toBe(0));
  });

  test('marking all as read empties the Unread filter', async () => {
    await postNews();
    await renderConnectedApp();
    await pressControl('Unread', 'radio');

    await pressControl('Mark all read');

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  test('the badge clears when another device reads the inbox', async () => {
    await renderConnectedApp({ path: '' });
    await screen.findByRole('button', { name: 'Notifications, 1 new' });

    await member.call('POST', '/notifications/read');

    expect(
      await screen.findByRole('button', { name: 'Notifications' })
    ).toBeOnTheScreen();
  });
});

describe('alerts', () => {
  test('a mention shows an alert that opens the message', async () => {
    const { localNotifications } = await renderConnectedApp();
    const channel = await mentionMember();
    await waitFor(() =>
      expect(localNotifications.displayNotification).toHaveBeenCalled()
    );
    const [alert] = localNotifications.displayNotification.mock.lastCall;

    act(() =>
      localNotifications.subscribeToPresses.mock.lastCall[0](alert.data)
    );

    expect(alert.title).toBe('Maya Okafor mentioned you');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Conversation',
      params: { channelId: channel.id, messageId: alert.data.refId },
    });
  });

  test('the conversation on screen shows no alert', async () => {
    const { localNotifications } = await renderConnectedApp();
    const { id: channelId } = await member.findChannel('chapter');
    act(() => navigationRef.navigate('Conversation', { channelId }));

    await mentionMember();
    await postNews();

    await waitFor(() =>
      expect(localNotifications.displayNotification).toHaveBeenCalled()
    );
    expect(localNotifications.displayNotification.mock.calls[0][0].title).toBe(
      'Chapter news from Maya Okafor'
    );
  });

  test('deleting a message removes its alert', async () => {
    const { localNotifications } = await renderConnectedApp();
    const channel = await mentionMember();
    const { lastMessage } = await member.findChannel('chapter');

    await president.sendEvents([
      { type: 'message.delete', messageId: lastMessage.id },
    ]);

    await waitFor(() =>
      expect(localNotifications.dismissNotification).toHaveBeenCalledWith(
        channel.id
      )
    );
  });

  test('reading the conversation on another device removes its alert', async () => {
    const { localNotifications } = await renderConnectedApp();
    const channel = await mentionMember();

    await member.sendEvents([
      { type: 'read', channelId: channel.id, sequence: 1 },
    ]);

    await waitFor(() =>
      expect(localNotifications.dismissNotification).toHaveBeenCalledWith(
        channel.id
      )
    );
  });

  test('a delivery by both socket and push shows one alert', async () => {
    const push = {
      register: async () => ({ token: member.id, platform: 'ios' }),
      onMessage: jest.fn(),
    };
    const { localNotifications } = await renderConnectedApp({
      services: { push },
    });

    emitEvent(NEWS_EVENT);
    push.onMessage.mock.lastCall[0](NEWS_EVENT);

    expect(localNotifications.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('signing out clears alerts and reminders', async () => {
    const { localNotifications } = await renderConnectedApp();

    await act(() => endSession(member.token));

    expect(localNotifications.clearNotifications).toHaveBeenCalledTimes(1);
  });

  test('closing the app keeps reminders', async () => {
    const { localNotifications } = await renderConnectedApp();

    screen.unmount();

    expect(localNotifications.clearNotifications).not.toHaveBeenCalled();
  });
});

describe('the settings', () => {
  const path = 'settings/notifications';

  test('save a toggle', async () => {
    await renderConnectedApp({ path });

    await pressControl(/^Your chapter/, 'switch');

    await waitFor(async () =>
      expect(await member.call('GET', '/me/notification-preferences')).toEqual({
        disabledCategories: ['chapter'],
      })
    );
  });

  test('restore a toggle that could not be saved', async () => {
    await renderConnectedApp({ path });
    const toggle = await screen.findByRole('switch', { name: /^Your chapter/ });
    setAirplaneMode(true);

    fireEvent.press(toggle);

    await screen.findByText(
      'You’re offline. Check your connection and try again.'
    );
    expect(toggle).toBeChecked();
  });

  test('lead to the system settings when alerts are denied', async () => {
    const { localNotifications } = await renderConnectedApp({
      path,
      services: createDeniedServices(),
    });

    await pressControl('Settings');

    expect(localNotifications.openSettings).toHaveBeenCalled();
  });
});
