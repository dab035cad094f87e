import { act, screen, waitFor } from '@testing-library/react-native';
import { closeScreen, openScreen } from '../../../src/navigation/navigationRef';
import {
  createConversation,
  listStoredMessages,
} from '../../support/conversations';
import { setAirplaneMode } from '../../support/network';
import { pressControl, waitForAbsence } from '../../support/renderApp';
import { renderConversation } from '../../support/renderConversation';

const WAITING_TEXT = 'This photo will upload when you’re back online.';

let conversation;

beforeEach(async () => {
  conversation = await createConversation();
  await renderConversation(conversation);
  setAirplaneMode(true);
  await pressControl('Add a photo');
  await screen.findByText(WAITING_TEXT);
});

test('a photo attached offline uploads on reconnection', async () => {
  setAirplaneMode(false);

  await screen.findByText('Photo ready to send');
  await pressControl('Send');

  await waitFor(async () =>
    expect(
      await listStoredMessages(conversation.viewer, conversation.channelId)
    ).toMatchObject([{ image: { width: 120, height: 80 } }])
  );
});

test('a photo attached offline outlasts the screen', async () => {
  act(() => closeScreen());
  await waitForAbsence(WAITING_TEXT);

  act(() => openScreen('Conversation', { channelId: conversation.channelId }));

  expect(await screen.findByText(WAITING_TEXT)).toBeOnTheScreen();
});
