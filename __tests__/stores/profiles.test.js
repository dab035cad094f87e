import { resetAccountStores } from '../../src/stores/accountStore';
import {
  getProfileSummary,
  restoreProfiles,
  storeProfileSummaries,
} from '../../src/stores/profiles';
import { useSessionStore } from '../../src/stores/session';

const ACCOUNT_ID = 'viewer';
const NOOR = { id: 'noor', name: 'Noor Haddad' };
const ANDRE = { id: 'andre', name: 'Andre Whitlock' };

beforeEach(() => {
  jest.useFakeTimers();
  useSessionStore.setState({ profile: { id: ACCOUNT_ID } });
});

afterEach(() => {
  jest.useRealTimers();
  resetAccountStores();
});

async function clearMemoryAfterWrites() {
  await jest.runAllTimersAsync();
  resetAccountStores();
}

test('a summary that arrives before the restore keeps the cached ones', async () => {
  await restoreProfiles(ACCOUNT_ID);
  storeProfileSummaries([NOOR]);
  await clearMemoryAfterWrites();

  storeProfileSummaries([ANDRE]);
  await jest.runAllTimersAsync();
  await restoreProfiles(ACCOUNT_ID);

  expect(getProfileSummary(NOOR.id)).toEqual(NOOR);
});

test('a summary that arrives before the restore is cached after it', async () => {
  storeProfileSummaries([ANDRE]);
  await jest.runAllTimersAsync();

  await restoreProfiles(ACCOUNT_ID);
  await clearMemoryAfterWrites();
  await restoreProfiles(ACCOUNT_ID);

  expect(getProfileSummary(ANDRE.id)).toEqual(ANDRE);
});
