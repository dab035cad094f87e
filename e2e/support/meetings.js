const { expect, findControl } = require('./app');

/** Records the page's peer connections, whose statistics show what media really flows. */
function trackConnections(page) {
  return page.evaluate(() => {
    window.peerConnections = [];
    window.RTCPeerConnection = class extends window.RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
  });
}

/** Resolves to the WebRTC statistics of each open connection, as arrays of reports. */
function readReports(page) {
  return page.evaluate(() =>
    Promise.all(
      window.peerConnections
        .filter(({ connectionState }) => connectionState !== 'closed')
        .map(async (connection) => [...(await connection.getStats()).values()])
    )
  );
}

async function readReceivedBytes(page, kind) {
  return (await readReports(page)).map(
    (reports) =>
      reports.find(
        (report) => report.type === 'inbound-rtp' && report.kind === kind
      )?.bytesReceived ?? 0
  );
}

/** Waits until the bytes of `kind` rise on each of exactly `peerCount` connections. */
async function expectIncomingMedia(page, kind, peerCount) {
  const baseline = await readReceivedBytes(page, kind);
  await expect
    .poll(async () =>
      (await readReceivedBytes(page, kind)).map(
        (byteCount, index) => byteCount > (baseline[index] ?? 0)
      )
    )
    .toEqual(Array(peerCount).fill(true));
}

/** Joins from the lobby, which `page` must be showing. */
async function joinFromLobby(page, { cameraOn } = {}) {
  await trackConnections(page);
  await findControl(
    page,
    cameraOn ? 'Join with video' : 'Join meeting'
  ).click();
  await expect(findControl(page, 'Microphone', 'switch')).toBeEnabled();
}

module.exports = {
  expectIncomingMedia,
  joinFromLobby,
  readReports,
  trackConnections,
};
