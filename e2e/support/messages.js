const { findControl, findField, findText } = require('./app');

const LONG_PRESS_MS = 600;

function isLaptop(page) {
  return page.viewportSize().width >= 900;
}

/** Excludes the channel list, whose preview of the last message has the same text. */
function findMessage(page, text) {
  return findText(page.getByLabel('Messages', { exact: true }), text);
}

async function sendText(page, text) {
  await findField(page, 'Message').fill(text);
  await findControl(page, 'Send').click();
}

/** Uses the hover toolbar on a laptop, and a long press on a phone. */
async function openMessageActions(page, text) {
  if (isLaptop(page)) {
    await findMessage(page, text).hover();
    await findControl(page, 'Message actions').click();
  } else {
    await findMessage(page, text).click({ delay: LONG_PRESS_MS });
  }
}

module.exports = { findMessage, isLaptop, openMessageActions, sendText };
