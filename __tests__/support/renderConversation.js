import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getConversation } from '../../src/stores/messages';
import { useOutboxStore, waitForOutboxStorage } from '../../src/stores/outbox';
import { readCache } from '../../src/utils/accountStorage';
import { listMessageRun } from '../../src/utils/conversationState';
import { fillField, pressControl, renderApp, waitForSocket } from './renderApp';

export function listLoadedTexts(channelId) {
  return listMessageRun(getConversation(channelId)).map(({ text }) => text);
}

/** Opens the conversation of `createConversation`, and resolves to the services once it is live. */
export async function renderConversation({ viewer, channelId, path }) {
  const services = await renderApp({ actor: viewer, path });
  await waitForSocket();
  await waitFor(() =>
    expect(getConversation(channelId).syncedRevision).not.toBeNull()
  );
  return services;
}

/** Restarts the app with what the device has stored. */
export async function restartAtConversation({ path }) {
  await waitForOutboxStorage();
  screen.unmount();
  await renderApp({ path });
}

export function waitForEmptyOutbox() {
  return waitFor(() => expect(useOutboxStore.getState().items).toEqual([]));
}

/** Resolves once the device has stored the channel list and the channel's current messages. */
export function waitForCache({ viewer, channelId }) {
  return waitFor(async () => {
    expect(
      await readCache(viewer.id, 'query:["channels","/channels",{}]')
    ).not.toBeNull();
    const cached = await readCache(viewer.id, `messages:${channelId}`);
    expect(cached?.syncedRevision).toBe(
      getConversation(channelId).syncedRevision
    );
  });
}

export async function sendText(text) {
  await fillField('Message', text);
  await pressControl('Send');
}

export async function openMessageActions(text) {
  fireEvent(await screen.findByText(text), 'longPress');
  await screen.findByRole('button', { name: 'Share' });
}
