/** Unicode and custom emoji as `{value, label, shortcodes}`. `value` is what a message or reaction stores. */
import emojiRecords from 'emojibase-data/en/compact.json';
import shortcodesByHexcode from 'emojibase-data/en/shortcodes/github.json';

// `group` is Emojibase's number.
export const EMOJI_CATEGORIES = [
  { name: 'smileys', group: 0, icon: 'emoticon-outline' },
  { name: 'people', group: 1, icon: 'hand-wave-outline' },
  { name: 'nature', group: 3, icon: 'leaf' },
  { name: 'food', group: 4, icon: 'coffee-outline' },
  { name: 'travel', group: 5, icon: 'car-outline' },
  { name: 'activities', group: 6, icon: 'basketball' },
  { name: 'objects', group: 7, icon: 'lightbulb-outline' },
  { name: 'symbols', group: 8, icon: 'heart-outline' },
  { name: 'flags', group: 9, icon: 'flag-outline' },
];

const TYPED_SHORTCODE_PATTERN = /(^|\s):([a-z0-9_+-]{2,32}):(?!\w)/g;
const SKIN_TONE_COUNT = 5;

const catalogsBySkinTone = new Map();

function applySkinTone({ unicode, skins }, skinTone) {
  return skinTone > 0 && skins?.length === SKIN_TONE_COUNT
    ? skins[skinTone - 1].unicode
    : unicode;
}

/** Lists the emoji that have a shortcode, which leaves out those too new for most phones' fonts. */
export function listUnicodeEmoji(skinTone) {
  if (!catalogsBySkinTone.has(skinTone)) {
    const catalog = emojiRecords
      .filter((record) => record.hexcode in shortcodesByHexcode)
      .sort((first, second) => first.order - second.order)
      .map((record) => ({
        value: applySkinTone(record, skinTone),
        label: record.label,
        shortcodes: [shortcodesByHexcode[record.hexcode]].flat(),
        tags: record.tags,
        group: record.group,
      }));
    catalogsBySkinTone.set(skinTone, catalog);
  }
  return catalogsBySkinTone.get(skinTone);
}

export function createCustomEntry({ shortcode }) {
  return { value: `:${shortcode}:`, label: shortcode, shortcodes: [shortcode] };
}

/** Returns the shortcode of a custom emoji's value, or null for a Unicode one. */
export function getCustomShortcode(value) {
  return value.startsWith(':') ? value.slice(1, -1) : null;
}

/** Lower is better, and -1 is no match. */
function rankEntry({ shortcodes, label, tags = [] }, query) {
  const shortcodeQuery = query.replaceAll(' ', '_');
  return [
    shortcodes.includes(shortcodeQuery),
    shortcodes.some((shortcode) => shortcode.startsWith(shortcodeQuery)),
    label.toLowerCase().includes(query),
    tags.some((tag) => tag.startsWith(query)),
  ].indexOf(true);
}

/** Returns the entries whose shortcode, name or tags match `query`, best first. */
export function searchEmoji(entries, query) {
  const normalizedQuery = query.toLowerCase().replaceAll(':', '').trim();
  return entries
    .map((entry) => ({ entry, rank: rankEntry(entry, normalizedQuery) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

/** Replaces each typed `:shortcode:` with the value of the first entry that has it. */
export function replaceShortcodes(text, entries) {
  return text.replace(TYPED_SHORTCODE_PATTERN, (match, space, shortcode) => {
    const entry = entries.find(({ shortcodes }) =>
      shortcodes.includes(shortcode)
    );
    return entry ? space + entry.value : match;
  });
}
