import {
  configureClient,
  parseResponse,
  sendRequest,
} from '../../src/api/client';
import { useSessionStore } from '../../src/stores/session';

afterEach(() => {
  jest.restoreAllMocks();
  useSessionStore.setState(useSessionStore.getInitialState());
});

test('a request with no answer times out', async () => {
  configureClient({ apiUrl: process.env.TEST_API_URL, deviceName: '' });
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (url, { signal }) =>
        new Promise((resolve, reject) =>
          signal.addEventListener('abort', () => reject(signal.reason))
        )
    );

  await expect(
    sendRequest('GET', '/health', { timeoutMs: 0 })
  ).rejects.toMatchObject({ code: 'timeout' });
});

test('an error page from a proxy becomes server_error', () => {
  expect(() => parseResponse({ status: 502, text: '<html>' })).toThrow(
    expect.objectContaining({ code: 'server_error' })
  );
});

test('a late 401 for a replaced token keeps the session', () => {
  useSessionStore.setState({ token: 'current' });

  expect(() =>
    parseResponse({ status: 401, text: '', token: 'replaced' })
  ).toThrow();

  expect(useSessionStore.getState().token).toBe('current');
});
