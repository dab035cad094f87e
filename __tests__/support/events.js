/** Creates events through the API. Jest and Playwright share it. */
const moment = require('moment');

// Computed once, so that a test that runs across midnight uses one day.
const EVENT_DAY = moment().add(3, 'days').startOf('day');

/** Returns `hour` o'clock three days from now, in the local zone. */
function getTime(hour) {
  return EVENT_DAY.clone().hour(hour).toISOString();
}

function buildSlot(startHour, endHour, maxVolunteers = 2) {
  return {
    startsAt: getTime(startHour),
    endsAt: getTime(endHour),
    maxVolunteers,
  };
}

function createEvent(leader, fields) {
  return leader.call('POST', '/events', {
    kind: 'chapter',
    title: 'Town hall',
    location: 'Hollis Hall',
    startsAt: getTime(10),
    endsAt: getTime(16),
    ...fields,
  });
}

function createTabling(leader, slots, fields) {
  return createEvent(leader, {
    kind: 'tabling',
    title: 'Club fair',
    slots,
    ...fields,
  });
}

function takeShift(member, event, slotIndex = 0) {
  const slotId = event.slots[slotIndex].id;
  return member.call('PUT', `/events/${event.id}/slots/${slotId}/signup`);
}

module.exports = { buildSlot, createEvent, createTabling, getTime, takeShift };
