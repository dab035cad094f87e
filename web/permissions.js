const CONSTRAINTS_BY_DEVICE = {
  camera: { video: true },
  microphone: { audio: true },
};

async function checkPermission(device) {
  const { state } = await navigator.permissions.query({ name: device });
  return state === 'granted';
}

/** A browser prompts only on capture. A missing or busy device is not a denial. */
async function requestPermission(device) {
  try {
    if (!(await checkPermission(device))) {
      const constraints = CONSTRAINTS_BY_DEVICE[device];
      const stream = await navigator.mediaDevices.getUserMedia(constraints);
      stream.getTracks().forEach((track) => track.stop());
    }
    return true;
  } catch (error) {
    return error.name !== 'NotAllowedError';
  }
}

// A page cannot open the browser's settings.
const permissions = { checkPermission, requestPermission, openSettings: null };

export default permissions;
