import createTaskQueue from './createTaskQueue';

const TRACK_KINDS = ['audio', 'video'];
// ICE often recovers from a short interruption without a restart.
export const FIRST_RESTART_DELAY_MS = 2000;
export const RESTART_INTERVAL_MS = 10000;

async function readAudioLevel(senderOrReceiver, reportType) {
  const reports = await senderOrReceiver.getStats();
  const report = [...reports.values()].find(({ type }) => type === reportType);
  return report?.audioLevel ?? 0;
}

/**
 * The peer connection between this device and one other participant.
 *
 * Only the participant who joined later sends offers, so offers never cross; the other side asks
 * for one with a `restart` signal. Audio and video are negotiated once, and turning a device on or
 * off only replaces the sender's track.
 */
export default class PeerLink {
  constructor({ connection, isOfferer, sendSignal, onTrack, onStateChange }) {
    this.connection = connection;
    this.isOfferer = isOfferer;
    this.sendSignal = sendSignal;
    this.enqueueTask = createTaskQueue();
    this.localTracks = { audio: null, video: null };
    this.videoEncoding = {};
    this.earlyCandidates = [];
    this.offerNumber = 0;
    this.isClosed = false;

    connection.onicecandidate = ({ candidate }) => {
      if (candidate?.candidate) {
        sendSignal({
          kind: 'candidate',
          candidate: candidate.candidate,
          sdpMid: candidate.sdpMid,
        });
      }
    };
    connection.ontrack = ({ track }) => onTrack(track);
    connection.onconnectionstatechange = () => {
      if (this.isConnected) {
        clearTimeout(this.restartTimer);
      } else if (connection.connectionState !== 'connecting') {
        this.scheduleRestart(FIRST_RESTART_DELAY_MS);
      }
      onStateChange();
    };
  }

  get isConnected() {
    return this.connection.connectionState === 'connected';
  }

  open() {
    this.scheduleRestart(RESTART_INTERVAL_MS);
    if (this.isOfferer) {
      this.runTask(async () => {
        TRACK_KINDS.forEach((kind) =>
          this.connection.addTransceiver(kind, { direction: 'sendrecv' })
        );
        await this.attachTracks();
        await this.sendOffer({ iceRestart: false });
      });
    }
  }

  close() {
    this.isClosed = true;
    clearTimeout(this.restartTimer);
    this.connection.onicecandidate = null;
    this.connection.ontrack = null;
    this.connection.onconnectionstatechange = null;
    this.connection.close();
  }

  /** Restarts ICE, and again at an interval until the link is connected. */
  restart() {
    this.scheduleRestart(RESTART_INTERVAL_MS);
    if (this.isOfferer) {
      this.runTask(() => this.sendOffer({ iceRestart: true }));
    } else {
      this.sendSignal({ kind: 'restart' });
    }
  }

  receiveSignal(signal) {
    return this.runTask(async () => {
      if (signal.kind === 'candidate') {
        await this.addCandidate(signal);
      } else if (!this.isOfferer) {
        await this.answerOffer(signal);
      } else if (signal.kind === 'restart') {
        await this.sendOffer({ iceRestart: true });
      } else if (signal.kind === 'answer') {
        await this.acceptAnswer(signal);
      }
    });
  }

  setLocalTracks(tracks) {
    this.localTracks = tracks;
    return this.runTask(() => this.attachTracks());
  }

  setVideoEncoding(encoding) {
    this.videoEncoding = encoding;
    return this.runTask(() => this.applyVideoEncoding());
  }

  /** Resolves to the levels, from 0 to 1, of the audio sent and received. */
  async readAudioLevels() {
    const { sender, receiver } = this.findTransceiver('audio');
    const [sent, received] = await Promise.all([
      readAudioLevel(sender, 'media-source'),
      readAudioLevel(receiver, 'inbound-rtp'),
    ]);
    return { sent, received };
  }

  /**
   * A step fails when its signal is out of date or the link closes under it. Neither needs
   * handling here: a link that stays disconnected restarts on its timer.
   */
  runTask(task) {
    return this.enqueueTask(() => (this.isClosed ? null : task())).catch(
      () => {}
    );
  }

  scheduleRestart(delayMs) {
    clearTimeout(this.restartTimer);
    this.restartTimer = setTimeout(() => this.restart(), delayMs);
  }

  findTransceiver(kind) {
    return this.connection
      .getTransceivers()
      .find(({ receiver }) => receiver.track.kind === kind);
  }

  async attachTracks() {
    for (const kind of TRACK_KINDS) {
      const sender = this.findTransceiver(kind)?.sender;
      if (sender && sender.track !== this.localTracks[kind]) {
        await sender.replaceTrack(this.localTracks[kind]);
      }
    }
  }

  async applyVideoEncoding() {
    if (!this.connection.remoteDescription) {
      return;
    }
    const { sender } = this.findTransceiver('video');
    const parameters = sender.getParameters();
    parameters.encodings.forEach((encoding) =>
      Object.assign(encoding, this.videoEncoding)
    );
    await sender.setParameters(parameters);
  }

  /** Sends first, because setting the description starts gathering its candidates. */
  async sendDescription(description, offerNumber) {
    const { type, sdp } = description;
    this.sendSignal({ kind: type, offerNumber, sdp });
    await this.connection.setLocalDescription(description);
  }

  async sendOffer(options) {
    this.offerNumber += 1;
    const offer = await this.connection.createOffer(options);
    await this.sendDescription(offer, this.offerNumber);
  }

  async answerOffer({ kind, offerNumber, sdp }) {
    if (kind !== 'offer') {
      return;
    }
    await this.connection.setRemoteDescription({ type: 'offer', sdp });
    for (const transceiver of this.connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    await this.attachTracks();
    const answer = await this.connection.createAnswer();
    await this.sendDescription(answer, offerNumber);
    await this.finishNegotiation();
  }

  async acceptAnswer({ offerNumber, sdp }) {
    if (offerNumber === this.offerNumber) {
      await this.connection.setRemoteDescription({ type: 'answer', sdp });
      await this.finishNegotiation();
    }
  }

  async finishNegotiation() {
    // Candidates come first, so that a rejected `setParameters` cannot prevent the connection.
    for (const signal of this.earlyCandidates.splice(0)) {
      this.receiveSignal(signal);
    }
    await this.applyVideoEncoding();
  }

  async addCandidate(signal) {
    const { remoteDescription, signalingState } = this.connection;
    if (remoteDescription && signalingState === 'stable') {
      const { candidate, sdpMid } = signal;
      await this.connection.addIceCandidate({ candidate, sdpMid });
    } else {
      this.earlyCandidates.push(signal);
    }
  }
}
