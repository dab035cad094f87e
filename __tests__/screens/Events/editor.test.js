import { screen } from '@testing-library/react-native';
import {
  buildSlot,
  createEvent,
  createTabling,
  takeShift,
} from '../../support/events';
import { fillField, pressControl, renderApp } from '../../support/renderApp';
import { createAccount, createChapter } from '../../support/testApi';

let chapter;
let president;

beforeEach(async () => {
  chapter = await createChapter();
  president = await createAccount(chapter, { role: 'chapter_president' });
});

async function startEvent(kind) {
  await renderApp({ actor: president, path: `event-editor?kind=${kind}` });
  await fillField('Title', 'Town hall');
  await fillField('Location', 'Hollis Hall');
}

async function openEditor(event) {
  await renderApp({ actor: president, path: `event-editor/${event.id}` });
  await screen.findByLabelText('Title');
}

async function listChapterEvents() {
  return (await president.call('GET', '/events?filter=chapter')).items;
}

test('a leader splits a tabling event into shifts', async () => {
  await startEvent('tabling');

  await pressControl('Split into shifts');
  await pressControl(/^2 hours/);
  await pressControl('Publish event');

  await screen.findByText('4 spots open');
  expect(screen.getByText('12 – 2 PM')).toBeOnTheScreen();
});

test('a weekly repeat publishes each week', async () => {
  await startEvent('chapter');

  await pressControl(/^Repeat/);
  await pressControl(/^Weekly, 3 times/, 'radio');
  await pressControl('Publish event');

  await screen.findByText('3 weeks published');
  expect(await listChapterEvents()).toHaveLength(3);
});

test('the end and the shifts move with the start', async () => {
  await openEditor(await createTabling(president, [buildSlot(10, 12)]));

  await fillField('Starts, time', '11:30');

  expect(screen.getByLabelText('Ends, time')).toHaveDisplayValue('5:30 PM');
  expect(screen.getByLabelText('Shift 1 ends')).toHaveDisplayValue('1:30 PM');
});

test('an end before the start is refused, and the form keeps its text', async () => {
  await startEvent('chapter');
  await fillField('Ends, time', '09:00');

  await pressControl('Publish event');

  await screen.findByRole('button', { name: 'Publish event', busy: false });
  expect(screen.getAllByText(/end has to be after/)).not.toHaveLength(0);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Town hall');
  expect(await listChapterEvents()).toEqual([]);
});

test('tabling without shifts asks for one', async () => {
  await startEvent('tabling');

  await pressControl('Publish event');

  expect(await screen.findByText('Add at least one shift.')).toBeOnTheScreen();
});

test('removing a staffed shift warns before saving', async () => {
  const slots = [buildSlot(10, 12), buildSlot(12, 14)];
  const event = await createTabling(president, slots);
  await takeShift(await createAccount(chapter), event);
  await openEditor(event);

  await pressControl('Remove shift 1');

  expect(screen.getByText(/^1 volunteer loses their shift/)).toBeOnTheScreen();
});

test("another leader's edit is replaced only by a second save", async () => {
  const event = await createEvent(president);
  await openEditor(event);
  await fillField('Title', 'My title');
  await president.call('PUT', `/events/${event.id}`, { ...event, title: 'B' });

  await pressControl('Save');
  await screen.findByText(/^Another leader changed this event/);
  await pressControl('Save');

  await screen.findByText('Event updated');
  expect(await listChapterEvents()).toMatchObject([{ title: 'My title' }]);
});

test('a leader cancels a week and the later ones', async () => {
  const event = await createEvent(president, { weekCount: 3 });
  await renderApp({ actor: president, path: `events/${event.id}` });

  await pressControl('Manage event');
  await pressControl('Cancel this and later weeks');
  await pressControl('Cancel 3 weeks');

  expect(await screen.findByText('3 weeks cancelled')).toBeOnTheScreen();
});
