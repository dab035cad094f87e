import { zMeetingAdmission, zMeetingRead } from '../../api/schemas.gen';
import { NO_MEETING, useMeetingStore } from '../../stores/meeting';
import LocalMedia from './LocalMedia';
import PeerMesh from './PeerMesh';
import SpeakerDetector from './SpeakerDetector';

export const HEARTBEAT_INTERVAL_MS = 5000;
// The server removes a participant after this long without a heartbeat.
export const PRESENCE_TIMEOUT_MS = 30000;
export const LEVEL_INTERVAL_MS = 400;

/**
 * This device's participation in one meeting, from joining to leaving. It is not reused.
 *
 * `socket` has `sendEvent(type, fields)`, `waitForConnectionResult()` and `ensureConnection()`.
 * `onFailure(code)` is called when the call ends for any reason other than `leave`.
 */
export default class MeetingCall {
  constructor({ services, socket, onFailure }) {
    this.services = services;
    this.socket = socket;
    this.onFailure = onFailure;
    this.localMedia = new LocalMedia(services, () => this.applyLocalMedia());
    this.speakerDetector = new SpeakerDetector();
    this.participantId = null;
    this.meeting = null;
    this.mesh = null;
    this.earlyEvents = [];
    this.mediaStateAtFailure = null;
    this.isClosed = false;
  }

  /** Joins `meetingId`, or without one starts the meeting of `channelId`. */
  async join({ channelId, meetingId, sessionName, microphoneOn, cameraOn }) {
    useMeetingStore.setState({ ...NO_MEETING, call: this, channelId });
    try {
      await this.localMedia.open({ microphoneOn, cameraOn });
      await this.services.audioRouting.requestHeadsetAccess();
      await this.socket.waitForConnectionResult();
      if (this.isClosed) {
        return;
      }
      const { mediaState } = this.localMedia;
      const result = await (meetingId
        ? this.socket.sendEvent('meeting.join', { meetingId, ...mediaState })
        : this.socket.sendEvent('meeting.start', {
            channelId,
            sessionName,
            ...mediaState,
          }));
      this.acceptAdmission(zMeetingAdmission.parse(result));
    } catch (error) {
      this.fail(error.code);
    }
  }

