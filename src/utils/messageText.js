/** Converts between a stored message, where a mention is `<@profile id>`, and what members see and type. */
import { getChannelTitle, isPrivateChannel } from './channels';
import { getFirstName } from './text';
import { translate } from './translation';

export const MAX_MESSAGE_LENGTH = 4000;

const MENTION_PATTERN = /<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>/g;
const TOKEN_PATTERN = new RegExp(
  `${MENTION_PATTERN.source}|:([a-z0-9_]{2,32}):`,
  'g'
);
const EMOJI_PATTERN =
  /\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F|\u200D\p{Extended_Pictographic})*/gu;
const MAX_LARGE_EMOJI_COUNT = 3;

// A mention may span a first name and the start of a last name.
const TYPED_MENTION_PATTERN =
  /(?:^|[\s(])@((?:[^\s@]{1,40}(?: [^\s@]{1,40})?)?)$/;
const TYPED_SHORTCODE_PATTERN = /(?:^|[\s(]):([a-z0-9_+-]{2,32})$/i;

/** "#alder-general", or the title of a DM or group. */
export function getChannelLabel(channel) {
  return isPrivateChannel(channel)
    ? getChannelTitle(channel)
    : `#${channel.name}`;
}

export function listMentionedIds(text) {
  return [
    ...new Set(
      Array.from(text.matchAll(MENTION_PATTERN), ([, profileId]) => profileId)
    ),
  ];
}

/** Returns `{text}`, `{profileId}` and `{shortcode}` segments. A shortcode outside `shortcodes` stays text. */
export function splitMessageText(text, shortcodes) {
  const segments = [];
  let offset = 0;
  for (const { 0: token, 1: profileId, 2: shortcode, index } of text.matchAll(
    TOKEN_PATTERN
  )) {
    if (profileId || shortcodes.has(shortcode)) {
      segments.push(
        { text: text.slice(offset, index) },
        profileId ? { profileId } : { shortcode }
      );
      offset = index + token.length;
    }
  }
  return [...segments, { text: text.slice(offset) }].filter(
    (segment) => segment.text !== ''
  );
}

/** True for a message of up to three emoji and nothing else. */
export function isEmojiOnly(segments) {
  const plainText = segments.map((segment) => segment.text ?? '').join(' ');
  const emojiCount =
    (plainText.match(EMOJI_PATTERN)?.length ?? 0) +
    segments.filter((segment) => segment.shortcode).length;
  return (
    emojiCount <= MAX_LARGE_EMOJI_COUNT &&
    !segments.some((segment) => segment.profileId) &&
    plainText.replace(EMOJI_PATTERN, '').trim() === ''
  );
}

/** `profile` is null for a deleted account and undefined while it loads. */
export function formatMention(profile) {
  if (profile === undefined) {
    return '@…';
  }
  return `@${profile ? getFirstName(profile.name) : translate('members.former')}`;
}

export function formatPlainText(text, getProfile) {
  return text.replace(MENTION_PATTERN, (_, profileId) =>
    formatMention(getProfile(profileId))
  );
}

/** Returns the label that stands for `profile` in a draft. A namesake's label gets a number. */
export function createMentionLabel(profile, mentions) {
  let label = `@${profile.name}`;
  for (
    let number = 2;
    mentions[label] && mentions[label] !== profile.id;
    number += 1
  ) {
    label = `@${profile.name} (${number})`;
  }
  return label;
}

/** Returns the stored form of a draft. */
export function serializeDraft({ text, mentions }) {
  const labels = Object.keys(mentions).sort(
    (first, second) => second.length - first.length
  );
  if (labels.length === 0) {
    return text.trim();
  }
  const alternatives = labels
    .map((label) => label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
    .join('|');
  return text
    .replace(
      new RegExp(`(?:${alternatives})(?!\\w)`, 'g'),
      (label) => `<@${mentions[label]}>`
    )
    .trim();
}

/** Returns the draft that `serializeDraft` turns back into `storedText`. */
export function createDraft(storedText, getProfile) {
  const mentions = {};
  const text = storedText.replace(MENTION_PATTERN, (_, id) => {
    const label = createMentionLabel(
      getProfile(id) ?? { id, name: translate('members.former') },
      mentions
    );
    mentions[label] = id;
    return label;
  });
  return { text, mentions };
}

/** Returns `{kind, query, start}` for the mention or shortcode that ends at `cursor`, or null. */
export function findCompletion({ text, mentions }, cursor) {
  const textBeforeCursor = text.slice(0, cursor);
  const shortcode = textBeforeCursor.match(TYPED_SHORTCODE_PATTERN)?.[1];
  if (shortcode) {
    return {
      kind: 'emoji',
      query: shortcode,
      start: cursor - shortcode.length - 1,
    };
  }
  const name = textBeforeCursor.match(TYPED_MENTION_PATTERN)?.[1];
  if (
    name === undefined ||
    Object.keys(mentions).some((label) => `@${name} `.startsWith(`${label} `))
  ) {
    return null;
  }
  return { kind: 'mention', query: name, start: cursor - name.length - 1 };
}

/** Returns where the cursor is after `previousText` was edited into `text`. */
export function findEditEnd(previousText, text) {
  const sharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (
    prefixLength < sharedLength &&
    previousText[prefixLength] === text[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    suffixLength < sharedLength - prefixLength &&
    previousText.at(-suffixLength - 1) === text.at(-suffixLength - 1)
  ) {
    suffixLength += 1;
  }
  return text.length - suffixLength;
}
