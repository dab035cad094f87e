import { useServices } from '../../context/servicesContext';
import { openScreen } from '../../navigation/navigationRef';
import { useConnectionStore } from '../../stores/connection';
import { getCurrentCall, useMeetingStore } from '../../stores/meeting';
import { confirmAction, showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import { ensureConnection, sendEvent } from '../socket';
import MeetingCall from './MeetingCall';

/** Resolves once the socket is connected or has failed, as it is neither just after a launch. */
function waitForConnectionResult() {
  return new Promise((resolve) => {
    const unsubscribe = useConnectionStore.subscribe(resolveIfSettled);
    function resolveIfSettled({ hasNetwork, socketStatus }) {
      if (!hasNetwork || socketStatus !== 'idle') {
        unsubscribe();
        resolve();
      }
    }
    resolveIfSettled(useConnectionStore.getState());
  });
}

/** Shows the message for `code` if there is one, and otherwise "Can't connect" with `retry`. */
function showFailure(code, retry) {
  const refusal = translate(`meetings.failures.${code}`, { defaultValue: '' });
  if (refusal) {
    showSnackbar(refusal);
  } else {
    showSnackbar(translate('meetings.cannotConnect'), {
      label: translate('common.tryAgain'),
      onPress: retry,
    });
  }
}

function startCall(services, options) {
  getCurrentCall()?.leave();
  const call = new MeetingCall({
    services,
    socket: { sendEvent, waitForConnectionResult, ensureConnection },
    // A retry must not turn on a microphone or camera that the member turned off.
    onFailure: (code) =>
      showFailure(code, () =>
        joinMeeting(services, { ...options, ...call.mediaStateAtFailure })
      ),
  });
  call.join(options);
  openScreen('Meeting', { channelId: options.channelId });
}

function joinMeeting(services, options) {
  const { call, channelId } = useMeetingStore.getState();
  if (!call) {
    startCall(services, options);
  } else if (channelId === options.channelId) {
    openScreen('Meeting', { channelId });
  } else {
    confirmAction({
      title: translate('meetings.switch.title'),
      message: translate('meetings.switch.message'),
      confirmLabel: translate('meetings.switch.confirm'),
      cancelLabel: translate('meetings.switch.cancel'),
      onConfirm: () => startCall(services, options),
    });
  }
}

/**
 * Returns a function that takes the options of `MeetingCall.join` and opens the Meeting screen. It
 * asks before leaving another meeting.
 */
export function useJoinMeeting() {
  const services = useServices();
  return (options) => joinMeeting(services, options);
}
