/**
 * What the member is typing in each channel, as `{text, mentions, replyToId, image}`. `mentions` maps each
 * inserted `@name` to a profile id. An edit has a draft of its own, with the `messageId` that it changes.
 */
import { readCache, writeCache } from '../utils/accountStorage';
import { createAccountStore } from './accountStore';

const CACHE_NAME = 'drafts';
const WRITE_DELAY_MS = 300;
const EMPTY_DRAFT = { text: '', mentions: {}, replyToId: null, image: null };

// `files` holds each picked image until it is uploaded. It is not persisted: a file handle is temporary.
const useDraftStore = createAccountStore({ drafts: {}, edits: {}, files: {} });

function setEntry(field, channelId, value) {
  const { [channelId]: previous, ...others } = useDraftStore.getState()[field];
  if (value || previous) {
    useDraftStore.setState({
      [field]: value ? { ...others, [channelId]: value } : others,
    });
  }
}

/** Returns the edit in progress, or else the draft of a new message. */
export function useActiveDraft(channelId) {
  return useDraftStore(
    ({ drafts, edits }) => edits[channelId] ?? drafts[channelId] ?? EMPTY_DRAFT
  );
}

export function useDraftText(channelId) {
  return useDraftStore(({ drafts }) => drafts[channelId]?.text ?? '');
}

export function useDraftImage(channelId) {
  return useDraftStore(({ drafts }) => drafts[channelId]?.image ?? null);
}

export function useDraftFile(channelId) {
  return useDraftStore(({ files }) => files[channelId] ?? null);
}

export function setDraftFile(channelId, file) {
  setEntry('files', channelId, file);
}

function updateDraft(channelId, changes) {
  const { drafts } = useDraftStore.getState();
  const draft = { ...EMPTY_DRAFT, ...drafts[channelId], ...changes };
  const hasContent = draft.text || draft.replyToId || draft.image;
  setEntry('drafts', channelId, hasContent ? draft : null);
}

export function setDraftImage(channelId, image) {
  updateDraft(channelId, { image });
}

export function updateActiveDraft(channelId, changes) {
  const { edits } = useDraftStore.getState();
  if (edits[channelId]) {
    setEntry('edits', channelId, { ...edits[channelId], ...changes });
  } else {
    updateDraft(channelId, changes);
  }
}

export function clearDraft(channelId) {
  setEntry('drafts', channelId, null);
}

export function startEdit(channelId, { messageId, text, mentions }) {
  setEntry('edits', channelId, { messageId, text, mentions });
}

export function stopEdit(channelId) {
  setEntry('edits', channelId, null);
}

export function startReply(channelId, replyToId) {
  stopEdit(channelId);
  updateActiveDraft(channelId, { replyToId });
}

/** Restores the account's drafts, then stores their changes until the returned function is called. */
export function startDraftPersistence(accountId) {
  let timer = null;
  let isStopped = false;

  function storeDrafts() {
    timer = null;
    writeCache(accountId, CACHE_NAME, useDraftStore.getState().drafts);
  }

  const unsubscribe = useDraftStore.subscribe(() => {
    timer ??= setTimeout(storeDrafts, WRITE_DELAY_MS);
  });
  readCache(accountId, CACHE_NAME).then((storedDrafts) => {
    if (storedDrafts && !isStopped) {
      useDraftStore.setState(({ drafts }) => ({
        drafts: { ...storedDrafts, ...drafts },
      }));
    }
  });
  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}
