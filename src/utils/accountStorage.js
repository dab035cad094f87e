/**
 * Per-account device storage, in two kinds.
 *
 * The cache holds what can be fetched again. Writes may fail silently, and it is cleared whenever
 * the session ends. A queue holds unsent work as an array. It survives an expired session, and only
 * an explicit sign-out discards it.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import packageInfo from '../../package.json';

// Android cannot read a row of about 2 MB, and one UTF-16 unit takes up to 3 bytes.
const MAX_CACHE_VALUE_LENGTH = 500_000;
const CACHE_PREFIX = 'cache:';

// The version is part of the key, so an updated app never reads data of an older shape.
function getCachePrefix(accountId) {
  return `${CACHE_PREFIX}${packageInfo.version}:${accountId}:`;
}

function getQueuePrefix(accountId) {
  return `queue:${accountId}:`;
}

async function listKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(prefix)
  );
}

/** Returns the values of the keys that start with `prefix`, by the rest of the key. */
async function readEntries(prefix) {
  const values = await AsyncStorage.getMany(await listKeys(prefix));
  return Object.fromEntries(
    Object.entries(values).map(([key, json]) => [
      key.slice(prefix.length),
      JSON.parse(json),
    ])
  );
}

async function ignoreFailure(operation, fallback) {
  try {
    return await operation();
  } catch {
    return fallback;
  }
}

export function readCache(accountId, name) {
  return ignoreFailure(
    async () =>
      JSON.parse(await AsyncStorage.getItem(getCachePrefix(accountId) + name)),
    null
  );
}

export function readCacheEntries(accountId, namePrefix) {
  return ignoreFailure(
    () => readEntries(getCachePrefix(accountId) + namePrefix),
    {}
  );
}

export function removeCache(accountId, name) {
  return ignoreFailure(() =>
    AsyncStorage.removeItem(getCachePrefix(accountId) + name)
  );
}

/** Resolves to whether `value` was stored. If not, the previous value is removed as out of date. */
export async function writeCache(accountId, name, value) {
  const json = JSON.stringify(value);
  const isStored =
    json.length <= MAX_CACHE_VALUE_LENGTH &&
    (await ignoreFailure(async () => {
      await AsyncStorage.setItem(getCachePrefix(accountId) + name, json);
      return true;
    }, false));
  if (!isStored) {
    await removeCache(accountId, name);
  }
  return isStored;
}

/** Removes every cache entry, except the current version's entries of `keptAccountId`. */
export function clearCaches(keptAccountId) {
  return ignoreFailure(async () => {
    const keys = await listKeys(CACHE_PREFIX);
    await AsyncStorage.removeMany(
      keys.filter((key) => !key.startsWith(getCachePrefix(keptAccountId)))
    );
  });
}

export async function readQueue(accountId, name) {
  return (
    JSON.parse(await AsyncStorage.getItem(getQueuePrefix(accountId) + name)) ??
    []
  );
}

/** If the device is out of space, drops the cache and tries once more. */
export async function writeQueue(accountId, name, items) {
  const key = getQueuePrefix(accountId) + name;
  try {
    await AsyncStorage.setItem(key, JSON.stringify(items));
  } catch {
    await clearCaches();
    await AsyncStorage.setItem(key, JSON.stringify(items));
  }
}

export async function countQueuedItems(accountId) {
  return Object.values(await readEntries(getQueuePrefix(accountId))).flat()
    .length;
}

export async function clearQueues(accountId) {
  await AsyncStorage.removeMany(await listKeys(getQueuePrefix(accountId)));
}