  leave() {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.presenceTimer);
    clearTimeout(this.levelTimer);
    this.mesh?.close();
    this.localMedia.close();
    if (this.participantId) {
      this.services.audioRouting.stopSession();
      this.notifyServer('meeting.leave');
    }
    useMeetingStore.setState(NO_MEETING);
  }

  setSpeakerOn(speakerOn) {
    this.services.audioRouting.setSpeakerOn(speakerOn);
    this.updateStore({ speakerOn });
  }

  /** Takes a `meeting.participants` or `meeting.signal` event. */
  receiveEvent(event) {
    if (this.isClosed) {
      return;
    }
    if (!this.mesh) {
      // An event can share a frame with the admission, whose promise resolves after it.
      this.earlyEvents.push(event);
    } else if (event.type === 'meeting.participants') {
      this.applySnapshot(event.meeting);
    } else if (event.recipientId === this.participantId) {
      this.mesh.receiveSignal(event.senderId, event.signal);
    }
  }

  /** Recovers the events and signals that were lost while the socket was down. */
  async resynchronize() {
    if (this.mesh) {
      await this.sendHeartbeat();
      this.mesh.restartDisconnectedLinks();
    }
  }

  acceptAdmission({ participantId, meeting, rtcConfiguration }) {
    this.participantId = participantId;
    if (this.isClosed) {
      this.notifyServer('meeting.leave');
      return;
    }
    this.services.audioRouting.startSession();
    this.mesh = new PeerMesh({
      services: this.services,
      ownId: participantId,
      rtcConfiguration,
      sendSignal: (recipientId, signal) =>
        this.notifyServer('meeting.signal', { recipientId, signal }),
      onChange: (peers) => this.updateStore({ peers }),
      onTimeout: () => this.fail('media_timeout'),
    });
    this.mesh.setLocalTracks(this.localMedia.tracks);
    this.heartbeatTimer = setInterval(
      () => this.sendHeartbeat(),
      HEARTBEAT_INTERVAL_MS
    );
    this.resetPresenceTimer();
    this.scheduleLevelSample();

    this.meeting = meeting;
    this.updateStore({ participantId, meeting });
    this.mesh.setParticipants(meeting.participants);
    this.earlyEvents.splice(0).forEach((event) => this.receiveEvent(event));
    this.resendLostMediaState();
  }

  applySnapshot(meeting) {
    const isNewer =
      meeting.id === this.meeting.id &&
      meeting.revision > this.meeting.revision;
    if (!isNewer) {
      return;
    }
    if (!meeting.participants.some(({ id }) => id === this.participantId)) {
      const ownProfileId = this.getOwnParticipant().profile.id;
      const hasMoved = meeting.participants.some(
        ({ profile }) => profile.id === ownProfileId
      );
      this.fail(hasMoved ? 'joined_elsewhere' : 'not_in_meeting');
      return;
    }
    this.meeting = meeting;
    this.updateStore({ meeting });
    this.mesh.setParticipants(meeting.participants);
  }

  applyLocalMedia() {
    const { tracks, mediaState, facingMode, canFlipCamera, problems } =
      this.localMedia;
    this.updateStore({
      ...mediaState,
      hasMicrophone: Boolean(tracks.audio),
      videoTrack: tracks.video,
      isMirrored: facingMode === 'user',
      canFlipCamera,
      deviceProblems: problems,
    });
    if (this.mesh) {
      this.mesh.setLocalTracks(tracks);
      this.notifyServer('meeting.update', mediaState);
    }
  }

  getOwnParticipant() {
    return this.meeting.participants.find(
      ({ id }) => id === this.participantId
    );
  }

  async sendHeartbeat() {
    let result;
    try {
      result = await this.socket.sendEvent('meeting.heartbeat', {
        participantId: this.participantId,
      });
    } catch (error) {
      if (error.code === 'not_in_meeting') {
        this.fail(error.code);
      } else if (error.code === 'offline') {
        // The socket's own backoff can delay the next attempt past PRESENCE_TIMEOUT_MS.
        this.socket.ensureConnection();
      }
      this.updateStore({ isReconnecting: true });
      return;
    }
    if (!this.isClosed) {
      this.resetPresenceTimer();
      this.updateStore({ isReconnecting: false });
      this.applySnapshot(zMeetingRead.parse(result));
      this.resendLostMediaState();
    }
  }

  resendLostMediaState() {
    const { microphoneOn, cameraOn } = this.localMedia.mediaState;
    const stored = this.getOwnParticipant();
    if (stored.microphoneOn !== microphoneOn || stored.cameraOn !== cameraOn) {
      this.notifyServer('meeting.update', { microphoneOn, cameraOn });
    }
  }

  resetPresenceTimer() {
    clearTimeout(this.presenceTimer);
    this.presenceTimer = setTimeout(
      () => this.fail('presence_timeout'),
      PRESENCE_TIMEOUT_MS
    );
  }

  scheduleLevelSample() {
    this.levelTimer = setTimeout(async () => {
      const levelsById = await this.mesh.readAudioLevels();
      if (this.isClosed) {
        return;
      }
      const speakingIds = this.speakerDetector.addSample(levelsById);
      const previousIds = useMeetingStore.getState().speakingIds;
      if (speakingIds.join() !== previousIds.join()) {
        this.updateStore({ speakingIds });
      }
      this.scheduleLevelSample();
    }, LEVEL_INTERVAL_MS);
  }

  /** Ignores a failure: heartbeats, ICE restarts and the server's timeout repair a lost event. */
  notifyServer(type, fields) {
    const { participantId } = this;
    this.socket.sendEvent(type, { participantId, ...fields }).catch(() => {});
  }

  fail(code) {
    if (!this.isClosed) {
      this.mediaStateAtFailure = this.localMedia.mediaState;
      this.leave();
      this.onFailure(code);
    }
  }

  updateStore(changes) {
    if (!this.isClosed) {
      useMeetingStore.setState(changes);
    }
  }
}
