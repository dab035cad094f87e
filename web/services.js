import { createConventionServices } from './conventionServices';
import { createEventServices } from './eventServices';
import { createMediaServices } from './mediaServices';
import { createMeetingServices } from './meetingServices';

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

export function createBrowserServices() {
  const system = findName(SYSTEMS);
  const isPhone = system === 'iPhone' || system === 'Android';
  return {
    apiUrl: window.location.origin,
    deviceName: [findName(BROWSERS), system].filter(Boolean).join(' · '),
    openInApp: isPhone ? openInApp : undefined,
    ...createMediaServices(),
    ...createMeetingServices(),
    ...createEventServices(),
    ...createConventionServices(),
  };
}
