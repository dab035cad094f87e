import PeerLink from './PeerLink';
import { getVideoEncoding } from './videoQuality';

// Longer than the server takes to remove a participant whose device is gone.
export const MEDIA_TIMEOUT_MS = 35000;

/** Keeps one `PeerLink` to each other participant. */
export default class PeerMesh {
  constructor({
    services,
    ownId,
    rtcConfiguration,
    sendSignal,
    onChange,
    onTimeout,
  }) {
    this.services = services;
    this.ownId = ownId;
    this.rtcConfiguration = rtcConfiguration;
    this.sendSignal = sendSignal;
    this.onChange = onChange;
    this.onTimeout = onTimeout;
    this.peers = new Map();
    this.localTracks = { audio: null, video: null };
    this.timeoutTimer = null;
  }

  /** `participants` is in join order and includes this device. */
  setParticipants(participants) {
    const ids = participants.map(({ id }) => id);
    const ownIndex = ids.indexOf(this.ownId);
    const departedIds = [...this.peers.keys()].filter(
      (id) => !ids.includes(id)
    );
    const newIds = ids.filter((id) => id !== this.ownId && !this.peers.has(id));
    if (departedIds.length === 0 && newIds.length === 0) {
      return;
    }

    departedIds.forEach((id) => this.removePeer(id));
    newIds.forEach((id) => this.addPeer(id, ids.indexOf(id) < ownIndex));
    const encoding = getVideoEncoding(ids.length);
    this.listLinks().forEach((link) => link.setVideoEncoding(encoding));
    this.reportChange();
  }

  setLocalTracks(tracks) {
    this.localTracks = tracks;
    this.listLinks().forEach((link) => link.setLocalTracks(tracks));
  }

  receiveSignal(senderId, signal) {
    this.peers.get(senderId)?.link.receiveSignal(signal);
  }

  restartDisconnectedLinks() {
    this.listLinks()
      .filter((link) => !link.isConnected)
      .forEach((link) => link.restart());
  }

  /** Resolves to the audio level of each connected participant, including this device's, by id. */
  async readAudioLevels() {
    const levelsById = {};
    // A link that closes during the read rejects, and is left out.
    await Promise.allSettled(
      [...this.peers]
        .filter(([, { link }]) => link.isConnected)
        .map(async ([id, { link }]) => {
          const { sent, received } = await link.readAudioLevels();
          levelsById[id] = received;
          levelsById[this.ownId] = sent;
        })
    );
    return levelsById;
  }

  close() {
    clearTimeout(this.timeoutTimer);
    [...this.peers.keys()].forEach((id) => this.removePeer(id));
  }

  listLinks() {
    return [...this.peers.values()].map(({ link }) => link);
  }

  addPeer(id, isOfferer) {
    const { webRtc, audioRouting } = this.services;
    const peer = { videoTrack: null, stopPlayback: null };
    peer.link = new PeerLink({
      connection: webRtc.createPeerConnection({
        ...this.rtcConfiguration,
        bundlePolicy: 'max-bundle',
      }),
      isOfferer,
      sendSignal: (signal) => this.sendSignal(id, signal),
      onStateChange: () => this.reportChange(),
      onTrack: (track) => {
        if (track.kind === 'audio') {
          peer.stopPlayback?.();
          peer.stopPlayback = audioRouting.playTrack(track);
        } else {
          peer.videoTrack = track;
          this.reportChange();
        }
      },
    });
    this.peers.set(id, peer);
    peer.link.setLocalTracks(this.localTracks);
    peer.link.open();
  }

  removePeer(id) {
    const { link, videoTrack, stopPlayback } = this.peers.get(id);
    stopPlayback?.();
    if (videoTrack) {
      this.services.webRtc.releaseTrack(videoTrack);
    }
    link.close();
    this.peers.delete(id);
  }

  reportChange() {
    this.updateTimeout();
    const entries = [...this.peers].map(([id, { link, videoTrack }]) => [
      id,
      { isConnected: link.isConnected, videoTrack },
    ]);
    this.onChange(Object.fromEntries(entries));
  }

  /**
   * Times out while no link is connected. The earliest participant is exempt, so that a later
   * participant's network failure cannot end the meeting.
   */
  updateTimeout() {
    const links = this.listLinks();
    const isIsolated =
      links.some((link) => link.isOfferer) &&
      !links.some((link) => link.isConnected);
    if (isIsolated) {
      this.timeoutTimer ??= setTimeout(this.onTimeout, MEDIA_TIMEOUT_MS);
    } else {
      clearTimeout(this.timeoutTimer);
      this.timeoutTimer = null;
    }
  }
}
