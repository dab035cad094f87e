import { screen, waitFor } from '@testing-library/react-native';
import {
  buildSlot,
  createEvent,
  createTabling,
  getTime,
  takeShift,
} from '../../support/events';
import { setAirplaneMode } from '../../support/network';
import {
  pressControl,
  renderApp,
  waitForAbsence,
} from '../../support/renderApp';
import { createAccount, createChapter } from '../../support/testApi';

let chapter;
let president;
let member;

beforeEach(async () => {
  chapter = await createChapter();
  president = await createAccount(chapter, { role: 'chapter_president' });
  member = await createAccount(chapter, { name: 'Tess Marlow' });
});

function openEvent(event) {
  return renderApp({ actor: member, path: `events/${event.id}` });
}

async function fillShift(event) {
  await takeShift(president, event);
  await takeShift(await createAccount(chapter), event);
}

/** Keeps the app's socket from connecting, so that its screens go out of date. */
function blockSockets() {
  jest.spyOn(WebSocket.prototype, 'send').mockImplementation(() => {});
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 7: a third member who taps Sign up sees "Shift full"', async () => {
  const event = await createTabling(president, [buildSlot(10, 12, 2)]);
  blockSockets();
  await openEvent(event);
  await screen.findByText('0 of 2 filled');
  await fillShift(event);

  await pressControl('Sign up, 10 AM – 12 PM');

  await screen.findByText('2 of 2 filled');
  // The refusal, and the button that replaces Sign up.
  expect(screen.getAllByText('Shift full')).toHaveLength(2);
});

test('a shift that fills up closes on an open screen', async () => {
  const event = await createTabling(president, [buildSlot(10, 12, 2)]);
  await openEvent(event);
  await screen.findByText('0 of 2 filled');

  await fillShift(event);

  expect(await screen.findByLabelText(/^Shift full/)).toBeDisabled();
});

test('an overlapping shift is refused, and the other shift is named', async () => {
  const otherEvent = await createTabling(president, [buildSlot(11, 13)], {
    title: 'Bake sale',
  });
  await takeShift(member, otherEvent);
  await openEvent(await createTabling(president, [buildSlot(10, 12)]));

  await pressControl(/^Sign up/);

  await screen.findByText('That overlaps another of your shifts.');
  expect(
    screen.getByText('Overlaps your shift at Bake sale, 11 AM – 1 PM')
  ).toBeOnTheScreen();
});

test('a volunteer withdraws from a shift', async () => {
  const event = await createTabling(president, [buildSlot(10, 12)]);
  await takeShift(member, event);
  await openEvent(event);

  await pressControl(/^Signed up/);
  await pressControl('Withdraw');

  expect(await screen.findByText('0 of 2 filled')).toBeOnTheScreen();
});

test('an RSVP adds the member to who is going', async () => {
  await openEvent(await createEvent(president));

  await pressControl('RSVP');
  await pressControl(/1 going/);

  expect(await screen.findByText('Tess Marlow')).toBeOnTheScreen();
});

test('a full event offers no RSVP', async () => {
  const event = await createEvent(president, { capacity: 1 });
  await president.call('PUT', `/events/${event.id}/rsvp`);

  await openEvent(event);

  expect(await screen.findByLabelText('Event full')).toBeDisabled();
});

test('an RSVP without a connection shows an error', async () => {
  await openEvent(await createEvent(president));
  await screen.findByText('RSVP');
  setAirplaneMode(true);

  await pressControl('RSVP');

  expect(
    await screen.findByText(
      'You’re offline. Check your connection and try again.'
    )
  ).toBeOnTheScreen();
});

test('a shift schedules a reminder one hour before it', async () => {
  const event = await createTabling(president, [buildSlot(12, 14)]);
  const { localNotifications } = await openEvent(event);

  await pressControl(/^Sign up/);

  await waitFor(() =>
    expect(localNotifications.replaceReminders).toHaveBeenLastCalledWith([
      expect.objectContaining({
        title: 'Club fair at 12 PM',
        date: new Date(getTime(11)),
      }),
    ])
  );
});

test('a cancellation removes the reminder', async () => {
  const event = await createEvent(president);
  await member.call('PUT', `/events/${event.id}/rsvp`);
  const { replaceReminders } = (await openEvent(event)).localNotifications;
  await waitFor(() => expect(replaceReminders).toHaveBeenCalled());

  await president.call('POST', `/events/${event.id}/cancel`, {});

  await waitFor(() => expect(replaceReminders).toHaveBeenLastCalledWith([]));
});

test('sharing an event includes its link', async () => {
  const event = await createEvent(president);
  const { sharing } = await openEvent(event);

  await pressControl('Share event');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`/app/events/${event.id}`)
  );
});

test('Mine keeps only the events that the member joined', async () => {
  const event = await createEvent(president, { title: 'Joined event' });
  await member.call('PUT', `/events/${event.id}/rsvp`);
  await createEvent(president, { title: 'Other event' });
  await renderApp({ actor: member, path: 'events' });
  await screen.findByText('Other event');

  await pressControl('Mine', 'radio');

  await waitForAbsence('Other event');
  expect(await screen.findByText('Joined event')).toBeOnTheScreen();
});

test("another chapter's event is unavailable", async () => {
  const leader = await createAccount(await createChapter(), {
    role: 'chapter_officer',
  });

  await openEvent(await createEvent(leader));

  expect(await screen.findByText(/no longer available/i)).toBeOnTheScreen();
});
