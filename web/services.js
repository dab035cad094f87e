import uploader from '../src/api/uploader';
import audioRouting from './audioRouting';
import browser from './browser';
import clipboard from './clipboard';
import DateTimeInput from './DateTimeInput';
import documentPicker from './documentPicker';
import files from './files';
import imagePicker from './imagePicker';
import localNotifications from './localNotifications';
import permissions from './permissions';
import sharing from './sharing';
import webRtc from './webRtc';

// The first name in each list that the user agent contains is the most specific one.
const BROWSERS = {
  Edg: 'Edge',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  iPhone: 'iPhone',
  Android: 'Android',
  Windows: 'Windows',
  CrOS: 'Chromebook',
  Mac: 'Mac',
  Linux: 'Linux',
};

function findName(namesByToken) {
  const tokens = Object.keys(namesByToken);
  return namesByToken[
    tokens.find((token) => navigator.userAgent.includes(token))
  ];
}

function openInApp() {
  const { pathname, search } = window.location;
  window.location.assign(`rostrum:/${pathname}${search}`);
}

/** Returns true while the browser's Back or Forward is being handled. */
function isBrowserNavigating() {
  return window.event instanceof PopStateEvent;
}

export function createBrowserServices() {
  const system = findName(SYSTEMS);
  const isPhone = system === 'iPhone' || system === 'Android';
  return {
    apiUrl: window.location.origin,
    deviceName: [findName(BROWSERS), system].filter(Boolean).join(' · '),
    openInApp: isPhone ? openInApp : undefined,
    isBrowserNavigating,
    audioRouting,
    browser,
    clipboard,
    DateTimeInput,
    documentPicker,
    files,
    imagePicker,
    localNotifications,
    permissions,
    // The laptop has no camera scanner. A USB scanner types into the check-in search field.
    scanner: null,
    sharing,
    uploader,
    webRtc,
  };
}
