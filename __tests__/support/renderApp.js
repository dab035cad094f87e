import { Linking } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import App from '../../App';
import { addFakeServices } from '../../dev/fakeServices';
import { navigationRef } from '../../src/navigation/navigationRef';
import { useConnectionStore } from '../../src/stores/connection';
import { useSessionStore } from '../../src/stores/session';
import { createFakeAdapters } from './fakes/adapters';

/**
 * Starts the phone app against the test server, signed in as `actor` if given, at the link `path`.
 * Resolves to its services. Storage is kept, so unmounting and calling it again is a restart.
 */
export async function renderApp({ actor, path, services: overrides } = {}) {
  if (actor) {
    await AsyncStorage.setItem(
      'session',
      JSON.stringify({ token: actor.token, profile: actor.profile })
    );
  }
  useSessionStore.setState(useSessionStore.getInitialState());
  Linking.getInitialURL.mockResolvedValue(
    path ? `rostrum://app/${path}` : null
  );
  const services = {
    ...addFakeServices({
      apiUrl: process.env.TEST_API_URL,
      deviceName: 'Test phone',
      ...createFakeAdapters(),
    }),
    ...overrides,
  };
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return services;
}

export function waitForSocket(status = 'connected') {
  return waitFor(() =>
    expect(useConnectionStore.getState().socketStatus).toBe(status)
  );
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** A failing `toBeNull` would print the element's whole fiber tree on each poll, which takes seconds. */
export function waitForAbsence(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

export async function pressDialogButton(title, name) {
  const dialog = within(await screen.findByLabelText(title));
  fireEvent.press(dialog.getByRole('button', { name }));
}
