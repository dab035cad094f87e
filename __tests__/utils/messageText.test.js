import {
  createCustomEntry,
  listUnicodeEmoji,
  replaceShortcodes,
  searchEmoji,
} from '../../src/utils/emojiCatalog';
import {
  createDraft,
  findCompletion,
  findEditEnd,
  isEmojiOnly,
  serializeDraft,
  splitMessageText,
} from '../../src/utils/messageText';
import { splitSearchMatches } from '../../src/utils/searchMatches';

const FIRST_ID = '00000000-0000-4000-8000-000000000001';
const SECOND_ID = '00000000-0000-4000-8000-000000000002';

test('two namesakes survive a round trip through a draft', () => {
  const text = `<@${FIRST_ID}> meet <@${SECOND_ID}>`;

  expect(
    serializeDraft(createDraft(text, (id) => ({ id, name: 'Sam (S.) Lee' })))
  ).toBe(text);
});

test('a label inside a longer word is not a mention', () => {
  expect(
    serializeDraft({ text: '@Sam Leeds', mentions: { '@Sam Lee': FIRST_ID } })
  ).toBe('@Sam Leeds');
});

test.each([
  ['Hi @', { kind: 'mention', query: '', start: 3 }],
  ['@José Nú', { kind: 'mention', query: 'José Nú', start: 0 }],
  ['Yes :ta', { kind: 'emoji', query: 'ta', start: 4 }],
  ['sam@alder', null],
  ['At 10:30', null],
  ['@Sam Lee', null],
])('the completion of "%s" is %j', (text, expected) => {
  expect(
    findCompletion({ text, mentions: { '@Sam Lee': FIRST_ID } }, text.length)
  ).toEqual(expected);
});

test.each([
  ['ab', 'abc', 3],
  ['a c', 'a @ c', 4],
  ['abc', 'ac', 1],
])(
  'after "%s" becomes "%s" the cursor is at %i',
  (previousText, text, expected) => {
    expect(findEditEnd(previousText, text)).toBe(expected);
  }
);

test('a deleted custom emoji stays its shortcode', () => {
  expect(splitMessageText(':rostrum: :gone:', new Set(['rostrum']))).toEqual([
    { shortcode: 'rostrum' },
    { text: ' :gone:' },
  ]);
});

test.each([
  ['👩🏽‍🎓 🇺🇸', true],
  ['🎉🎉🎉🎉', false],
  ['1', false],
  ['🎉 yes', false],
])('"%s" is shown large: %s', (text, expected) => {
  expect(isEmojiOnly([{ text }])).toBe(expected);
});

test('a typed shortcode becomes its emoji, except inside a link', () => {
  expect(
    replaceShortcodes(':tada: https://a.example/:tada:', listUnicodeEmoji(0))
  ).toBe('🎉 https://a.example/:tada:');
});

test('a custom emoji keeps a shortcode that a Unicode one also has', () => {
  const entries = [
    createCustomEntry({ shortcode: 'tada' }),
    ...listUnicodeEmoji(0),
  ];

  expect(replaceShortcodes(':tada:', entries)).toBe(':tada:');
});

test('emoji search uses the chosen skin tone', () => {
  expect(searchEmoji(listUnicodeEmoji(3), 'Thumbs up')[0].value).toBe('👍🏽');
});

test('search matches are marked regardless of accents', () => {
  const matches = splitSearchMatches('Café with José', 'cafe jo').filter(
    (part) => part.isMatch
  );

  expect(matches.map((part) => part.text)).toEqual(['Café', 'José']);
});
