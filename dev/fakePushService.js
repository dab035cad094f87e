import { Platform } from 'react-native';
import { nanoid } from 'nanoid/non-secure';

const POLL_INTERVAL_MS = 1000;

/** A PushService that polls the development server's fake push sender. */
export function createFakePushService(apiUrl) {
  const token = nanoid();

  async function fetchPayloads() {
    try {
      const response = await fetch(`${apiUrl}/dev/pushes?token=${token}`);
      return response.ok ? await response.json() : [];
    } catch {
      return [];
    }
  }

  return {
    /** Resolves to this device's push address. */
    async register() {
      return { token, platform: Platform.OS };
    },

    /** Calls `handler` with each NotificationEvent, and returns the unsubscribe function. */
    onMessage(handler) {
      const timer = setInterval(async () => {
        (await fetchPayloads()).forEach(handler);
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
