/** Which sections of the channel list are collapsed on this device. */
import { readCache, writeCache } from '../utils/accountStorage';
import { createAccountStore } from './accountStore';
import { getViewer } from './session';

const CACHE_NAME = 'collapsedSections';

const useSectionStore = createAccountStore({ collapsedKeys: ['archived'] });

export function useCollapsedSections() {
  return useSectionStore((state) => state.collapsedKeys);
}

export function toggleSection(key) {
  const previousKeys = useSectionStore.getState().collapsedKeys;
  const collapsedKeys = previousKeys.includes(key)
    ? previousKeys.filter((other) => other !== key)
    : [...previousKeys, key];
  useSectionStore.setState({ collapsedKeys });
  writeCache(getViewer().id, CACHE_NAME, collapsedKeys);
}

export async function restoreCollapsedSections() {
  const collapsedKeys = await readCache(getViewer().id, CACHE_NAME);
  if (collapsedKeys) {
    useSectionStore.setState({ collapsedKeys });
  }
}
