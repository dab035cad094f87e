import createTaskQueue from './createTaskQueue';
import { CAPTURE_CONSTRAINTS } from './videoQuality';

/**
 * This device's microphone and camera.
 *
 * Muting keeps the microphone track, so that unmuting needs no capture.
 * Turning the camera off releases it. `problems` holds, per device, 'denied', 'unavailable' or null.
 */
export default class LocalMedia {
  constructor({ webRtc, permissions }, onChange) {
    this.webRtc = webRtc;
    this.permissions = permissions;
    this.onChange = onChange;
    this.enqueueTask = createTaskQueue();
    this.tracks = { audio: null, video: null };
    this.problems = { microphone: null, camera: null };
    this.facingMode = 'user';
    this.canFlipCamera = false;
    this.isCameraPaused = false;
    this.isClosed = false;
  }

  /** The fields that the server stores for a participant. */
  get mediaState() {
    return {
      microphoneOn: Boolean(this.tracks.audio?.enabled),
      cameraOn: Boolean(this.tracks.video),
    };
  }

  /** Asks for both permissions, so that turning the camera on later needs no prompt. */
  open({ microphoneOn = true, cameraOn }) {
    return this.runChange(async () => {
      await this.startMicrophone();
      if (this.tracks.audio) {
        this.tracks.audio.enabled = microphoneOn;
      }
      if (cameraOn) {
        await this.startCamera();
      } else if (!this.isClosed) {
        await this.permissions.requestPermission('camera');
      }
    });
  }

  close() {
    this.isClosed = true;
    this.releaseTrack('audio');
    this.releaseTrack('video');
  }

  /** Bypasses the task queue when it can, since an unanswered camera prompt blocks the queue. */
  async setMicrophoneOn(isOn) {
    if (this.tracks.audio) {
      this.tracks.audio.enabled = isOn;
      this.onChange();
      return;
    }
    await this.runChange(async () => {
      if (this.tracks.audio) {
        this.tracks.audio.enabled = isOn;
      } else if (isOn) {
        await this.startMicrophone();
      }
    });
  }

  setCameraOn(isOn) {
    return this.runChange(async () => {
      if (!isOn) {
        this.releaseTrack('video');
      } else if (!this.tracks.video) {
        await this.startCamera();
      }
    });
  }

  pauseCamera() {
    return this.runChange(() => {
      this.isCameraPaused ||= Boolean(this.tracks.video);
      this.releaseTrack('video');
    });
  }

  resumeCamera() {
    return this.runChange(async () => {
      if (this.isCameraPaused && !this.tracks.video) {
        await this.startCamera();
      }
      this.isCameraPaused = false;
    });
  }

  flipCamera() {
    return this.runChange(async () => {
      if (this.tracks.video) {
        // Most phones cannot open both cameras at once.
        this.releaseTrack('video');
        this.facingMode = this.facingMode === 'user' ? 'environment' : 'user';
        await this.startCamera();
      }
    });
  }

  dismissProblems() {
    return this.runChange(() => {
      this.problems = { microphone: null, camera: null };
    });
  }

  runChange(change) {
    return this.enqueueTask(async () => {
      await change();
      if (!this.isClosed) {
        this.onChange();
      }
    });
  }

  startMicrophone() {
    return this.startDevice('microphone', { audio: true });
  }

  async startCamera() {
    const video = { ...CAPTURE_CONSTRAINTS, facingMode: this.facingMode };
    await this.startDevice('camera', { video });
    if (this.tracks.video) {
      this.canFlipCamera = (await this.webRtc.countCameras()) > 1;
    }
  }

  async startDevice(device, constraints) {
    if (this.isClosed) {
      return;
    }
    let problem = null;
    try {
      if (await this.permissions.requestPermission(device)) {
        this.keepTrack(await this.webRtc.captureTrack(constraints));
      } else {
        problem = 'denied';
      }
    } catch {
      problem = 'unavailable';
    }
    this.problems = { ...this.problems, [device]: problem };
  }

  keepTrack(track) {
    if (this.isClosed) {
      this.webRtc.releaseTrack(track);
      return;
    }
    // The device was unplugged, or its permission was revoked.
    track.onended = () => this.runChange(() => this.releaseTrack(track.kind));
    this.tracks = { ...this.tracks, [track.kind]: track };
  }

  releaseTrack(kind) {
    const track = this.tracks[kind];
    if (track) {
      track.onended = null;
      this.webRtc.releaseTrack(track);
      this.tracks = { ...this.tracks, [kind]: null };
    }
  }
}
