export function createFakeTrack(kind) {
  return { kind, enabled: true, readyState: 'live' };
}

function createTransceiver(kind, direction) {
  const sender = {
    track: null,
    parameters: { encodings: [{}] },
    getParameters: () => sender.parameters,
    getStats: async () => new Map(),
    async setParameters(parameters) {
      sender.parameters = parameters;
    },
    async replaceTrack(track) {
      sender.track = track;
    },
  };
  const receiver = {
    track: createFakeTrack(kind),
    audioLevel: 0,
    getStats: async () =>
      new Map([
        ['id', { type: 'inbound-rtp', audioLevel: receiver.audioLevel }],
      ]),
  };
  return { direction, sender, receiver };
}

/**
 * The signaling state machine of RTCPeerConnection, without media. It rejects calls that the
 * standard rejects in the current state, and connects once an offer has its answer.
 */
export default class FakePeerConnection {
  connectionState = 'new';
  signalingState = 'stable';
  remoteDescription = null;
  transceivers = [];
  remoteCandidates = [];
  iceRestartCount = 0;

  constructor(configuration) {
    this.configuration = configuration;
  }

  getTransceivers() {
    return this.transceivers;
  }

  addTransceiver(kind, { direction }) {
    this.transceivers.push(createTransceiver(kind, direction));
  }

  async createOffer({ iceRestart }) {
    this.iceRestartCount += iceRestart ? 1 : 0;
    return { type: 'offer', sdp: 'v=0' };
  }

  async createAnswer() {
    return { type: 'answer', sdp: 'v=0' };
  }

  async setLocalDescription({ type }) {
    this.applyDescription(type, 'have-local-offer', 'have-remote-offer');
  }

  async setRemoteDescription(description) {
    const isFirst = !this.remoteDescription;
    const { type } = description;
    this.applyDescription(type, 'have-remote-offer', 'have-local-offer');
    this.remoteDescription = description;
    if (isFirst && type === 'offer') {
      this.addTransceiver('audio', { direction: 'recvonly' });
      this.addTransceiver('video', { direction: 'recvonly' });
    }
    if (isFirst) {
      this.transceivers.forEach(({ receiver }) => this.ontrack?.(receiver));
    }
  }

  async addIceCandidate({ candidate }) {
    if (!this.remoteDescription) {
      throw new Error('addIceCandidate requires a remote description');
    }
    this.remoteCandidates.push(candidate);
  }

  close() {
    this.connectionState = 'closed';
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.onconnectionstatechange?.();
  }

  applyDescription(type, offerState, answerableState) {
    const allowedStates =
      type === 'offer' ? ['stable', offerState] : [answerableState];
    if (!allowedStates.includes(this.signalingState)) {
      throw new Error(`Cannot apply an ${type} in ${this.signalingState}`);
    }
    this.signalingState = type === 'offer' ? offerState : 'stable';
    if (type === 'answer') {
      this.setConnectionState('connected');
    }
  }
}
